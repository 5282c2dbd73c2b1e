import en from '@i18n/locales/en.json';
import es from '@i18n/locales/es.json';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : listMessages(value, `${prefix}${name}.`),
  );
}

function listKeys(locale) {
  return listMessages(locale)
    .map(({key}) => key)
    .sort();
}

function findMatchesByKey(locale, pattern) {
  return Object.fromEntries(
    listMessages(locale).map(({key, text}) => [
      key,
      text.match(pattern)?.sort(),
    ]),
  );
}

test('Spanish has the same keys as English', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test.each([
  ['placeholders', /{{.*?}}/g],
  ['tags', /<.*?>/g],
])(
  'each Spanish message has the same %s as its English one',
  (_name, pattern) => {
    expect(findMatchesByKey(es, pattern)).toEqual(
      findMatchesByKey(en, pattern),
    );
  },
);

test('no message is empty', () => {
  expect(listMessages({en, es}).filter(({text}) => text.trim() === '')).toEqual(
    [],
  );
});
