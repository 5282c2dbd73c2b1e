export * from './CurrencyList';
