export * from './AssetTile';
