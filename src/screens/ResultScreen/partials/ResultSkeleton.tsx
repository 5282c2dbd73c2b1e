import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BrandSurface} from '@components/atoms/BrandSurface';
import {Divider} from '@components/atoms/Divider';
import {Skeleton} from '@components/atoms/Skeleton';
import {Surface} from '@components/atoms/Surface';
import {RowGroup} from '@components/molecules/RowGroup';
import {RowSkeleton} from '@components/molecules/RowSkeleton';
import {SURFACE_SPACING, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScenarioInput} from '@domain/scenarioInput';

function ColumnsSkeleton(): ReactElement {
  return (
    <View style={styles.columns}>
      <Skeleton width="30%" height={38} />
      <Skeleton width="30%" height={38} />
      <Skeleton width="30%" height={38} />
    </View>
  );
}

/** Its cards have the heights of the loaded ones, so that nothing moves. */
export function ResultSkeleton({
  input: {kind, assets},
}: {
  input: ScenarioInput;
}): ReactElement {
  const {t} = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('result.loading')}
      style={styles.page}>
      {kind !== 'compare' && (
        <BrandSurface style={styles.summary}>
          <Skeleton width="35%" height={14} />
          <Skeleton width="72%" height={44} />
          <Skeleton width="56%" height={20} />
          <Divider style={styles.divider} />
          <ColumnsSkeleton />
        </BrandSurface>
      )}
      <Surface style={styles.page}>
        <Skeleton height={kind === 'dca' ? 218 : 198} />
        <ColumnsSkeleton />
      </Surface>
      {kind === 'dca' && (
        <Surface>
          <ColumnsSkeleton />
        </Surface>
      )}
      <RowGroup>
        {assets.map(({symbol}) => (
          <RowSkeleton key={symbol} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {gap: SURFACE_SPACING},
  summary: {gap: 6},
  divider: {marginVertical: spacing.md - 6},
  columns: {flexDirection: 'row', justifyContent: 'space-between'},
});
