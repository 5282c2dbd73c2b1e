export * from './ProBadge';
