export * from './PaywallScreen';
