import {Platform, Settings} from 'react-native';
import {readDeviceLocale} from '@native/deviceLocale';

jest.mock('react-native', () => ({
  Platform: {OS: 'ios'},
  Settings: {get: jest.fn()},
}));

function setIntlLocale(locale) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({locale});
}

test.each([
  ['es-MX', 'es-MX'],
  ['es-419', 'es-419'],
  ['es', 'es'],
  ['zh-Hans-CN', 'zh-Hans-CN'],
  ['en-US-u-fw-mon-mu-celsius', 'en-US'],
  ['und', 'en-US'],
])('on Android, the Intl locale %s becomes %s', (intlLocale, expected) => {
  Platform.OS = 'android';
  setIntlLocale(intlLocale);

  expect(readDeviceLocale()).toBe(expected);
});

test.each([
  ['en_US', 'en-US'],
  ['en_US@rg=dezzzz', 'en-DE'],
  ['en_US@calendar=japanese;rg=jpzzzz', 'en-JP'],
  [undefined, 'en-US'],
])(
  'on iOS, US English with the system locale %s becomes %s',
  (appleLocale, expected) => {
    Platform.OS = 'ios';
    setIntlLocale('en-US');
    Settings.get.mockReturnValue(appleLocale);

    expect(readDeviceLocale()).toBe(expected);
  },
);
