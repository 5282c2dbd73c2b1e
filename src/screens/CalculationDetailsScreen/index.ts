export * from './CalculationDetailsScreen';
