import {
  DCA,
  LOSS,
  LUMP_SUM,
  TWO_ASSETS,
} from '../../dev/playwright/linkParameters';

export const DARK = {settings: {appearance: 'dark'}} as const;
export const SPANISH = {settings: {language: 'es'}} as const;

export const LONG_NAME = {...LUMP_SUM, assets: ['SAMPLE']};
export const LONG_NAME_COMPARISON = {...TWO_ASSETS, assets: ['SAMPLE', 'PTON']};

/** The maximum amount in the sample asset with the highest return, since its first day. */
export const LARGEST_VALUE = {
  ...LUMP_SUM,
  assets: ['NVDA'],
  startDate: '1999-01-22',
  amount: 10_000_000,
};
export const LARGEST_COMPARISON = {
  ...LARGEST_VALUE,
  kind: TWO_ASSETS.kind,
  assets: ['NVDA', 'AAPL', 'AMZN', 'SPY', 'KO'],
};

export const SCENARIOS = [
  {...LUMP_SUM, title: 'Apple since 2015', savedValue: 10_722.77},
  {...LOSS, title: 'The bike instead', savedValue: 293.92},
  {...DCA, title: 'Since my first job', savedValue: 54_293.58},
  {...TWO_ASSETS, title: 'Bitcoin vs NVIDIA'},
];

export function buildYearlyScenarios(count: number) {
  return Array.from({length: count}, (_, index) => ({
    ...LUMP_SUM,
    startDate: `${2010 + index}-01-04`,
    title: `Apple since ${2010 + index}`,
  }));
}
