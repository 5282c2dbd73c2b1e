import {createLocalizer} from '@i18n/localizer';

test.each([
  ['system', 'es-MX', 'es'],
  ['system', 'de-DE', 'en'],
  ['en', 'es-MX', 'en'],
  ['es', 'en-US', 'es'],
])(
  'the preference %s on a %s device selects %s',
  (preference, locale, expected) => {
    expect(createLocalizer(preference, locale).language).toBe(expected);
  },
);

test.each([
  ['zh-Hant-TW', 'TW'],
  ['es-419', '419'],
  ['en', 'US'],
])('the region of %s is %s', (locale, expected) => {
  expect(createLocalizer('system', locale).region).toBe(expected);
});

test.each([
  ['en-US', 'Mar 1, 2021'],
  ['en-GB', '1 Mar 2021'],
  ['es-ES', '1 mar 2021'],
  ['th-TH', 'Mar 1, 2021'],
])('2021-03-01 on a %s device is "%s"', (locale, expected) => {
  expect(createLocalizer('system', locale).formatDate('2021-03-01')).toBe(
    expected,
  );
});

test.each([
  ['en-US', 0],
  ['es-ES', 1],
])('the week in %s starts on weekday %d', (locale, expected) => {
  expect(createLocalizer('system', locale).firstWeekday).toBe(expected);
});
