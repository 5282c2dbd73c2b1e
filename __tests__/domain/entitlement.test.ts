import {isProRequired} from '@domain/entitlement';
import {buildAsset, buildInput} from '../support/domainBuilders';

test.each([
  ['lump', ['KO'], false],
  ['dca', ['KO'], true],
  ['compare', ['KO', 'SPY'], false],
  ['compare', ['KO', 'SPY', 'VTI'], true],
])('%s with %j requires Pro: %s', (kind, symbols, expected) => {
  const assets = symbols.map(symbol => buildAsset(symbol));

  expect(isProRequired(buildInput({kind, assets}))).toBe(expected);
});
