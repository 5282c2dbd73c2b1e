import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import {findAsOfDate} from '@domain/priceHistory';
import type {Holding} from '@domain/scenarioResult';
import type {ResultScreenState} from '@hooks/screens/useResultScreen';

interface CacheBannersProps {
  state: ResultScreenState;
  /** `null` when the cached prices give a date error. */
  holdings: Holding[] | null;
}

/** The date of a cached result's prices, under the error that made the cache necessary. */
export function CacheBanners({
  state: {refreshFailure, isFetching, retry, today},
  holdings,
}: CacheBannersProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const closeDates = holdings?.map(({simulation}) => simulation.valuationDate);
  const cacheText = closeDates
    ? t('common.pricesAsOf', {
        date: formatDate(findAsOfDate(closeDates, today)),
      })
    : t('result.pricesOutdated');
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
        text={cacheText}
        action={refreshFailure ? undefined : retryAction}
      />
    </>
  );
}
