export const USAGE_EVENT_NAMES = [
  'calc_run',
  'scenario_saved',
  'share',
  'paywall_view',
  'purchase',
] as const;
export type UsageEventName = (typeof USAGE_EVENT_NAMES)[number];

/** Has no field that could hold a ticker or an amount. */
export interface UsageEvent {
  id: string;
  name: UsageEventName;
  occurredAt: string;
  installId: string;
}
