export * from './StackPage';
