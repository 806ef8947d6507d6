import { screen } from 'expo-router/testing-library';
import {
  addLiveExam,
  advanceTo,
  countRequests,
  enterLate,
  getExamDayTimeMs,
  launchAt,
  register,
} from '@/dev/testing/live-steps';
import { press } from '@/dev/testing/test-app';

const REGISTER_ROUTE = 'POST /live/:id/register';

test('registering asks before it uses a free live exam', async () => {
  const { app } = await launchAt('12:00:00', '/live', { profile: { freeLiveUsed: 1 } });
  await press('Register for SSC CGL Live 1');
  expect(screen.getByText(/one of the 2 free live exams you have left/)).toBeOnTheScreen();
  await press('Cancel');
  expect(countRequests(app, REGISTER_ROUTE)).toBe(0);
});

test('a registration updates the card and the quota on Home', async () => {
  await launchAt('12:00:00', '/live');
  await register();
  expect(screen.getByText('1 registered')).toBeOnTheScreen();
  await press('Home', 'tab');
  expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
  expect(screen.getByText('Registered')).toBeOnTheScreen();
});

test('a subscriber registers without a confirmation', async () => {
  const entitlement = { active: true, plan: 'yearly', expiresAt: null };
  await launchAt('12:00:00', '/live', { profile: { entitlement } });
  await press('Register for SSC CGL Live 1');
  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

test('with no free live exam left, Register opens the Paywall', async () => {
  const { app } = await launchAt('12:00:00', '/live', { profile: { freeLiveUsed: 3 } });
  await press('Register for SSC CGL Live 1');
  expect(screen).toHavePathname('/paywall');
  expect(countRequests(app, REGISTER_ROUTE)).toBe(0);
});

test('a purchase on the Paywall completes the registration', async () => {
  await launchAt('12:00:00', '/live', { profile: { freeLiveUsed: 3 } });
  await press('Register for SSC CGL Live 1');
  await press('Pay ₹99');
  await press('Back to your test');
  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

test('a quota that another device spent opens the Paywall', async () => {
  const { app } = await launchAt('12:00:00', '/live');
  [...app.api.state.profiles.values()][0].freeLiveUsed = 3;
  await register();
  expect(screen).toHavePathname('/paywall');
});

test('a failed registration is reported', async () => {
  const { app } = await launchAt('12:00:00', '/live');
  app.api.failure = 'unreachable';
  await register();
  expect(screen.getByText(/^Kasauti could not be reached/)).toBeOnTheScreen();
});

test('the countdown follows the server when the device clock is a day fast', async () => {
  const { app } = await launchAt('18:00:00', '/live');
  app.device.wallClockOffsetMs = 86_400_000;
  await app.restart('/live');
  expect(screen.getByLabelText('Starts in 1:00:00')).toBeOnTheScreen();
});

test('a countdown of more than a day shows days and hours', async () => {
  const startTimeMs = getExamDayTimeMs('19:00:00') + 86_400_000;
  await launchAt('05:30:00', '/live', { exam: { startTimeMs } });
  expect(screen.getByLabelText('Starts in 1 day 13 hr')).toBeOnTheScreen();
});

test.each([
  ['18:59:59', 'Upcoming', 'Register'],
  ['19:00:01', 'Running now', 'Join now'],
  ['19:49:59', 'Running now', 'Join now'],
  ['19:50:01', 'Running now', 'Entry closed'],
  ['19:59:59', 'Running now', 'Entry closed'],
  ['20:00:01', 'Past exams', 'Not taken'],
])('at %s, without a refetch, the exam is under "%s" with "%s"', async (time, heading, text) => {
  const { app } = await launchAt('18:00:00', '/live');
  app.api.failure = 'unreachable';
  await advanceTo(time);
  expect(screen.getByText(heading)).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a past exam shows "Rank pending", and the rank once it is published', async () => {
  const { app } = await launchAt('19:40:00', '/live/1');
  await enterLate();
  await app.restart('/live', 30 * 60_000);
  await advanceTo('20:29:59');
  expect(screen.getByText('Rank pending')).toBeOnTheScreen();
  await advanceTo('20:30:01');
  expect(screen.getByText('412')).toBeOnTheScreen();
  expect(screen.getByText('Today · 2,380 aspirants')).toBeOnTheScreen();
});

test('Home shows the earliest exam that still admits the user', async () => {
  await launchAt('19:49:00', '/', {
    prepare: (app) => {
      addLiveExam(app, { id: '2', startTimeMs: getExamDayTimeMs('21:00:00') });
      addLiveExam(app, { id: '3', startTimeMs: getExamDayTimeMs('22:00:00') });
    },
  });
  await advanceTo('19:49:59');
  expect(screen.getByText(/^SSC CGL Live/)).toHaveTextContent('SSC CGL Live 1');
  await advanceTo('19:50:01');
  expect(screen.getByText(/^SSC CGL Live/)).toHaveTextContent('SSC CGL Live 2');
});
