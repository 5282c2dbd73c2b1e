export * from './LinkNoticeBanner';
