import {createNativeServices} from '@native/createNativeServices';
import {readDeviceLocale} from '@native/deviceLocale';
import NativeStoreBilling from '@native/specs/NativeStoreBilling';

jest.mock('@native/specs/NativeStoreBilling', () => ({getPrice: jest.fn()}));
jest.mock('@native/deviceLocale', () => ({readDeviceLocale: jest.fn()}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({databaseName}),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '34',
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const services = createNativeServices({
  apiBaseUrl: 'https://api.invalid',
  linkBaseUrl: 'https://links.invalid',
  proProductId: 'pro',
  sentryDsn: '',
});

test('exposes the configured base URLs', () => {
  expect(services).toMatchObject({
    apiBaseUrl: 'https://api.invalid',
    linkBaseUrl: 'https://links.invalid',
  });
});

test('user data and the cache are separate databases', () => {
  expect(services).toMatchObject({
    userStore: {databaseName: 'user'},
    cacheStore: {databaseName: 'cache'},
  });
});

test('billing asks the native module for the configured product', async () => {
  await services.billing.getPrice();

  expect(NativeStoreBilling.getPrice).toHaveBeenCalledWith('pro');
});

test('appInfo describes the installed build and the device locale', () => {
  readDeviceLocale.mockReturnValue('es-MX');

  expect(services.appInfo).toEqual({
    version: '1.2.0',
    buildNumber: '34',
    locale: 'es-MX',
  });
});

test('appInfo follows a change of the device locale', () => {
  readDeviceLocale.mockReturnValue('es-MX');
  const initialLocale = services.appInfo.locale;

  readDeviceLocale.mockReturnValue('en-DE');

  expect([initialLocale, services.appInfo.locale]).toEqual(['es-MX', 'en-DE']);
});

test('idGenerator creates version 4 UUIDs', () => {
  expect(services.idGenerator.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
  );
});
