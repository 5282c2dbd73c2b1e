export * from './PageScrollView';
