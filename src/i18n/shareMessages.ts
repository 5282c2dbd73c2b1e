import {getTicker} from '@domain/asset';
import {isCloseCurrent} from '@domain/priceHistory';
import type {ScenarioInput} from '@domain/scenarioInput';
import {findLatestValuationDate, type Holding} from '@domain/scenarioResult';
import type {Localizer} from './localizer';
import {getInputPhrases} from './scenarioMessages';

export interface ShareSubject {
  input: ScenarioInput;
  /** Ranked by current value, highest first. */
  holdings: Holding[];
  isAmountHidden: boolean;
}

/** What follows "What if I had invested": "$1,000 in Apple (AAPL) on Jan 2, 2015?". */
export function buildShareQuestion(
  {input, holdings: [{asset}], isAmountHidden}: ShareSubject,
  localizer: Localizer,
): string {
  const {variant, values} = getInputPhrases(input, localizer);
  const ticker = getTicker(asset);
  const assetName =
    asset.shortName === ticker ? ticker : `${asset.shortName} (${ticker})`;
  return localizer.t(
    `share.question.${isAmountHidden ? 'hidden' : 'shown'}.${variant}`,
    {...values, asset: assetName},
  );
}

/** The message that goes before the link. */
export function buildShareText(
  subject: ShareSubject,
  localizer: Localizer,
): string {
  const {t, formatMoney, formatPercentChange, formatDate} = localizer;
  const {input, holdings, isAmountHidden} = subject;
  const [leader] = holdings;
  const {currentValue, gainPct, valuationDate} = leader.simulation;
  const latestDate = findLatestValuationDate(holdings);
  const percent = formatPercentChange(gainPct);
  const result = isAmountHidden
    ? percent
    : `${formatMoney(currentValue)} (${percent})`;
  return t(
    input.kind === 'compare' ? 'share.message.compare' : 'share.message.single',
    {
      question: `${t('share.overline')} ${buildShareQuestion(subject, localizer)}`,
      assets: input.assets
        .map(asset => asset.shortName)
        .join(t('common.assetSeparator')),
      leader: leader.asset.shortName,
      result: isCloseCurrent(valuationDate, latestDate)
        ? result
        : t('share.datedResult', {result, date: formatDate(valuationDate)}),
      date: formatDate(latestDate),
    },
  );
}
