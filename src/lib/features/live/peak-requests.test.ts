import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { advanceTo, launchAt } from '@/dev/testing/live-steps';
import { chooseOption } from '@/dev/testing/player-steps';
import { press } from '@/dev/testing/test-app';

// Every participant sends these requests at once. The server's live benchmark sends the same ones.

async function waitInLobbyOverHome() {
  const { app } = await launchAt('18:55:00', '/', { isRegistered: true });
  act(() => router.push('/live/1'));
  await advanceTo('18:59:59');
  return app;
}

async function listRoutesUntil(app, time) {
  const initialCount = app.api.requests.length;
  await advanceTo(time);
  return app.api.requests.slice(initialCount).map(({ route }) => route);
}

test('entry requests only the attempt and its paper', async () => {
  const app = await waitInLobbyOverHome();
  expect((await listRoutesUntil(app, '19:00:08')).sort()).toEqual([
    'GET /attempts/:id',
    'GET /attempts/:id/paper',
    'POST /attempts',
  ]);
});

test('the deadline sends the last answers, and requests only the attempt and its result', async () => {
  const app = await waitInLobbyOverHome();
  await advanceTo('19:00:01');
  await advanceTo('19:59:59');
  await chooseOption('B');
  expect(await listRoutesUntil(app, '20:00:08')).toEqual([
    'PUT /attempts/:id/answers',
    'GET /attempts/:id',
    'GET /results/:id',
  ]);
});

test('the publication of scores requests only the result', async () => {
  const app = await waitInLobbyOverHome();
  await advanceTo('19:00:01');
  await advanceTo('20:01:59');
  expect(await listRoutesUntil(app, '20:02:08')).toEqual(['GET /results/:id']);
});

test('Home is refreshed when the user returns to it', async () => {
  await waitInLobbyOverHome();
  await advanceTo('19:00:01');
  await advanceTo('20:00:08');
  await press('Go to Home');
  expect(await screen.findByText('Your rank comes at 8:30 pm')).toBeOnTheScreen();
});
