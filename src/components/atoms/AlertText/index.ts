export * from './AlertText';
