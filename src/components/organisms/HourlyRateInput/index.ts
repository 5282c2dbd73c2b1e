export * from './HourlyRateInput';
