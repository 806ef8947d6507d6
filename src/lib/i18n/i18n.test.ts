import { createI18n } from './i18n';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 1, '1 question'],
  ['en', 2, '2 questions'],
  ['hi', 2, '2 प्रश्न'],
])('without Intl.PluralRules, as on Hermes, %s counts %d as "%s"', (language, count, expected) => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(createI18n(language).t('common.questionCount', { count })).toBe(expected);
});
