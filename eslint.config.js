const reactNativeConfig = require('@react-native/eslint-config/flat');

const COMMON_LAYERS = ['constants', 'utils', 'i18n', 'domain'];
const DATA_LAYERS = ['api', 'db', 'interfaces', ...COMMON_LAYERS];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'context', ...DATA_LAYERS],
  screens: ['components', 'hooks', 'context', ...DATA_LAYERS],
  components: ['context', 'interfaces', ...COMMON_LAYERS],
  hooks: ['context', ...DATA_LAYERS],
  context: DATA_LAYERS,
  api: ['interfaces', ...COMMON_LAYERS],
  db: ['interfaces', ...COMMON_LAYERS],
  native: ['interfaces', ...COMMON_LAYERS],
  interfaces: COMMON_LAYERS,
  constants: COMMON_LAYERS,
  utils: COMMON_LAYERS,
  i18n: COMMON_LAYERS,
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const EXTRA_RESTRICTIONS = {
  components: [
    {
      regex: '^(@|(\\.\\./)+)context/(?!(Theme|Localizer|Gradient)Context$)',
      message:
        'Components read only the theme, localizer and gradient contexts.',
    },
  ],
  domain: [
    {
      regex: '^(@?react|i18next|zustand|@tanstack/)',
      message: 'domain/ is pure TypeScript, without React or translations.',
    },
  ],
};

const DEV_RESTRICTION = {
  regex: '^(\\.\\.?/)+dev(/|$)',
  message: 'Only dev/, bench/ and tests import dev/.',
};

/** Matches both the layer's alias and a relative path to it. */
function restrictLayer(layer, message) {
  return {regex: `^(@|(\\.\\./)+|\\./src/)${layer}(/|$)`, message};
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_RESTRICTION, ...patterns]},
      ],
    },
  };
}

function createLayerConfig(layer) {
  const patterns = LAYERS.filter(
    other => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  ).map(other => restrictLayer(other, `${layer}/ must not import ${other}/.`));
  return restrictImports(
    [`src/${layer}/**`],
    [...patterns, ...(EXTRA_RESTRICTIONS[layer] ?? [])],
  );
}

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const MISSING_ON_IOS = "Hermes's Intl.NumberFormat lacks it on iOS.";

/** Node and Chromium have these APIs, so no test would fail on them. */
const hermesConfig = {
  files: ['index.js', 'App.tsx', 'src/**', 'dev/{fakes,phone}/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      {
        checkGlobalObject: true,
        globals: [
          'crypto',
          'document',
          'localStorage',
          'structuredClone',
          'Temporal',
          'window',
        ].map(name => ({name, message: MISSING_IN_HERMES})),
      },
    ],
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: MISSING_IN_HERMES},
      {object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES},
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        message: MISSING_IN_HERMES,
      },
      {property: 'formatToParts', message: MISSING_ON_IOS},
    ],
    'no-restricted-syntax': [
      'error',
      {selector: 'Property[key.name="signDisplay"]', message: MISSING_ON_IOS},
      {
        selector: 'Property[key.name="notation"] Literal[value="compact"]',
        message: MISSING_ON_IOS,
      },
    ],
  },
};

module.exports = [
  {
    ignores: [
      '{android,build,coverage,ios,server,test-results,vendor}/',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(['*.js', 'scripts/**'], []),
  restrictImports(
    ['App.tsx'],
    [restrictLayer('native', 'Only entry points import native/.')],
  ),
  ...LAYERS.map(createLayerConfig),
  hermesConfig,
  {files: ['jest.setup.js'], languageOptions: {globals: {jest: 'readonly'}}},
];
