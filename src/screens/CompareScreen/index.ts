export * from './CompareScreen';
