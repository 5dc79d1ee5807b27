import { en } from './en';
import { getI18n } from './i18n';
import { ko } from './ko';

function listStrings(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key, text: value }]
      : listStrings(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(translations) {
  return Object.fromEntries(
    listStrings(translations).map(({ key, text }) => [key, text.match(/{{\w+/g)?.sort()]),
  );
}

test('Korean has exactly the keys that English has', () => {
  const listKeys = (translations) =>
    listStrings(translations)
      .map(({ key }) => key)
      .sort();

  expect(listKeys(ko)).toEqual(listKeys(en));
});

test('each Korean string has the placeholders of its English string', () => {
  expect(mapPlaceholders(ko)).toEqual(mapPlaceholders(en));
});

test('only language-neutral Korean strings have no Hangul', () => {
  const textsWithoutHangul = listStrings(ko)
    .map(({ text }) => text)
    .filter((text) => !/[가-힣]/.test(text));

  expect(textsWithoutHangul).toEqual(['{{number}}/{{total}}', 'English']);
});

test.each([
  ['en', 1, '1 conversation'],
  ['en', 2500, '2,500 conversations'],
  ['ko', 1, '대화 1개'],
  ['ko', 2500, '대화 2,500개'],
])('%s formats the count %d as "%s"', (language, count, expectedText) => {
  expect(getI18n(language).t('common.conversationCount', { count })).toBe(expectedText);
});

test('an interpolated title stays literal text', () => {
  const title = `Tom's <b> & $t(tabs.Today) {{count}}`;

  expect(getI18n('en').t('downloads.removeItem', { title })).toBe(
    `Remove Tom's <b> & $t(tabs.Today) {{count}}`,
  );
});
