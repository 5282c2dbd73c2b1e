export * from './AppMark';
