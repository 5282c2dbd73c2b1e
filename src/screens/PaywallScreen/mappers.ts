import type {IconName} from '@constants/icons';
import type {Tone} from '@constants/theme';
import type {PaywallScreenState} from '@hooks/screens/usePaywallScreen';
import type {Localizer} from '@i18n/localizer';

const NOTICE_STYLES = {
  pending: {tone: 'warning', icon: 'hourglass'},
  cancelled: {tone: 'neutral', icon: 'info'},
  notOwned: {tone: 'neutral', icon: 'info'},
  failed: {tone: 'loss', icon: 'warning'},
  unreachable: {tone: 'loss', icon: 'warning'},
} as const;

interface PaywallNotice {
  text: string;
  tone: Tone;
  icon: IconName;
}

function selectNoticeName({
  isPaymentPending,
  isPriceUnavailable,
  lastOutcome,
}: PaywallScreenState): keyof typeof NOTICE_STYLES | null {
  if (isPaymentPending) {
    return 'pending';
  }
  if (lastOutcome && lastOutcome !== 'owned' && lastOutcome !== 'pending') {
    return lastOutcome;
  }
  return isPriceUnavailable ? 'unreachable' : null;
}

export function buildPaywallNotice(
  state: PaywallScreenState,
  {t}: Localizer,
): PaywallNotice | null {
  const name = selectNoticeName(state);
  return name && {text: t(`billing.${name}`), ...NOTICE_STYLES[name]};
}
