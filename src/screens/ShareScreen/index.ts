export * from './ShareScreen';
