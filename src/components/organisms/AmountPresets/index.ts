export * from './AmountPresets';
