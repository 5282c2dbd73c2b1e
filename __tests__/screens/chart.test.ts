import {screen} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {COMPARE_PARAMETERS, openResult} from '../support/flows';
import {buildTwoCloseHistory} from '../support/histories';
import {
  runAccessibilityAction,
  selectOption,
  toggleSwitch,
} from '../support/interactions';
import {normalizeSpaces, queryCurrentValue} from '../support/queries';

const getChart = () => screen.getByRole('adjustable');
const stepChart = actionName => runAccessibilityAction(getChart(), actionName);
const getAriaValueText = () =>
  normalizeSpaces(getChart().props['aria-valuetext']);

describe('a lump sum’s chart', () => {
  beforeEach(async () => {
    await openResult(await launchApp());
  });

  test.each([
    ['1Y', 'Jun 1, 2026: AAPL $4,000.00'],
    ['5Y', 'Jan 2, 2024: AAPL $3,000.00'],
    ['Max', 'Jan 2, 2015: AAPL $1,000.00'],
  ])('in the range %s is summarized from %s', async (range, firstPoint) => {
    await selectOption(new RegExp(`^${range}`));

    expect(getChart()).toHaveAccessibleName(
      `Chart of value over time. From ${firstPoint}. To Jan 7, 2027: AAPL $5,000.00.`,
    );
  });

  test('leaves the headline figures unchanged when zoomed', async () => {
    await selectOption(/^1Y/);

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
    expect(screen.getByText('+$4,000.00 (+400.0%)')).toBeOnTheScreen();
  });

  test('with few closes moves on every screen reader step', async () => {
    await stepChart('decrement');

    expect(getAriaValueText()).toBe('Jun 1, 2026: AAPL $4,000.00');
  });

  test('has no log scale for a fivefold span', () => {
    expect(screen.queryByRole('switch', {name: 'Log scale'})).toBeNull();
  });
});

describe('on a chart of 21 daily closes, a screen reader', () => {
  const closes = Object.fromEntries(
    Array.from({length: 21}, (_, index) => [
      `2026-12-${10 + index}`,
      100 + index,
    ]),
  );

  beforeEach(async () => {
    const services = await launchApp({histories: [{symbol: 'AAPL', closes}]});
    await openResult(services, {startDate: '2026-12-10'});
  });

  test('steps back', async () => {
    await stepChart('decrement');

    expect(getAriaValueText()).toBe('Dec 29, 2026: AAPL $1,190.00');
  });

  test('steps forward', async () => {
    await stepChart('decrement');
    await stepChart('decrement');

    await stepChart('increment');

    expect(getAriaValueText()).toBe('Dec 29, 2026: AAPL $1,190.00');
  });

  test('stops at the last close', async () => {
    await stepChart('increment');

    expect(getAriaValueText()).toBe('Dec 30, 2026: AAPL $1,200.00');
  });

  test('stops at the purchase', async () => {
    for (let step = 0; step < 21; step++) {
      await stepChart('decrement');
    }

    expect(getAriaValueText()).toBe('Dec 10, 2026: AAPL $1,000.00');
  });
});

test('a range that is longer than the scenario starts at the purchase', async () => {
  await openResult(await launchApp(), {startDate: '2026-06-01'});

  await selectOption(/^5Y/);

  expect(getChart()).toHaveAccessibleName(/From Jun 1, 2026: AAPL \$1,000\.00/);
});

test('a span of over tenfold can be switched to a log scale', async () => {
  await openResult(
    await launchApp({histories: [buildTwoCloseHistory('AAPL', 1100)]}),
  );

  await toggleSwitch('Log scale');

  expect(screen.getByRole('switch', {name: 'Log scale'})).toBeChecked();
});

test('a comparison’s chart has each asset in its accessibility value', async () => {
  await openResult(await launchApp(), COMPARE_PARAMETERS);

  expect(getAriaValueText()).toBe('Jan 7, 2027: BTC $9,000.00, AAPL $5,000.00');
});
