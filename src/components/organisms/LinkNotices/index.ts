export * from './LinkNotices';
