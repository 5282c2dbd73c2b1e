import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import {findAsOfDate} from '@domain/priceHistory';
import type {Holding} from '@domain/scenarioResult';
import type {ResultScreenState} from '@hooks/screens/useResultScreen';

interface CacheBannersProps {
  state: ResultScreenState;
  holdings: Holding[];
}

/** The date of a cached result's prices, under the error that made the cache necessary. */
export function CacheBanners({
  state: {refreshFailure, isFetching, retry, today},
  holdings,
}: CacheBannersProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const asOfDate = findAsOfDate(
    holdings.map(({simulation}) => simulation.valuationDate),
    today,
  );
  const retryAction = {
    label: t(isFetching ? 'common.retrying' : 'common.retry'),
    onPress: retry,
  };
  return (
    <>
      {refreshFailure && (
        <Banner
          tone="loss"
          icon="warning"
          text={t(`priceError.${refreshFailure.errorKind}.message`, {
            symbol: refreshFailure.asset.symbol,
          })}
          action={retryAction}
        />
      )}
      <Banner
        tone="warning"
        icon="history"
        text={t('common.pricesAsOf', {date: formatDate(asOfDate)})}
        action={refreshFailure ? undefined : retryAction}
      />
    </>
  );
}
