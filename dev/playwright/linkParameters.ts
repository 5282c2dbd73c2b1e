import type {ScenarioKind} from '@domain/scenarioInput';
import type {Frequency} from '@domain/schedule';

/** The parameters of a share link. */
export interface LinkParameters {
  kind: ScenarioKind;
  assets: string[];
  startDate: string;
  amount: number;
  frequency?: Frequency;
  endDate?: string;
}

export const LUMP_SUM: LinkParameters = {
  kind: 'lump',
  assets: ['AAPL'],
  startDate: '2015-01-02',
  amount: 1000,
};

export const LOSS: LinkParameters = {
  kind: 'lump',
  assets: ['PTON'],
  startDate: '2021-01-04',
  amount: 5000,
};

export const DCA: LinkParameters = {
  kind: 'dca',
  assets: ['SPY'],
  startDate: '2016-01-04',
  amount: 200,
  frequency: 'monthly',
};

export const TWO_ASSETS: LinkParameters = {
  kind: 'compare',
  assets: ['BTC-USD', 'NVDA'],
  startDate: '2020-01-02',
  amount: 1000,
};

export const FIVE_ASSETS: LinkParameters = {
  ...TWO_ASSETS,
  assets: ['BTC-USD', 'NVDA', 'AAPL', 'SPY', 'KO'],
};

export function buildSharePath(parameters: Partial<LinkParameters>): string {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `/share?${new URLSearchParams(entries)}`;
}
