import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/i18n';
import { QueryState } from './query-state';

test('an error stays visible, with a busy button, while its query is repeated', () => {
  const query = { error: { code: 'internal_error' }, isFetching: true, refetch: jest.fn() };

  render(
    <I18nextProvider i18n={createI18n('en')}>
      <QueryState query={query}>{() => null}</QueryState>
    </I18nextProvider>,
  );

  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});
