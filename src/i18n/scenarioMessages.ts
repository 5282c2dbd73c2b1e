import {getTicker, type Asset} from '@domain/asset';
import {splitDate} from '@domain/calendarDate';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Simulation} from '@domain/simulation';
import type {WorkTime} from '@domain/workTime';
import type {Localizer} from './localizer';

export interface InputPhrases {
  /** Selects the sentence that fits the input. */
  variant: 'lump' | 'dca' | 'dcaWithEnd' | 'compare';
  values: Record<
    'amount' | 'asset' | 'startDate' | 'endDate' | 'frequency',
    string
  >;
}

/** "Apple", "Apple or Bitcoin", "Apple, NVIDIA or Bitcoin". */
function joinAssetNames(assets: Asset[], {t}: Localizer): string {
  const names = assets.map(asset => asset.shortName);
  return names.length === 1
    ? names[0]
    : t('common.alternatives', {
        list: names.slice(0, -1).join(', '),
        last: names[names.length - 1],
      });
}

export function getInputPhrases(
  input: ScenarioInput,
  localizer: Localizer,
): InputPhrases {
  const {t, formatAmount, formatDate} = localizer;
  return {
    variant: input.endDate ? 'dcaWithEnd' : input.kind,
    values: {
      amount: formatAmount(input.amount),
      asset: joinAssetNames(input.assets, localizer),
      startDate: formatDate(input.startDate),
      endDate: input.endDate ? formatDate(input.endDate) : '',
      frequency: input.frequency
        ? t(`frequency.phrase.${input.frequency}`)
        : '',
    },
  };
}

/** "$1,000 on Jan 2, 2015". */
export function describeInput(
  input: ScenarioInput,
  localizer: Localizer,
): string {
  const {variant, values} = getInputPhrases(input, localizer);
  return localizer.t(`inputSummary.${variant}`, values);
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** The form's values as a question, which also echoes the amount as it was understood. */
export function buildQuestion(
  input: ScenarioInput,
  localizer: Localizer,
): string {
  const {variant, values} = getInputPhrases(input, localizer);
  return localizer.t(`question.${variant}`, {
    ...values,
    startDate: preventLineBreaks(values.startDate),
    endDate: preventLineBreaks(values.endDate),
  });
}

export function buildDefaultTitle(
  {kind, assets, startDate}: ScenarioInput,
  {t}: Localizer,
): string {
  if (kind === 'compare') {
    const names = assets.map(asset =>
      assets.length > 2 ? getTicker(asset) : asset.shortName,
    );
    return names.join(t('saved.titleSeparator'));
  }
  return t('saved.defaultTitle', {
    asset: assets[0].shortName,
    year: splitDate(startDate).year,
  });
}

/** "+$11,390.01 (+1,139.0%)". */
export function describeGain(
  {gain, gainPct}: Simulation,
  localizer: Localizer,
): string {
  return `${localizer.formatMoneyChange(gain)} (${localizer.formatPercentChange(gainPct)})`;
}

/** "36.5865 shares" or "0.05 BTC". */
export function describeUnits(
  unitsText: string,
  asset: Asset,
  {t}: Localizer,
): string {
  if (asset.type === 'crypto') {
    return `${unitsText} ${getTicker(asset)}`;
  }
  return unitsText === '1'
    ? t('common.oneShare')
    : t('common.shares', {units: unitsText});
}

/** "5.7 weeks". */
export function describeWorkDuration(
  {unit, unitCount}: WorkTime,
  {t, formatOneDecimal}: Localizer,
): string {
  return t(`workTime.duration.${unit}`, {value: formatOneDecimal(unitCount)});
}
