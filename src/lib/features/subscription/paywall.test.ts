import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { FakeApiError } from '@/dev/fake-api/fake-api-types';
import { ACTIVATION_CODE } from '@/dev/fake-api/routes/account-routes';
import { advanceTime, launchApp, press, TestApp, typeText } from '@/dev/testing/test-app';

const SUCCESS_TITLE = 'Your subscription is active';
const UNCONFIRMED_MESSAGE = /saved on this phone but not confirmed/;

async function listStoredReceiptKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/receipt/'));
}

function countValidations(app) {
  return app.api.requests.filter(({ route }) => route === 'POST /entitlements/validate').length;
}

async function launchWithFailedValidation() {
  const app = await launchApp('/paywall');
  await screen.findByText('30 days');
  app.api.failure = new FakeApiError(503, 'service_unavailable');
  await press('Pay ₹99');
  await screen.findByText(UNCONFIRMED_MESSAGE);
  app.api.failure = null;
  return app;
}

async function launchWithActivationCodes() {
  const app = new TestApp();
  app.device.billing.outcome = 'activationCode';
  await app.start();
  await app.signIn();
  await app.render('/paywall');
  return app;
}

async function enterCode(code) {
  await typeText('Activation code', code);
  await press('Activate');
}

test('a locked mock opens the Paywall, and a purchase returns to it unlocked', async () => {
  const app = await launchApp('/mock/ssc-cgl-mock-1', { freeMocksUsed: 5 });

  await press('Start');
  await press(/365 days/, 'radio');
  await press('Pay ₹499');
  await press('Back to your test');

  expect(screen).toHavePathname('/mock/ssc-cgl-mock-1');
  expect(screen.queryByText('You have used all your free mocks.')).toBeNull();
  expect(app.device.billing.receipts).toEqual([expect.stringMatching(/^fake:yearly:/)]);
});

test('a purchase removes the lock badges at once', async () => {
  await launchApp('/mocks', { freeMocksUsed: 5 });
  expect(await screen.findByText('Locked')).toBeOnTheScreen();

  await press('See plans');
  await press('Pay ₹99');
  await press('Back to your test');

  expect(screen.getByText('24 questions · 60 min')).toBeOnTheScreen();
  expect(screen.queryByText('Locked')).toBeNull();
});

test('a pending payment is shown and cannot be started twice', async () => {
  const app = await launchApp('/paywall');
  app.device.billing.delayMs = 5000;

  await press('Pay ₹99');
  expect(screen.getByText('Waiting for your payment…')).toBeOnTheScreen();
  await press('Pay ₹99');
  await advanceTime(5000);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  expect(app.device.billing.receipts).toHaveLength(1);
});

test.each([
  ['cancel', 'Cancelled. Your plan has not changed.'],
  ['fail', 'The payment did not go through.'],
] as const)('the outcome "%s" is explained and validates nothing', async (outcome, message) => {
  const app = await launchApp('/paywall');
  app.device.billing.outcome = outcome;

  await press('Pay ₹99');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(countValidations(app)).toBe(0);
});

test('a retry after a failed validation sends the same receipt and charges once', async () => {
  const app = await launchWithFailedValidation();

  await press('Try again');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  expect(app.device.billing.receipts).toHaveLength(1);
  expect(await listStoredReceiptKeys()).toEqual([]);
});

test('a receipt survives process termination and is validated at the next launch', async () => {
  const app = await launchWithFailedValidation();

  await app.restart('/');

  expect(await screen.findByText(/includes unlimited mocks/)).toBeOnTheScreen();
});

test('a receipt is validated on reconnection without user input', async () => {
  const app = await launchApp('/paywall');
  await screen.findByText('30 days');
  act(() => app.device.setOnline(false));
  await press('Pay ₹99');
  await screen.findByText(UNCONFIRMED_MESSAGE);

  act(() => app.device.setOnline(true));

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('another account on the phone never sends a stored receipt', async () => {
  const app = await launchWithFailedValidation();

  await app.signIn({ email: 'other@kasauti.test' });
  await advanceTime();

  expect(countValidations(app)).toBe(0);
  expect(await listStoredReceiptKeys()).toHaveLength(1);
});

test('restore validates a purchase that only the store has', async () => {
  const app = await launchApp('/paywall');
  app.device.billing.receipts.push('fake:monthly:earlier');

  await press('Restore purchase');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('restore says so when the account has no purchase', async () => {
  await launchApp('/paywall');

  await press('Restore purchase');

  expect(await screen.findByText(/has no active purchase/)).toBeOnTheScreen();
});

describe('with activation codes', () => {
  test('the Paywall says how to get a code, and a code activates the subscription', async () => {
    await launchWithActivationCodes();
    expect(await screen.findByText('Ask at your coaching centre.')).toBeOnTheScreen();

    await press('Enter activation code');
    await enterCode(ACTIVATION_CODE);

    expect(await screen.findByText(/until 31 Mar 2099/)).toBeOnTheScreen();
  });

  test('a refused code is not stored, and is offered again for correction', async () => {
    await launchWithActivationCodes();
    await press('Enter activation code');
    await enterCode('7K3M-9QXA');
    await screen.findByText(/is not valid/);

    await press('Try again');

    expect(await screen.findByDisplayValue('7K3M-9QXA')).toBeOnTheScreen();
    expect(await listStoredReceiptKeys()).toEqual([]);
  });

  test('a blank code is not sent', async () => {
    const app = await launchWithActivationCodes();
    await press('Enter activation code');

    await enterCode('  ');

    expect(await screen.findByText('Type or paste your code.')).toBeOnTheScreen();
    expect(countValidations(app)).toBe(0);
  });
});
