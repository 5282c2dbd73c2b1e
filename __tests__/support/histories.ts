// The tests' clock starts on Friday 2027-01-08. Values are for $1,000 on 2015-01-02.

/** 50 shares, worth $5,000, with $25 in dividends. */
export const APPLE = {
  symbol: 'AAPL',
  closes: {
    '2015-01-02': 20,
    '2020-01-31': 40,
    '2020-02-28': 30,
    '2020-03-02': 25,
    '2020-03-31': 20,
    '2020-04-30': 50,
    '2024-01-02': 60,
    '2026-06-01': 80,
    '2027-01-07': 100,
  },
  dividends: {'2024-01-02': 0.5},
};

/** Worth $9,000. */
export const BITCOIN = {
  symbol: 'BTC-USD',
  closes: {'2014-09-17': 450, '2015-01-02': 300, '2027-01-07': 2700},
};

/** Two closes: 100 on 2015-01-02, and `latestClose` on 2027-01-07. */
export function buildTwoCloseHistory(symbol, latestClose) {
  return {symbol, closes: {'2015-01-02': 100, '2027-01-07': latestClose}};
}

export function addCloses(history, closes) {
  return {...history, closes: {...history.closes, ...closes}};
}

export const DEFAULT_HISTORIES = [
  APPLE,
  BITCOIN,
  buildTwoCloseHistory('NVDA', 700),
  buildTwoCloseHistory('SPY', 300),
  buildTwoCloseHistory('KO', 150),
  buildTwoCloseHistory('PTON', 20),
];
