import {addRecentAsset, filterAssets, listChartLabels} from '@domain/asset';
import {buildAsset} from '../support/domainBuilders';

const buildAssets = symbols => symbols.map(symbol => buildAsset(symbol));
const listSymbols = assets => assets.map(asset => asset.symbol);

test('a chart label drops the -USD suffix of a crypto asset', () => {
  expect(listChartLabels(buildAssets(['BTC-USD', 'BRK-B']))).toEqual([
    'BTC',
    'BRK-B',
  ]);
});

test('chart labels are full symbols when two tickers are equal', () => {
  expect(listChartLabels(buildAssets(['BTC-USD', 'BTC']))).toEqual([
    'BTC-USD',
    'BTC',
  ]);
});

test('a reused asset moves to the front of the recent assets', () => {
  const assets = addRecentAsset(buildAssets(['KO', 'SPY']), buildAsset('SPY'));

  expect(listSymbols(assets)).toEqual(['SPY', 'KO']);
});

test('a ninth recent asset evicts the oldest', () => {
  const assets = addRecentAsset(buildAssets([...'ABCDEFGH']), buildAsset('Z'));

  expect(listSymbols(assets)).toEqual([...'ZABCDEFG']);
});

test.each([
  ['brk.b', ['BRK-B']],
  ['$BRK/B', ['BRK-B']],
  ['coca cola', ['KO']],
  ['%', []],
  ['', ['BRK-B', 'KO']],
])('the filter "%s" matches %j', (query, expected) => {
  const assets = [
    buildAsset('BRK-B'),
    buildAsset('KO', {name: 'Coca-Cola Co'}),
  ];

  expect(listSymbols(filterAssets(assets, query))).toEqual(expected);
});
