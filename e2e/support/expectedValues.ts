import {decodeSeries, SAMPLE_SERIES} from '../../dev/fixtures/sampleSeries';

const apple = SAMPLE_SERIES.find(({symbol}) => symbol === 'AAPL')!;
const {closes} = decodeSeries(apple);

/** The value on `date` of $1,000 in Apple since 2015-01-02, from the provider's unadjusted closes. */
export function formatAppleValue(date = apple.lastDate) {
  const splitFactor = date >= '2020-08-31' ? 4 : 1;
  const value = (1000 / closes['2015-01-02']) * splitFactor * closes[date];
  return value.toLocaleString('en-US', {style: 'currency', currency: 'USD'});
}
