import en from '@/locales/en.json';
import hi from '@/locales/hi.json';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

test('both locales have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(hi)).toEqual(getPlaceholdersByKey(en));
});

test('no message is empty', () => {
  const messages = [...flattenMessages(en), ...flattenMessages(hi)];
  expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no Hindi sentence is left in English', () => {
  const untranslatedMessages = flattenMessages(hi).filter(
    ([, text]) => /[a-z]+ [a-z]+/i.test(text) && !/\p{Script=Devanagari}/u.test(text),
  );
  expect(untranslatedMessages).toEqual([]);
});
