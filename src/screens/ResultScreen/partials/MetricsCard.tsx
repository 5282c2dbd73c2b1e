import {useMemo, type ReactElement} from 'react';
import {RowGroup} from '@components/molecules/RowGroup';
import {ValueRow} from '@components/molecules/ValueRow';
import {useLocalizer} from '@context/LocalizerContext';
import {buildMetricRows, type MetricSource} from '../mappers';

export function MetricsCard({
  kind,
  simulation,
  benchmarkValue,
}: MetricSource): ReactElement | null {
  const localizer = useLocalizer();
  const rows = useMemo(
    () => buildMetricRows({kind, simulation, benchmarkValue}, localizer),
    [kind, simulation, benchmarkValue, localizer],
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={kind === 'compare' ? undefined : localizer.t('metrics.title')}>
      {rows.map(row => (
        <ValueRow key={row.title} {...row} />
      ))}
    </RowGroup>
  );
}
