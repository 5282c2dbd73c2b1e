export * from './AssetField';
