import {screen} from '@testing-library/react-native';
import {FakeGradientView} from '../../dev/fakes/FakeGradientView';
import {createServices, launchApp, renderApp, restartApp} from '../support/app';
import {saveScenario} from '../support/flows';
import {openTab, pressButton} from '../support/interactions';
import {getTab, listAlerts, queryButton} from '../support/queries';

describe('when storage cannot be read', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await saveScenario(services);
    services.userStore.setFailures({reads: true});
    await restartApp(services);
  });

  test('the app shows an error instead of onboarding', () => {
    expect(listAlerts()).toEqual([
      'Couldn’t open your data',
      'Your phone’s storage didn’t respond. Nothing was deleted.',
    ]);
    expect(queryButton('Continue')).toBeNull();
  });

  test('the error is reported once', () => {
    expect(services.crashReporter.errors).toHaveLength(1);
  });

  test('Retry starts the app with its data once storage responds', async () => {
    services.userStore.setFailures({});

    await pressButton('Retry');

    await openTab('Saved');
    expect(screen.getByText('Apple since 2015')).toBeOnTheScreen();
  });
});

describe('when a component throws', () => {
  const renderError = new Error('GradientView failed to render');
  const GradientView = jest.fn();
  let services;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    GradientView.mockImplementation(() => {
      throw renderError;
    });
    services = {...createServices(), GradientView};
    await renderApp(services);
    await pressButton('Continue');
    consoleError.mockRestore();
  });

  test('the error boundary shows its screen', () => {
    expect(listAlerts()).toEqual([
      'Something went wrong',
      'Hindworth hit an unexpected problem. Your saved scenarios are safe.',
    ]);
  });

  test('the error is reported once', () => {
    expect(services.crashReporter.errors).toEqual([renderError]);
  });

  test('Restart returns to Calculate', async () => {
    GradientView.mockImplementation(FakeGradientView);

    await pressButton('Restart');

    expect(getTab('Calculate')).toBeSelected();
  });
});
