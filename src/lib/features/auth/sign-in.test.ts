import { screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { advanceTime, launchApp, press, TEST_EMAIL, typeText } from '@/dev/testing/test-app';

async function requestCode(email = TEST_EMAIL) {
  await typeText('Email', email);
  await press('Send code');
}

test('a first sign-in leads through Onboarding to Home in the chosen language', async () => {
  const app = await launchApp('/', null);
  await press('Sign in with email');
  await requestCode(' Aspirant@Kasauti.test ');
  await typeText('6-digit code', app.api.state.codesByEmail.get(TEST_EMAIL));
  await press('Sign in');
  await press(/SSC CGL/, 'checkbox');
  await press('हिंदी', 'radio');
  await press('आगे बढ़ें');

  expect(await screen.findByText('अपना पहला मॉक दें')).toBeOnTheScreen();
  expect([...app.api.state.profiles.values()]).toMatchObject([
    { language: 'hi', targetExamIds: ['ssc-cgl'] },
  ]);
});

test('a malformed email is refused without a request', async () => {
  const app = await launchApp('/sign-in', null);
  await requestCode('aspirant@');
  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(app.api.requests).toEqual([]);
});

test('a wrong code shows its error', async () => {
  await launchApp('/sign-in', null);
  await requestCode();
  await typeText('6-digit code', '000000');
  await press('Sign in');
  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a rate limit shows the wait time', async () => {
  const app = await launchApp('/sign-in', null);
  app.api.failure = new FakeApiError(429, 'rate_limited', 720);
  await requestCode();
  expect(screen.getByText('Too many tries. Try again in 12 min.')).toBeOnTheScreen();
});

test('an unreachable API offers a retry', async () => {
  const app = await launchApp('/sign-in', null);
  app.api.failure = 'unreachable';
  await requestCode();
  app.api.failure = null;
  await press('Try again');
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  await launchApp('/sign-in', null);
  await requestCode();
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  await advanceTime(30_500);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test.each(['/sign-in', '/sources'])('Back from a link to %s opens Welcome', async (url) => {
  await launchApp(url, null);
  await press('Back');
  expect(screen).toHavePathname('/welcome');
});
