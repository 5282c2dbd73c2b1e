export * from './FatalErrorScreen';
