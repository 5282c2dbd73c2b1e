import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Surface} from '@components/atoms/Surface';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SegmentedButtons} from '@components/molecules/SegmentedButtons';
import {StatRow} from '@components/molecules/StatRow';
import {useLocalizer} from '@context/LocalizerContext';
import {listChartLabels} from '@domain/asset';
import type {Holding} from '@domain/scenarioResult';
import {getTrend} from '@domain/trend';
import type {ResultScreenState} from '@hooks/screens/useResultScreen';
import {buildDcaStats} from '../mappers';
import {DetailsCard} from './DetailsCard';
import {MetricsCard} from './MetricsCard';
import {RankingCard} from './RankingCard';
import {ResultChart} from './ResultChart';
import {SummaryCard} from './SummaryCard';
import {WorkTimeCard} from './WorkTimeCard';

interface ResultContentProps {
  state: ResultScreenState;
  holdings: Holding[];
  selectedHolding: Holding;
}

export function ResultContent({
  state,
  holdings,
  selectedHolding,
}: ResultContentProps): ReactElement {
  const localizer = useLocalizer();
  const {
    input: {kind},
    today,
  } = state;
  const {asset, simulation} = selectedHolding;
  const assets = holdings.map(holding => holding.asset);
  const labels = listChartLabels(assets);

  return (
    <>
      {kind !== 'compare' && (
        <SummaryCard simulation={simulation} today={today} />
      )}
      <ResultChart holdings={holdings} kind={kind} today={today} />
      {kind === 'dca' && (
        <Surface>
          <StatRow stats={buildDcaStats(simulation, localizer)} />
        </Surface>
      )}
      {kind === 'compare' && (
        <>
          <RankingCard holdings={holdings} today={today} />
          <View>
            <SectionHeader title={localizer.t('comparison.assetDetails')} />
            <SegmentedButtons
              options={assets.map(({symbol}, index) => ({
                value: symbol,
                label: labels[index],
              }))}
              selectedValue={asset.symbol}
              onSelect={state.selectSymbol}
            />
          </View>
        </>
      )}
      <WorkTimeCard
        state={state.workTime}
        trend={getTrend(simulation.gain)}
        onEditRate={state.rateEditor.open}
      />
      <MetricsCard
        kind={kind}
        simulation={simulation}
        benchmarkValue={state.benchmarkValue}
      />
      <DetailsCard
        holding={selectedHolding}
        onPress={() => state.openDetails(asset.symbol)}
      />
      <Disclaimer />
    </>
  );
}
