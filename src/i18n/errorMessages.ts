import type {CalendarDate} from '@domain/calendarDate';
import type {DateError} from '@domain/dateValidation';
import {
  MAX_AMOUNT,
  MIN_AMOUNT,
  formatDecimalInput,
  type DecimalError,
  type DecimalFieldName,
} from '@domain/decimalInput';
import type {ScenarioKind} from '@domain/scenarioInput';
import {MAX_PURCHASES} from '@domain/schedule';
import type {Localizer} from './localizer';

export interface DateErrorMessage {
  text: string;
  /** A start date that resolves the error. */
  suggestion?: {label: string; date: CalendarDate};
}

export function describeDecimalError(
  error: DecimalError,
  fieldName: DecimalFieldName,
  localizer: Localizer,
): string {
  const {t, decimalMark, formatAmount, formatNumber} = localizer;
  if (error === 'empty' || error === 'outOfRange') {
    return t(`decimalError.range.${fieldName}`, {
      minAmount: formatAmount(MIN_AMOUNT),
      maxAmount: formatAmount(MAX_AMOUNT),
      maxRate: formatNumber(MAX_AMOUNT),
    });
  }
  return t(`decimalError.${error}`, {
    example: formatDecimalInput(1250.5, decimalMark),
    decimalMark,
  });
}

export function describeDateError(
  error: DateError,
  kind: ScenarioKind,
  localizer: Localizer,
): DateErrorMessage {
  const {t, formatDate, formatNumber} = localizer;
  switch (error.type) {
    case 'beforeHistory':
    case 'afterHistory': {
      const date = formatDate(error.suggestedDate);
      const subject = kind === 'compare' ? 'namedAsset' : 'singleAsset';
      return {
        text: t(`dateError.${error.type}.${subject}`, {
          asset: error.asset.shortName,
          date,
        }),
        suggestion: {
          label: t('common.useDate', {date}),
          date: error.suggestedDate,
        },
      };
    }
    case 'noCommonDates':
      return {
        text: t('dateError.noCommonDates', {
          asset: error.asset.shortName,
          laterAsset: error.laterAsset.shortName,
        }),
      };
    default:
      return {
        text: t(`dateError.${error.type}`, {
          limit: formatNumber(MAX_PURCHASES),
        }),
      };
  }
}
