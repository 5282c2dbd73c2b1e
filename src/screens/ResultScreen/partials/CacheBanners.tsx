import type {ReactElement} from 'react';
import {Banner} from '@components/molecules/Banner';
import {useLocalizer} from '@context/LocalizerContext';
import type {Holding} from '@domain/scenarioResult';
import type {ScenarioResultState} from '@hooks/results/useScenarioResult';

interface CacheBannersProps {
  state: ScenarioResultState;
  holdings: Holding[];
}

/** The date of a cached result's prices, under the error that made the cache necessary. */
export function CacheBanners({
  state: {refreshFailure, isFetching, retry},
  holdings,
}: CacheBannersProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const [oldestDate] = holdings
    .map(({simulation}) => simulation.valuationDate)
    .sort();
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
        text={t('common.pricesAsOf', {date: formatDate(oldestDate)})}
        action={refreshFailure ? undefined : retryAction}
      />
    </>
  );
}
