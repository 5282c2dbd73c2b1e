export * from './PageFooter';
