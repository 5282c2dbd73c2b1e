import type {ValueRowProps} from '@components/molecules/ValueRow';
import type {Asset} from '@domain/asset';
import {getWeekday, type CalendarDate} from '@domain/calendarDate';
import type {LedgerRow} from '@domain/ledger';
import {roundToCents} from '@domain/money';
import type {Holding} from '@domain/scenarioResult';
import type {Localizer} from '@i18n/localizer';
import {describeUnits} from '@i18n/scenarioMessages';

const WEEKEND_DAYS = [0, 6];

function explainMovedDate(
  scheduledDate: CalendarDate,
  asset: Asset,
  {t, formatDate}: Localizer,
): string {
  const isWeekend =
    asset.type !== 'crypto' && WEEKEND_DAYS.includes(getWeekday(scheduledDate));
  return t(
    isWeekend ? 'details.movedFromWeekend' : 'details.movedFromNoClose',
    {date: formatDate(scheduledDate)},
  );
}

export function buildPurchaseSteps(
  {asset, simulation}: Holding,
  localizer: Localizer,
): ValueRowProps[] {
  const {
    t,
    formatDate,
    formatMoney,
    formatExactPrice,
    formatExactUnits,
    formatNumber,
  } = localizer;
  const {purchases, amountPerPurchase, invested, units, averageCost} =
    simulation;
  const [{date, scheduledDate, price}] = purchases;
  const dateStep = {
    value: formatDate(date),
    description:
      date === scheduledDate
        ? undefined
        : explainMovedDate(scheduledDate, asset, localizer),
  };
  const unitsStep = {
    title: t(`details.unitsBought.${asset.type}`),
    value: formatExactUnits(units),
  };

  if (purchases.length === 1) {
    return [
      {title: t('details.purchaseDate'), ...dateStep},
      {
        title: t('details.purchasePrice'),
        value: formatExactPrice(price),
        description:
          asset.type === 'crypto' ? undefined : t('details.splitAdjusted'),
      },
      {
        ...unitsStep,
        description: `${formatMoney(invested)} ÷ ${formatExactPrice(price)}`,
      },
    ];
  }
  return [
    {title: t('details.firstPurchaseDate'), ...dateStep},
    {
      title: t('result.invested'),
      value: formatMoney(invested),
      description: `${formatNumber(purchases.length)} × ${formatMoney(amountPerPurchase)}`,
    },
    {...unitsStep, description: t('details.unitsSum')},
    {
      title: t('result.averageCost'),
      value: formatExactPrice(averageCost),
      description: `${formatMoney(invested)} ÷ ${formatExactUnits(units)}`,
    },
  ];
}

export function buildValuationSteps(
  {simulation}: Holding,
  localizer: Localizer,
): ValueRowProps[] {
  const {t, formatDate, formatMoney, formatExactPrice, formatExactUnits} =
    localizer;
  const {
    valuationDate,
    latestClose,
    units,
    currentValue,
    dividendsCash,
    dividendPayments,
  } = simulation;
  return [
    {
      title: t('details.latestClose'),
      value: formatExactPrice(latestClose),
      description: formatDate(valuationDate),
    },
    {
      title: t('details.currentValue'),
      value: formatMoney(currentValue),
      description: `${formatExactUnits(units)} × ${formatExactPrice(latestClose)}`,
    },
    {
      title: t('result.dividends'),
      value: formatMoney(dividendsCash),
      description: t('details.dividendCount', {count: dividendPayments.length}),
    },
    // The sum of the two figures as shown, so that it can be checked by hand.
    {
      title: t('details.total'),
      value: formatMoney(
        roundToCents(currentValue) + roundToCents(dividendsCash),
      ),
    },
  ];
}

export function describeLedgerRow(
  row: LedgerRow,
  asset: Asset,
  localizer: Localizer,
): ValueRowProps {
  const {
    t,
    formatDate,
    formatMoney,
    formatMoneyChange,
    formatUnits,
    formatExactPrice,
  } = localizer;
  const description = t(`details.ledger.${row.type}`, {
    units: describeUnits(formatUnits(row.units), asset, localizer),
    price: formatExactPrice(row.price),
  });
  const isDividend = row.type === 'dividend';
  return {
    title: formatDate(row.date),
    value: isDividend ? formatMoneyChange(row.amount) : formatMoney(row.amount),
    valueColor: isDividend ? 'gain' : 'text',
    description: row.movedFromDate
      ? `${description}\n${explainMovedDate(row.movedFromDate, asset, localizer)}`
      : description,
  };
}
