export * from './StatusView';
