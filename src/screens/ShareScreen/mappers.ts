import {splitDate} from '@domain/calendarDate';
import {isCloseCurrent} from '@domain/priceHistory';
import {findLatestValuationDate, type Holding} from '@domain/scenarioResult';
import type {Simulation} from '@domain/simulation';
import {getTrend, type Trend} from '@domain/trend';
import {getWorkTimeBucket, type WorkTime} from '@domain/workTime';
import type {Localizer} from '@i18n/localizer';
import {
  describeGain,
  describeWorkDuration,
  getSentenceName,
  preventDateWrapping,
} from '@i18n/scenarioMessages';
import {buildShareQuestion, type ShareSubject} from '@i18n/shareMessages';

interface CardSource extends ShareSubject {
  /** Of the first holding. */
  workTime: WorkTime | null;
  isWorkTimeExact: boolean;
}

interface CardHolding {
  name: string;
  figure: string;
  /** Empty in a comparison with the amount hidden. */
  detail: string;
  trend: Trend;
}

/** All the variable text on the card. */
export interface CardText {
  question: string;
  holdings: CardHolding[];
  isFigureColored: boolean;
  workTime: string | null;
  asOf: string;
}

/** From this multiple up, one decimal is enough. */
const MIN_COARSE_MULTIPLE = 2;

function describeMultiple(
  {currentValue, invested}: Simulation,
  {t, formatOneDecimal, formatTwoDecimals}: Localizer,
): string {
  const multiple = currentValue / invested;
  if (multiple < 0.01) {
    return t('share.nearTotalLoss');
  }
  return t('share.multiple', {
    multiple:
      multiple < MIN_COARSE_MULTIPLE
        ? formatTwoDecimals(multiple)
        : formatOneDecimal(multiple),
  });
}

/** Adds the year to an asset whose prices end before the card's date. */
function buildHoldingName(
  {asset, simulation: {valuationDate}}: Holding,
  holdings: Holding[],
  {t}: Localizer,
): string {
  const name = getSentenceName(asset);
  return isCloseCurrent(valuationDate, findLatestValuationDate(holdings))
    ? name
    : t('share.endedAsset', {asset: name, year: splitDate(valuationDate).year});
}

function describeHolding(
  {asset, simulation}: Holding,
  {input, holdings, isAmountHidden}: CardSource,
  localizer: Localizer,
): CardHolding {
  const percent = localizer.formatPercentChange(simulation.gainPct);
  const isComparison = input.kind === 'compare';
  const figures = isAmountHidden
    ? {
        figure: percent,
        detail: isComparison ? '' : describeMultiple(simulation, localizer),
      }
    : {
        figure: localizer.formatMoney(simulation.currentValue),
        detail: isComparison ? percent : describeGain(simulation, localizer),
      };
  return {
    ...figures,
    name: buildHoldingName({asset, simulation}, holdings, localizer),
    trend: getTrend(simulation.gain),
  };
}

function describeWorkTime(
  {input, holdings, workTime, isWorkTimeExact}: CardSource,
  localizer: Localizer,
): string | null {
  const [{asset, simulation}] = holdings;
  const trend = getTrend(simulation.gain);
  if (!workTime || trend === 'flat') {
    return null;
  }
  const duration = isWorkTimeExact
    ? describeWorkDuration(workTime, localizer)
    : localizer.t(`workTime.bucket.${getWorkTimeBucket(workTime)}`);
  const subject = input.kind === 'compare' ? 'compare' : 'single';
  return localizer.t(`share.workTime.${subject}.${trend}`, {
    duration,
    asset: getSentenceName(asset),
  });
}

export function buildCardText(
  source: CardSource,
  localizer: Localizer,
): CardText {
  const {holdings, isAmountHidden} = source;
  return {
    question: buildShareQuestion(source, preventDateWrapping(localizer)),
    holdings: holdings.map(holding =>
      describeHolding(holding, source, localizer),
    ),
    isFigureColored: isAmountHidden,
    workTime: describeWorkTime(source, localizer),
    asOf: localizer.t('share.asOf', {
      date: localizer.formatDate(findLatestValuationDate(holdings)),
    }),
  };
}
