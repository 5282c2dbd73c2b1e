import {min} from 'd3-array';
import {getTicker} from '@domain/asset';
import {toLocalDate, type CalendarDate} from '@domain/calendarDate';
import {roundToCents} from '@domain/money';
import {isCloseCurrent} from '@domain/priceHistory';
import {getValuedAsset, type Scenario} from '@domain/scenario';
import {getTrend, type Trend} from '@domain/trend';
import type {Localizer} from '@i18n/localizer';

interface ScenarioRowText {
  subtitle: string;
  value: string;
  /** Has emphasis tags. */
  change: string;
  changeTrend: Trend;
  notes: string[];
}

export function describeScenario(
  scenario: Scenario,
  today: CalendarDate,
  localizer: Localizer,
): ScenarioRowText {
  const {t, formatAmount, formatDate, formatMoney, formatMoneyChange} =
    localizer;
  const {
    kind,
    lastValue,
    savedValue,
    lastInvested,
    savedInvested,
    lastCloseDate,
  } = scenario;
  // The difference of the two values as shown.
  const change = roundToCents(lastValue) - roundToCents(savedValue);
  const newPurchases = lastInvested - savedInvested;
  return {
    subtitle: t(`saved.subtitle.${kind}`, {
      amount: formatAmount(lastInvested),
      ticker: getTicker(getValuedAsset(scenario)),
    }),
    value: formatMoney(lastValue),
    change: t('saved.change', {change: formatMoneyChange(change)}),
    changeTrend: getTrend(change),
    notes: [
      ...(isCloseCurrent(lastCloseDate, today)
        ? []
        : [t('result.valueOnDate', {date: formatDate(lastCloseDate)})]),
      ...(newPurchases > 0
        ? [t('saved.newPurchases', {amount: formatAmount(newPurchases)})]
        : []),
      t('saved.savedValue', {value: formatMoney(savedValue)}),
    ],
  };
}

/** The age of the oldest valuation. `undefined` without scenarios. */
export function describeLastUpdate(
  scenarios: Scenario[],
  now: Date,
  {t, formatDate}: Localizer,
): string | undefined {
  const oldestValuedAt = min(scenarios, scenario => scenario.lastValuedAt);
  if (oldestValuedAt === undefined) {
    return undefined;
  }
  const minutes = Math.floor(
    (now.getTime() - Date.parse(oldestValuedAt)) / 60_000,
  );
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return t('saved.updated.now');
  }
  if (hours < 1) {
    return t('saved.updated.minutes', {minutes});
  }
  return hours < 24
    ? t('saved.updated.hours', {hours})
    : t('saved.updated.date', {
        date: formatDate(toLocalDate(new Date(oldestValuedAt))),
      });
}
