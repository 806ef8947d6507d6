import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { advanceTime, launchApp, press, TestApp } from '@/dev/testing/test-app';
import { preferencesChanged } from '../profile/preferences-slice';

async function openScreen(url: string) {
  act(() => router.push(url));
  await advanceTime();
}

test('Back leaves a screen that throws on every render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = new TestApp();
  app.services.fetch = (request) =>
    request.url.includes('/reports')
      ? Promise.resolve(Response.json({ items: [null] }))
      : app.api.fetch(request);
  await app.start();
  await app.signIn();
  await app.render();
  await openScreen('/reports');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Back');

  expect(screen.getByText('Free mocks')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the not-found screen returns to the open Home and does not stack a second one', async () => {
  await launchApp();
  await openScreen('/unknown');

  await press('Go to Home');

  expect(screen.getByText('Free mocks')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test.each([
  ['signed in', {}, 'Free mocks'],
  ['before Onboarding', { targetExamIds: [] }, 'Set up your preparation'],
  ['signed out', null, 'Sit the exam before the exam.'],
])('%s, an unknown link at launch leads to the first screen', async (_state, profile, text) => {
  await launchApp('/unknown', profile);

  await press('Go to Home');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a link to something that was removed offers a way back and no retry', async () => {
  await launchApp('/live/unknown');
  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();

  await press('Go back');

  expect(screen.getByText('Free mocks')).toBeOnTheScreen();
});

test('the chosen colour scheme also applies to what the system draws', async () => {
  const app = await launchApp();

  act(() => void app.runtime.store.dispatch(preferencesChanged({ colorScheme: 'dark' })));

  expect(app.device.nativeColorScheme).toBe('dark');
});
