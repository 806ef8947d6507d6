import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { launchMock } from '@/dev/testing/player-steps';
import { launchApp, press, typeText } from '@/dev/testing/test-app';

const WELCOME_TEXT = 'Sit the exam before the exam.';

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('user/'));
}

async function confirmSignOut() {
  await press(/Sign out/);
  await screen.findByText('Sign out of Kasauti?');
  await press('Sign out');
}

test('a saved name appears in Settings', async () => {
  await launchApp('/');
  await press('Settings');

  await press(/Add your name/);
  await typeText('Name', 'अभ्यर्थी');
  await press('Save');

  expect(await screen.findByText('अभ्यर्थी')).toBeOnTheScreen();
});

test('a name that could not be saved stays in its field', async () => {
  const app = await launchApp('/settings');
  await press(/Add your name/);
  await typeText('Name', 'Aspirant');
  app.api.failure = 'unreachable';

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
  expect(screen.getByDisplayValue('Aspirant')).toBeOnTheScreen();
});

test('the language changes the profile and the UI', async () => {
  const app = await launchApp('/settings');

  await press(/Language/);
  await press('हिंदी', 'radio');

  expect(await screen.findByText('सेटिंग्स')).toBeOnTheScreen();
  expect([...app.api.state.profiles.values()][0].language).toBe('hi');
});

test('the language row shows that a slow change is being saved', async () => {
  const app = await launchApp('/settings');
  await press(/Language/);
  app.api.latencyMs = 5000;

  await press('हिंदी', 'radio');

  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

test('the colour scheme survives a restart', async () => {
  const app = await launchApp('/settings');
  await press(/Theme/);
  await press('Dark', 'radio');

  await app.restart('/settings');

  expect(await screen.findByText('Dark')).toBeOnTheScreen();
});

test('the last target exam cannot be removed', async () => {
  await launchApp('/settings/exams');

  await press(/SSC CGL/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Choose at least one exam' })).toBeDisabled();
});

test('a search finds a scoped package and opens its licence', async () => {
  await launchApp('/settings/licenses');

  await typeText('Search libraries', 'ReduxJS');
  await press(/@reduxjs\/toolkit/);

  expect(await screen.findByText(/Copyright \(c\) 2018 Mark Erikson/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    const app = await launchApp('/settings');

    await confirmSignOut();

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
    expect(app.api.state.userIdsByToken.size).toBe(0);
  });

  test('works without a connection', async () => {
    const app = await launchApp('/settings');
    app.api.failure = 'unreachable';

    await confirmSignOut();

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  test('warns of unsynced answers', async () => {
    const app = await launchMock();
    app.api.failure = 'unreachable';
    await press(/Option 1/, 'radio');
    act(() => router.push('/settings'));

    await press(/Sign out/);

    expect(await screen.findByText(/^1 answer has not been sent yet/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('needs the word DELETE', async () => {
    await launchApp('/settings/delete-account');

    await typeText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('names the paid time that is lost', async () => {
    await launchApp('/settings/delete-account', {
      entitlement: { active: true, plan: 'yearly', expiresAt: '2099-03-31T04:30:00.000Z' },
    });

    expect(await screen.findByText(/paid until 31 Mar 2099/)).toBeOnTheScreen();
  });

  test("erases the account and the user's data on the phone", async () => {
    const app = await launchMock();
    await press(/Option 1/, 'radio');
    act(() => router.push('/settings/delete-account'));
    expect(await listUserKeys()).not.toEqual([]);

    await typeText('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
    expect(app.api.state.profiles.size).toBe(0);
    expect(await listUserKeys()).toEqual([]);
  });

  test('keeps the session and shows the error when the request fails', async () => {
    const app = await launchApp('/settings/delete-account');
    await typeText('Type DELETE to confirm', 'DELETE');
    app.api.failure = 'unreachable';

    await press('Delete my account');

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings/delete-account');
  });
});
