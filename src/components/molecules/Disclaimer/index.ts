export * from './Disclaimer';
