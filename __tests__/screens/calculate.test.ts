import {fireEvent, screen} from '@testing-library/react-native';
import {SLOW_RESPONSE_DELAY_MS} from '../../dev/fakes/fakeNetwork';
import {launchApp} from '../support/app';
import {
  buildLink,
  chooseAsset,
  chooseDate,
  DCA_PARAMETERS,
  openResult,
} from '../support/flows';
import {addCloses, APPLE} from '../support/histories';
import {
  advanceTimers,
  enterText,
  pressButton,
  selectOption,
} from '../support/interactions';
import {recordRequests, setNetwork} from '../support/network';
import {getButton, listAlerts, queryCurrentValue} from '../support/queries';

describe('the Calculate button', () => {
  beforeEach(() => launchApp());

  test('is disabled without an asset', async () => {
    await selectOption('5y ago');

    expect(getButton('Calculate')).toBeDisabled();
  });

  test('is disabled without a start date', async () => {
    await chooseAsset('AAPL');

    expect(getButton('Calculate')).toBeDisabled();
  });

  test('uses the selected presets', async () => {
    await chooseAsset('AAPL');
    await selectOption('Earliest');
    await selectOption('$5,000');

    await pressButton('Calculate');

    expect(screen.getByText('$5,000 on Jan 2, 2015')).toBeOnTheScreen();
  });
});

describe('the amount', () => {
  test.each([
    ['1,000', 'en-US', '$1,000.00'],
    ['$1 000', 'en-US', '$1,000.00'],
    ['1,000.50', 'en-US', '$1,000.50'],
    ['27,5', 'en-US', '$27.50'],
    ['1.000,50', 'en-US', '$1,000.50'],
    ['1,00,000', 'en-US', '$100,000.00'],
    ['1.000', 'de-DE', '1.000,00 $'],
    ['27,50', 'de-DE', '27,50 $'],
  ])('"%s" in %s is invested as %s', async (text, locale, expected) => {
    await launchApp({locale, initialUrl: buildLink({amount: 7})});

    await enterText('Amount', text);
    await pressButton('Calculate');

    expect(screen.getByLabelText(`Invested: ${expected}`)).toBeOnTheScreen();
  });

  test.each([
    ['1,2,3', 'A comma or point is out of place. Write it like 1,250.50'],
    ['1e3', 'Use digits only, like 1,250.50'],
    ['-5', 'Enter an amount from $1 to $10,000,000'],
    ['0.99', 'Enter an amount from $1 to $10,000,000'],
    ['10000001', 'Enter an amount from $1 to $10,000,000'],
    ['', 'Enter an amount from $1 to $10,000,000'],
    [
      '12.345',
      'That could be decimals or thousands. Use up to two decimals, or leave out the “.”',
    ],
  ])('"%s" is refused with "%s"', async (text, expected) => {
    await launchApp({initialUrl: buildLink()});

    await enterText('Amount', text);

    expect(listAlerts()).toContain(expected);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
    expect(getButton('Calculate')).toBeDisabled();
  });

  test('is echoed as it was parsed', async () => {
    await launchApp();

    await enterText('Amount', '27,5');

    expect(screen.getByText('Read as $27.50')).toBeOnTheScreen();
  });

  test('is 100 after one backspace on the prefilled "1,000"', async () => {
    await launchApp({initialUrl: buildLink()});

    await enterText('Amount', '1,00');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Invested: $100.00')).toBeOnTheScreen();
  });
});

describe('the start date', () => {
  test('cannot be today in the date sheet', async () => {
    await launchApp();

    await pressButton(/Start date/);
    await selectOption('2027');
    await selectOption('January');

    expect(screen.getByRole('radio', {name: '7'})).toBeEnabled();
    expect(screen.getByRole('radio', {name: '8'})).toBeDisabled();
  });

  test('cannot be today in a link', async () => {
    await launchApp({initialUrl: buildLink({startDate: '2027-01-08'})});

    expect(listAlerts()).toContain('Choose a start date before today');
    expect(getButton('Calculate')).toBeDisabled();
  });

  test('on a Saturday, seen on Sunday, offers the last trading day', async () => {
    await launchApp({
      now: '2027-01-10T12:00',
      histories: [addCloses(APPLE, {'2027-01-08': 110})],
    });
    await chooseAsset('AAPL');

    await chooseDate('January 9, 2027');

    expect(listAlerts()).toEqual([
      'There’s no closing price since that date. The last one is from Jan 8, 2027.',
    ]);
    expect(getButton('Use Jan 8, 2027')).toBeOnTheScreen();
  });

  test('is checked against the loaded history, not only the search result', async () => {
    const services = await launchApp();
    await pressButton(/Choose an asset/);
    services.api.setHistory({
      symbol: 'AAPL',
      closes: {'2016-03-01': 50, '2027-01-07': 100},
    });
    await pressButton(/Apple Inc\./);

    await chooseDate('January 2, 2015');

    expect(listAlerts()).toEqual(['Data for this asset starts on Mar 1, 2016']);
  });

  test('is corrected on the Result when the history arrives after Calculate', async () => {
    const services = await launchApp({now: '2027-01-10T12:00'});
    await setNetwork(services, 'slow', '/prices');
    await openResult(services, {startDate: '2027-01-09'});
    await advanceTimers(SLOW_RESPONSE_DELAY_MS);

    await pressButton('Use Jan 7, 2027');

    expect(queryCurrentValue()).toHaveTextContent('$1,000.00');
  });
});

describe('a DCA range', () => {
  test('that ends before it starts is refused', async () => {
    await launchApp({isPro: true, initialUrl: buildLink(DCA_PARAMETERS)});

    await chooseDate('January 30, 2020', 'End date');

    expect(listAlerts()).toContain('The end date is before the start date');
    expect(getButton('Calculate')).toBeDisabled();
  });

  test('of over 2,000 purchases is refused', async () => {
    await launchApp({
      isPro: true,
      histories: [addCloses(APPLE, {'1980-12-12': 1})],
    });
    await selectOption('DCA');
    await chooseAsset('AAPL');
    await selectOption('Earliest');

    await selectOption('Weekly');

    expect(listAlerts()).toEqual([
      'That’s more than 2,000 purchases. Shorten the range or buy less often.',
    ]);
    expect(getButton('Calculate')).toBeDisabled();
  });

  test('can be reset to end today', async () => {
    await launchApp({isPro: true, initialUrl: buildLink(DCA_PARAMETERS)});

    await pressButton(/End date/);
    await pressButton('Keep buying until today');

    expect(getButton('End date Today')).toBeOnTheScreen();
  });

  test('does not apply after a switch to Lump Sum', async () => {
    await launchApp({isPro: true, initialUrl: buildLink(DCA_PARAMETERS)});

    await selectOption('Lump Sum');
    await pressButton('Calculate');

    expect(screen.getByText('$100 on Jan 31, 2020')).toBeOnTheScreen();
    expect(queryCurrentValue()).toHaveTextContent('$250.00');
  });
});

describe('after the picker’s prefetch', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await chooseAsset('AAPL');
    await selectOption('Earliest');
  });

  test('the headline figures need no response and no timer', async () => {
    await setNetwork(services, 'timeout');

    await fireEvent.press(getButton('Calculate'));

    expect(queryCurrentValue()).toHaveTextContent('$5,000.00');
  });

  test('the Result requests only the benchmark', async () => {
    const paths = await recordRequests(services, () =>
      pressButton('Calculate'),
    );

    expect(paths).toEqual(['/prices?symbol=SPY']);
  });
});
