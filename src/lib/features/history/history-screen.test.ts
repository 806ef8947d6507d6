import { fireEvent, screen } from 'expo-router/testing-library';
import { countRequests } from '@/dev/testing/live-steps';
import { getServerAttempt, launchMock, submitTest } from '@/dev/testing/player-steps';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';

/** Opens the history of 21 results. The oldest, a mock, is alone on the second page. */
async function openHistory() {
  const app = await launchMock();
  await submitTest();
  await press('Back');
  const mock = getServerAttempt(app);
  for (let index = 0; index < 20; index++) {
    const id = `retry-${index}`;
    app.api.state.attempts.set(id, { ...mock, id, kind: 'retry' });
  }
  await press('See all');
  return app;
}

test('the next page adds the older results', async () => {
  await openHistory();
  expect(await screen.findAllByText('Retry: SSC CGL Mock 1')).toHaveLength(20);
  expect(screen.queryByText('SSC CGL Mock 1')).toBeNull();

  await press('Load more');
  expect(screen.getByText('SSC CGL Mock 1')).toBeOnTheScreen();
});

test('a page that failed to load can be requested again', async () => {
  const app = await openHistory();
  app.api.failure = 'unreachable';
  await press('Load more');
  expect(screen.getByText('No connection. Showing what was saved.')).toBeOnTheScreen();

  app.api.failure = null;
  await press('Load more');
  expect(screen.getByText('SSC CGL Mock 1')).toBeOnTheScreen();
});

test('a refresh requests only the first page', async () => {
  const app = await openHistory();
  await press('Load more');
  const initialCount = countRequests(app, 'GET /results');

  fireEvent(screen.getByTestId('paged-list'), 'refresh');
  await advanceTime();

  expect(countRequests(app, 'GET /results')).toBe(initialCount + 1);
});

test('an empty history leads to the mocks', async () => {
  await launchApp('/history');
  await press('Take your first mock');
  expect(screen).toHavePathname('/mocks');
});
