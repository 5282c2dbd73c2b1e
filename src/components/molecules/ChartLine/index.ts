export * from './ChartLine';
export * from './lineStyles';
