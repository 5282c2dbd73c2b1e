import {memo, useMemo, type ReactElement} from 'react';
import {getHoldingLineStyles} from '@components/molecules/ChartLine';
import {ValueChart} from '@components/organisms/ValueChart';
import {useTheme} from '@context/ThemeContext';
import {listChartLabels} from '@domain/asset';
import type {CalendarDate} from '@domain/calendarDate';
import type {ScenarioKind} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import {buildChartSeries} from '@domain/valueSeries';

interface ResultChartProps {
  holdings: Holding[];
  kind: ScenarioKind;
  today: CalendarDate;
}

function HoldingsChart({
  holdings,
  kind,
  today,
}: ResultChartProps): ReactElement {
  const theme = useTheme();
  const series = useMemo(
    () => buildChartSeries(holdings.map(holding => holding.simulation)),
    [holdings],
  );
  return (
    <ValueChart
      series={series}
      lineStyles={getHoldingLineStyles(holdings, theme)}
      lineNames={listChartLabels(holdings.map(holding => holding.asset))}
      isInvestedShown={kind === 'dca'}
      today={today}
    />
  );
}

export const ResultChart = memo(HoldingsChart);
