import type {ReactElement} from 'react';
import type {ApiErrorKind} from '@api/apiError';
import {StatusView} from '@components/molecules/StatusView';
import type {IconName} from '@constants/icons';
import {useLocalizer} from '@context/LocalizerContext';
import type {PriceFailure} from '@hooks/results/useScenarioResult';

const ICONS: Record<ApiErrorKind, IconName> = {
  unreachable: 'wifi',
  timeout: 'hourglass',
  notFound: 'search',
  rateLimited: 'hourglass',
  invalidRequest: 'warning',
  server: 'warning',
};

interface PriceErrorViewProps {
  failure: PriceFailure;
  onRetry: () => void;
}

export function PriceErrorView({
  failure: {asset, errorKind},
  onRetry,
}: PriceErrorViewProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <StatusView
      icon={ICONS[errorKind]}
      title={t(`priceError.${errorKind}.title`)}
      message={t(`priceError.${errorKind}.message`, {symbol: asset.symbol})}
      action={{label: t('common.retry'), icon: 'retry', onPress: onRetry}}
    />
  );
}
