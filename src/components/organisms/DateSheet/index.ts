export * from './DateSheet';
