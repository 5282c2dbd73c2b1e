/** Packages that publish ES modules or untranspiled React Native source. */
const UNTRANSPILED_PACKAGES = [
  '@fortawesome/react-native-fontawesome',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry/react-native',
  'd3-[^/]+',
  'internmap',
  'p-limit',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProject({
  displayName,
  directories,
  platform = 'ios',
  timeZone = 'UTC',
}) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/dev/jest/TimeZoneEnvironment.js',
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native'],
      timeZone,
    },
    testMatch: directories.map(path => `<rootDir>/${path}/**/*.test.{ts,tsx}`),
    modulePathIgnorePatterns: [
      '<rootDir>/(android|build|ios)/',
      '<rootDir>/server/target/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  // The first screen test of a run also compiles React Native.
  testTimeout: 60_000,
  projects: [
    createProject({displayName: 'ios', directories: ['__tests__']}),
    createProject({
      displayName: 'android',
      directories: ['__tests__/acceptance'],
      platform: 'android',
    }),
    ...['Pacific/Auckland', 'America/Los_Angeles', 'America/New_York'].map(
      timeZone =>
        createProject({
          displayName: timeZone,
          directories: ['__tests__/domain', '__tests__/timezone'],
          timeZone,
        }),
    ),
  ],
};
