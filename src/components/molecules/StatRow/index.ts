export * from './StatRow';
