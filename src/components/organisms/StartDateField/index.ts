export * from './StartDateField';
