import {findReleaseConfigErrors} from '../../scripts/releaseConfig';

const validConfig = {
  apiBaseUrl: 'https://api.example.com',
  linkHost: 'example.com',
  proProductId: 'app.hindworth.pro',
  sentryDsn: '',
};

test.each(['', 'https://0a1b2c@sentry.example.com/42'])(
  'accepts the DSN "%s"',
  sentryDsn => {
    expect(findReleaseConfigErrors({...validConfig, sentryDsn})).toEqual([]);
  },
);

test.each([
  ['apiBaseUrl', ''],
  ['apiBaseUrl', 'http://api.example.com'],
  ['apiBaseUrl', 'https://api.example.com/'],
  ['linkHost', ''],
  ['linkHost', 'https://example.com'],
  ['proProductId', 'Pro Unlock'],
  ['sentryDsn', 'https://sentry.example.com'],
])('rejects the %s "%s" by name', (key, value) => {
  expect(findReleaseConfigErrors({...validConfig, [key]: value})).toEqual([
    expect.stringMatching(`^${key} must`),
  ]);
});
