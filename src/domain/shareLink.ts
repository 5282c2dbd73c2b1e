import {isCalendarDate, type CalendarDate} from './calendarDate';
import {parseDecimalInput} from './decimalInput';
import {
  MAX_COMPARE_ASSETS,
  MIN_COMPARE_ASSETS,
  SCENARIO_KINDS,
  type ScenarioInput,
  type ScenarioKind,
} from './scenarioInput';
import {FREQUENCIES, type Frequency} from './schedule';

/** A field is `null` when its parameter is absent or invalid. */
export interface ParsedShareLink {
  kind: ScenarioKind;
  /** One entry, or two to five for a comparison. */
  symbols: (string | null)[];
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  frequency: Frequency | null;
  amount: number | null;
  hasInvalidParameter: boolean;
}

// React Native's URL class loses the host and path of a custom-scheme link.
const SHARE_URL =
  /^(?:https?:\/\/[^?#]+\/|hindworth:\/\/)share\/?(?:\?([^#]*))?(?:#.*)?$/i;
const SYMBOL = /^[A-Z0-9][A-Z0-9-]{0,19}$/;

export function buildShareLink(
  linkBaseUrl: string,
  input: ScenarioInput,
  {isAmountHidden}: {isAmountHidden: boolean},
): string {
  const parameters = {
    kind: input.kind,
    assets: input.assets
      .map(({symbol}) => encodeURIComponent(symbol))
      .join(','),
    startDate: input.startDate,
    amount: isAmountHidden ? null : input.amount,
    frequency: input.frequency,
    endDate: input.endDate,
    src: 'share',
    medium: 'card',
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return `${linkBaseUrl}/share?${query}`;
}

/** React Native's URLSearchParams throws on one malformed escape, which would lose every parameter. */
function readParameter(query: string, name: string): string | null {
  const pair = query.split('&').find(text => text.startsWith(`${name}=`));
  if (pair === undefined) {
    return null;
  }
  const value = pair.slice(name.length + 1);
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}

function parseDate(text: string | null): CalendarDate | null {
  return text !== null && isCalendarDate(text) ? text : null;
}

/** An invalid or repeated symbol becomes `null`. */
function parseSymbols(text: string): (string | null)[] {
  const symbols = text
    .split(',')
    .map(symbol => symbol.trim().toUpperCase().replace('.', '-'));
  return symbols.map((symbol, index) =>
    SYMBOL.test(symbol) && symbols.indexOf(symbol) === index ? symbol : null,
  );
}

function countAssetSlots(kind: ScenarioKind, symbolCount: number): number {
  return kind === 'compare'
    ? Math.min(Math.max(symbolCount, MIN_COMPARE_ASSETS), MAX_COMPARE_ASSETS)
    : 1;
}

/** `null` when `url` is not a share link. */
export function parseShareLink(url: string): ParsedShareLink | null {
  const match = SHARE_URL.exec(url);
  if (!match) {
    return null;
  }
  const query = match[1] ?? '';
  const listedSymbols = parseSymbols(readParameter(query, 'assets') ?? '');
  const statedKind = SCENARIO_KINDS.find(
    kind => kind === readParameter(query, 'kind'),
  );
  const kind = statedKind ?? (listedSymbols.length > 1 ? 'compare' : 'lump');
  const slotCount = countAssetSlots(kind, listedSymbols.length);
  const symbols = Array.from(
    {length: slotCount},
    (_, index) => listedSymbols[index] ?? null,
  );
  const startDate = parseDate(readParameter(query, 'startDate'));

  const amountText = readParameter(query, 'amount');
  const amount = parseDecimalInput(amountText ?? '', 'amount', '.').value;
  const frequencyText =
    kind === 'dca' ? readParameter(query, 'frequency') : null;
  const frequency = FREQUENCIES.find(value => value === frequencyText) ?? null;
  const endDateText = kind === 'dca' ? readParameter(query, 'endDate') : null;
  const endDate = parseDate(endDateText);

  const hasInvalidParameter =
    statedKind === undefined ||
    symbols.includes(null) ||
    listedSymbols.length > slotCount ||
    startDate === null ||
    (amountText !== null && amount === null) ||
    (kind === 'dca' && frequency === null) ||
    (endDateText !== null && endDate === null);
  return {
    kind,
    symbols,
    startDate,
    endDate,
    frequency,
    amount,
    hasInvalidParameter,
  };
}
