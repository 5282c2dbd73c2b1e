import type {ReactElement} from 'react';
import {Button} from '@components/atoms/Button';
import {Typography} from '@components/atoms/Typography';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import type {PaywallScreenState} from '@hooks/screens/usePaywallScreen';
import {buildPaywallNotice} from '../mappers';

export function PurchaseActions({
  state,
}: {
  state: PaywallScreenState;
}): ReactElement {
  const localizer = useLocalizer();
  const {t} = localizer;
  const {price, runningOperation, runOperation} = state;
  const notice = buildPaywallNotice(state, localizer);
  return (
    <>
      {notice ? (
        <Banner {...notice} />
      ) : (
        <Typography variant="caption" color="textMuted" align="center">
          {t('paywall.terms')}
        </Typography>
      )}
      {state.isPriceUnavailable ? (
        <Button
          icon="retry"
          label={t('common.retry')}
          onPress={state.retryPrice}
        />
      ) : (
        <Button
          label={price ? t('paywall.buy', {price}) : t('paywall.priceLoading')}
          isBusy={!price || runningOperation === 'buy'}
          isDisabled={state.isPaymentPending || runningOperation === 'restore'}
          onPress={() => runOperation('buy')}
        />
      )}
      <Button
        variant="secondary"
        label={t('paywall.restore')}
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation === 'buy'}
        onPress={() => runOperation('restore')}
      />
    </>
  );
}
