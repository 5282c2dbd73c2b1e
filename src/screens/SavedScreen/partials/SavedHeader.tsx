import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '@components/atoms/Badge';
import {Banner} from '@components/molecules/Banner';
import {PageTitle} from '@components/molecules/PageTitle';
import {SURFACE_SPACING, SCREEN_MARGIN} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {FREE_SCENARIO_LIMIT} from '@domain/entitlement';
import {findAsOfDate} from '@domain/priceHistory';
import type {SavedScreenState} from '@hooks/screens/useSavedScreen';
import {describeLastUpdate} from '../mappers';

export function SavedHeader({state}: {state: SavedScreenState}): ReactElement {
  const localizer = useLocalizer();
  const {t, formatDate} = localizer;
  const {
    scenarios,
    unreadableCount,
    failedIds,
    isPro,
    isOffline,
    isRefreshing,
  } = state;
  const isAtLimit = !isPro && scenarios.length >= FREE_SCENARIO_LIMIT;
  const usage = {used: scenarios.length, limit: FREE_SCENARIO_LIMIT};
  const lastUpdate = describeLastUpdate(scenarios, state.now, localizer);
  const closeDates = scenarios.map(scenario => scenario.lastCloseDate);
  const hasFailedRow = scenarios.some(({id}) => failedIds.includes(id));
  const retryAction = {label: t('common.retry'), onPress: state.refreshAll};

  return (
    <View style={styles.header}>
      <PageTitle
        title={t('tabs.Saved')}
        subtitle={lastUpdate && isRefreshing ? t('saved.updating') : lastUpdate}
        trailing={
          !isPro && (
            <View accessible aria-label={t('saved.usageLabel', usage)}>
              <Badge
                isLarge
                tone={isAtLimit ? 'warning' : 'neutral'}
                label={t('saved.usage', usage)}
              />
            </View>
          )
        }
      />
      {isOffline && scenarios.length > 0 && (
        <Banner
          tone="warning"
          icon="history"
          text={t('common.pricesAsOf', {
            date: formatDate(findAsOfDate(closeDates, state.today)),
          })}
          action={retryAction}
        />
      )}
      {!isOffline && hasFailedRow && (
        <Banner
          tone="warning"
          icon="warning"
          text={t('saved.refreshFailed')}
          action={retryAction}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          text={t('saved.unreadable', {count: unreadableCount})}
        />
      )}
      {isAtLimit && (
        <Banner
          tone="primary"
          icon="lock"
          text={t('saved.limitReached', usage)}
          action={{label: t('common.seePro'), onPress: state.openPaywall}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SURFACE_SPACING,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SURFACE_SPACING,
  },
});
