export * from './DateErrorNotice';
