import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '@components/atoms/TextButton';
import {IconTile} from '@components/molecules/IconTile';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {RowSkeleton} from '@components/molecules/RowSkeleton';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {Trend} from '@domain/trend';
import type {WorkTimeState} from '@hooks/results/useWorkTime';
import {describeWorkDuration} from '@i18n/scenarioMessages';
import {getTrendTone} from '@utils/trendStyle';

interface WorkTimeCardProps {
  state: WorkTimeState;
  trend: Trend;
  onEditRate: () => void;
}

function WorkTimeRow({
  state,
  trend,
  onEditRate,
}: WorkTimeCardProps): ReactElement {
  const localizer = useLocalizer();
  const {t, formatOneDecimal, formatAmount} = localizer;
  const direction = trend === 'loss' ? 'loss' : 'gain';
  switch (state.status) {
    case 'loading':
      return <RowSkeleton />;
    case 'noHourlyRate':
      return (
        <ListRow
          leading={<IconTile icon="briefcase" />}
          title={t('workTime.setRate')}
          titleColor="primary"
          subtitle={t(`workTime.setRateHint.${direction}`)}
          onPress={onEditRate}
        />
      );
    case 'noExchangeRate':
      return (
        <View style={styles.errorRow}>
          <ListRow
            leading={<IconTile icon="briefcase" tone="warning" />}
            title={t('workTime.unavailable')}
            subtitle={t('workTime.noExchangeRate', {currency: state.currency})}
            trailing={null}
            onPress={onEditRate}
            style={styles.errorText}
          />
          <TextButton label={t('common.retry')} onPress={state.retry} />
        </View>
      );
    case 'ready':
      return (
        <ListRow
          leading={<IconTile icon="briefcase" tone={getTrendTone(trend)} />}
          title={t(`workTime.title.${direction}`, {
            duration: describeWorkDuration(state.workTime, localizer),
          })}
          titleWeight="regular"
          subtitle={t(
            state.workTime.unit === 'days'
              ? 'workTime.detail.rate'
              : 'workTime.detail.daysAndRate',
            {
              days: formatOneDecimal(state.workTime.days),
              rate: formatAmount(state.hourlyRate, state.currency),
            },
          )}
          onPress={onEditRate}
        />
      );
  }
}

export function WorkTimeCard(props: WorkTimeCardProps): ReactElement {
  return (
    <RowGroup>
      <WorkTimeRow {...props} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  errorRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  errorText: {flex: 1},
});
