export * from './RowSkeleton';
