import {getTicker, type Asset} from '@domain/asset';
import {splitDate} from '@domain/calendarDate';
import type {ScenarioInput} from '@domain/scenarioInput';
import type {Simulation} from '@domain/simulation';
import type {WorkTime} from '@domain/workTime';
import type {Localizer} from './localizer';

interface InputPhrases {
  /** Selects the sentence that fits the input. */
  variant: 'lump' | 'dca' | 'dcaWithEnd' | 'compare';
  values: Record<
    'amount' | 'asset' | 'startDate' | 'endDate' | 'frequency',
    string
  >;
}

const MAX_SENTENCE_NAME_LENGTH = 26;

/** The asset's everyday name, or its ticker when that name would crowd a sentence or a title. */
export function getSentenceName(asset: Asset): string {
  return asset.shortName.length > MAX_SENTENCE_NAME_LENGTH
    ? getTicker(asset)
    : asset.shortName;
}

/** "Apple", "Apple or Bitcoin", "Apple, NVIDIA or Bitcoin". */
function joinAssetNames(assets: Asset[], {t}: Localizer): string {
  const names = assets.map(getSentenceName);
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

/** For large text, in which a date should not break across lines. */
export function preventDateWrapping(localizer: Localizer): Localizer {
  return {
    ...localizer,
    formatDate: date => localizer.formatDate(date).replaceAll(' ', '\u00a0'),
  };
}

/** The form's values as a question, which also echoes the amount as it was understood. */
export function buildQuestion(
  input: ScenarioInput,
  localizer: Localizer,
): string {
  const {variant, values} = getInputPhrases(
    input,
    preventDateWrapping(localizer),
  );
  return localizer.t(`question.${variant}`, values);
}

export function buildDefaultTitle(
  {kind, assets, startDate}: ScenarioInput,
  {t}: Localizer,
): string {
  if (kind === 'compare') {
    const names = assets.map(asset =>
      assets.length > 2 ? getTicker(asset) : getSentenceName(asset),
    );
    return names.join(t('common.assetSeparator'));
  }
  return t('saved.defaultTitle', {
    asset: getSentenceName(assets[0]),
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
