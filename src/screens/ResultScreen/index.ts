export * from './ResultScreen';
