export * from './SavedScreen';
