export * from './CalculateScreen';
