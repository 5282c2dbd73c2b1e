export * from './HourlyRateSheet';
