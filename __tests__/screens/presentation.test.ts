import {screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from '@constants/theme';
import {createServices, launchApp, renderApp, restartApp} from '../support/app';
import {buildLink, openResult, openSharePreview} from '../support/flows';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../support/interactions';
import {
  getButton,
  getTab,
  listAlerts,
  queryButton,
  queryCurrentValue,
} from '../support/queries';

async function selectSetting(title, optionName) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
  await selectOption(optionName);
}

describe('the language', () => {
  test.each([
    ['es-MX', 'Continuar'],
    ['fr-FR', 'Continue'],
  ])(
    'on a %s device labels the first button "%s"',
    async (locale, expected) => {
      await renderApp(createServices({locale}));

      expect(getButton(expected)).toBeOnTheScreen();
    },
  );

  test('chosen in Settings applies at once', async () => {
    await launchApp();

    await selectSetting('Language', 'Español');

    expect(getTab('Ajustes')).toBeSelected();
  });

  test('chosen in Settings survives a restart', async () => {
    const services = await launchApp();
    await selectSetting('Language', 'Español');

    await restartApp(services);

    expect(getTab('Calcular')).toBeSelected();
  });

  test('applies to a field error that is already shown', async () => {
    await launchApp();
    await enterText('Amount', '0');

    await selectSetting('Language', 'Español');

    await openTab('Calcular');
    expect(listAlerts()).toEqual(['Escribe un importe entre $1 y $10,000,000']);
  });

  test('does not change the region’s number format', async () => {
    await launchApp({initialUrl: buildLink()});
    await selectSetting('Language', 'Español');

    await openTab('Calcular');
    await pressButton('Calcular');

    expect(screen.getByLabelText('Invertido: $1,000.00')).toBeOnTheScreen();
  });
});

describe('the region', () => {
  test.each([
    ['en-US', '$500,000.00', '$100,000 on Jan 2, 2015'],
    ['en-GB', 'US$500,000.00', 'US$100,000 on 2 Jan 2015'],
    ['en-IN', '$5,00,000.00', '$1,00,000 on 2 Jan 2015'],
    ['de-DE', '500.000,00 $', '100.000 $ on 2 Jan 2015'],
  ])('%s formats a result as "%s" for "%s"', async (locale, value, summary) => {
    await openResult(await launchApp({locale}), {amount: 100_000});

    expect(queryCurrentValue()).toHaveTextContent(value);
    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('does not change the amount in a shared link', async () => {
    const services = await launchApp({locale: 'de-DE'});
    await openResult(services, {amount: 1250.5});
    await openSharePreview();

    await pressButton('Link only');

    expect(services.shareSheet.shares[0].message).toContain('&amount=1250.5&');
  });

  test('with its own digits can save the hours per workday unedited', async () => {
    await launchApp({locale: 'ar-EG'});
    await openTab('Settings');
    await pressButton(/Hours per workday/);

    await pressButton('Save');

    expect(queryButton('Save')).toBeNull();
  });
});

describe('on a device in dark mode', () => {
  const getTitle = name => screen.getByRole('heading', {name});

  beforeEach(() => {
    useColorScheme.mockReturnValue('dark');
  });

  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  test('the default appearance is light', async () => {
    await launchApp();

    expect(getTitle('Calculate')).toHaveStyle({color: lightTheme.colors.text});
  });

  test.each(['Dark', 'System'])(
    'the appearance "%s" is dark',
    async optionName => {
      await launchApp();

      await selectSetting('Appearance', optionName);

      expect(getTitle('Settings')).toHaveStyle({color: darkTheme.colors.text});
    },
  );
});

test('the share card keeps the light theme in the dark appearance', async () => {
  const services = await launchApp();
  await selectSetting('Appearance', 'Dark');
  await openResult(services);

  await openSharePreview();

  expect(screen.getByText('Hide amount')).toHaveStyle({
    color: darkTheme.colors.text,
  });
  expect(screen.getByText('$5,000.00')).toHaveStyle({
    color: lightTheme.colors.text,
  });
});
