export * from './ValueChart';
