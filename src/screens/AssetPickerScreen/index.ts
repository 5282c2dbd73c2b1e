export * from './AssetPickerScreen';
