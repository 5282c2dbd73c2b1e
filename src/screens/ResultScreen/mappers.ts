import type {Stat} from '@components/molecules/StatRow';
import type {ValueRowProps} from '@components/molecules/ValueRow';
import {
  calculateLumpSumValue,
  calculateReinvestedValue,
  calculateStartDateSensitivity,
} from '@domain/alternativeValues';
import {
  calculateAnnualizedReturn,
  isHeldForOneYear,
} from '@domain/annualizedReturn';
import type {CalendarDate} from '@domain/calendarDate';
import {calculateMaxDrawdown} from '@domain/maxDrawdown';
import {isCloseCurrent} from '@domain/priceHistory';
import type {ScenarioInput, ScenarioKind} from '@domain/scenarioInput';
import type {Holding} from '@domain/scenarioResult';
import type {Simulation} from '@domain/simulation';
import {getTrend} from '@domain/trend';
import type {Localizer} from '@i18n/localizer';
import {getSentenceName} from '@i18n/scenarioMessages';

/** From this value up, a range is shown in whole dollars. */
const MIN_WHOLE_DOLLAR_VALUE = 100;

export function buildHeadline(
  input: ScenarioInput,
  holdings: Holding[] | null,
  localizer: Localizer,
): string {
  if (input.kind !== 'compare') {
    return input.assets[0].name;
  }
  if (!holdings) {
    return localizer.t('comparison.pending', {count: input.assets.length});
  }
  const [first, second] = holdings;
  if (
    getTrend(first.simulation.currentValue - second.simulation.currentValue) ===
    'flat'
  ) {
    return localizer.t('comparison.tie');
  }
  const isLoss = getTrend(first.simulation.gain) === 'loss';
  return localizer.t(
    isLoss ? 'comparison.smallestLoss' : 'comparison.largestGain',
    {asset: getSentenceName(first.asset)},
  );
}

export function buildValueLabel(
  {valuationDate}: Simulation,
  today: CalendarDate,
  {t, formatDate}: Localizer,
): string {
  return isCloseCurrent(valuationDate, today)
    ? t('result.currentValue')
    : t('result.valueOnDate', {date: formatDate(valuationDate)});
}

/** `null` for a holding of under a year, whose yearly rate would mislead. */
function formatAnnualizedReturn(
  simulation: Simulation,
  {formatPercentChange}: Localizer,
): string | null {
  const annualizedReturn = isHeldForOneYear(simulation)
    ? calculateAnnualizedReturn(simulation)
    : null;
  return annualizedReturn === null
    ? null
    : formatPercentChange(annualizedReturn);
}

export function buildSummaryStats(
  simulation: Simulation,
  localizer: Localizer,
): Stat[] {
  const {t, formatMoney} = localizer;
  const annualizedReturnText = formatAnnualizedReturn(simulation, localizer);
  return [
    {label: t('result.invested'), value: formatMoney(simulation.invested)},
    {
      label: t('result.dividends'),
      value: formatMoney(simulation.dividendsCash),
    },
    ...(annualizedReturnText
      ? [{label: t('result.annualizedReturn'), value: annualizedReturnText}]
      : []),
  ];
}

export function buildDcaStats(
  {purchases, units, averageCost}: Simulation,
  localizer: Localizer,
): Stat[] {
  const {t, formatNumber, formatUnits, formatPrice} = localizer;
  return [
    {label: t('result.purchaseCount'), value: formatNumber(purchases.length)},
    {label: t('result.totalUnits'), value: formatUnits(units)},
    {label: t('result.averageCost'), value: formatPrice(averageCost)},
  ];
}

function buildDrawdownRow(
  simulation: Simulation,
  localizer: Localizer,
): ValueRowProps | null {
  const {t, formatPercentChange, formatMonthYear, formatDate} = localizer;
  const drawdown = calculateMaxDrawdown(simulation);
  if (!drawdown) {
    return null;
  }
  const {changePct, peakDate, troughDate} = drawdown;
  const formatBound =
    formatMonthYear(peakDate) === formatMonthYear(troughDate)
      ? formatDate
      : formatMonthYear;
  return {
    title: t('metrics.maxDrawdown'),
    description: t('common.range', {
      from: formatBound(peakDate),
      to: formatBound(troughDate),
    }),
    value: formatPercentChange(changePct),
    valueColor: 'loss',
  };
}

function buildSensitivityRow(
  simulation: Simulation,
  {t, formatAmount, formatMoney}: Localizer,
): ValueRowProps | null {
  const range = calculateStartDateSensitivity(simulation);
  if (!range) {
    return null;
  }
  const formatBound = (value: number): string =>
    range.min >= MIN_WHOLE_DOLLAR_VALUE
      ? formatAmount(Math.round(value))
      : formatMoney(value);
  return {
    title: t('metrics.startDateSensitivity'),
    description: t('metrics.startDateSensitivityHint'),
    value: t('common.range', {
      from: formatBound(range.min),
      to: formatBound(range.max),
    }),
  };
}

function buildLumpSumRow(
  simulation: Simulation,
  {t, formatAmount, formatDate, formatMoney}: Localizer,
): ValueRowProps {
  return {
    title: t('metrics.lumpSumValue'),
    description: t('inputSummary.lump', {
      amount: formatAmount(simulation.invested),
      startDate: formatDate(simulation.purchases[0].date),
    }),
    value: formatMoney(calculateLumpSumValue(simulation)),
  };
}

export interface MetricSource {
  kind: ScenarioKind;
  simulation: Simulation;
  benchmarkValue: number | null;
}

export function buildMetricRows(
  {kind, simulation, benchmarkValue}: MetricSource,
  localizer: Localizer,
): ValueRowProps[] {
  const {t, formatMoney} = localizer;
  // A comparison has no summary card to hold the yearly return.
  const annualizedReturnText =
    kind === 'compare' ? formatAnnualizedReturn(simulation, localizer) : null;
  const reinvestedValue = calculateReinvestedValue(simulation);
  const rows: (ValueRowProps | null)[] = [
    annualizedReturnText === null
      ? null
      : {title: t('result.annualizedReturn'), value: annualizedReturnText},
    reinvestedValue === null
      ? null
      : {
          title: t('metrics.reinvestedValue'),
          value: formatMoney(reinvestedValue),
        },
    benchmarkValue === null
      ? null
      : {
          title: t('metrics.benchmarkValue'),
          value: formatMoney(benchmarkValue),
        },
    buildDrawdownRow(simulation, localizer),
    kind === 'dca'
      ? buildLumpSumRow(simulation, localizer)
      : buildSensitivityRow(simulation, localizer),
  ];
  return rows.filter(row => row !== null);
}

/** A ranking row's dividends, and the date of its value when that is not current. */
export function buildRankingNote(
  simulation: Simulation,
  today: CalendarDate,
  localizer: Localizer,
): string {
  const {t, formatMoney} = localizer;
  const dividends =
    simulation.dividendsCash > 0
      ? t('comparison.dividends', {
          amount: formatMoney(simulation.dividendsCash),
        })
      : t('comparison.noDividends');
  return isCloseCurrent(simulation.valuationDate, today)
    ? dividends
    : `${dividends}\n${buildValueLabel(simulation, today, localizer)}`;
}
