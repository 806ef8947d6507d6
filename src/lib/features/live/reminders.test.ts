import { act, screen } from 'expo-router/testing-library';
import { addLiveExam, getExamDayTimeMs, launchAt, register } from '@/dev/testing/live-steps';
import { advanceTime, press } from '@/dev/testing/test-app';
import { api } from '@/src/lib/api/api';
import { endSession } from '../auth/session-thunks';

const REMINDER = {
  id: '1',
  title: 'SSC CGL Live 1',
  body: 'Your live exam starts at 7:00 pm. Tap to open the lobby.',
  wallTimeMs: getExamDayTimeMs('18:45:00'),
};

function listReminders(app) {
  return [...app.device.reminders.remindersById.values()];
}

function grantPermission(app) {
  app.device.reminders.permission = 'granted';
}

function launchWithReminder(time = '12:00:00', options = {}) {
  return launchAt(time, '/live', { isRegistered: true, prepare: grantPermission, ...options });
}

async function returnToForeground(app) {
  act(() => app.device.setForeground(false));
  act(() => app.device.setForeground(true));
  await advanceTime();
}

test('the first registration asks for permission and schedules a reminder', async () => {
  const { app } = await launchAt('12:00:00', '/live');
  expect(app.device.reminders.permissionRequestCount).toBe(0);
  await register();
  expect(app.device.reminders.permissionRequestCount).toBe(1);
  expect(app.device.reminders.channelName).toBe('Live exam reminders');
  expect(listReminders(app)).toEqual([REMINDER]);
});

test('registering twice, a reschedule and a restart leave one reminder with the new time', async () => {
  const { app, exam } = await launchAt('12:00:00', '/live');
  await register();
  await act(() => app.runtime.store.dispatch(api.endpoints.registerForLiveExam.initiate('1')));
  exam.startTimeMs = getExamDayTimeMs('20:30:00');
  await app.restart('/');
  expect(listReminders(app)).toEqual([
    {
      ...REMINDER,
      body: 'Your live exam starts at 8:30 pm. Tap to open the lobby.',
      wallTimeMs: getExamDayTimeMs('20:15:00'),
    },
  ]);
});

test.each([
  ['18:44:59', [REMINDER]],
  ['18:45:01', []],
])('at %s the scheduled reminders are %j', async (time, expectedReminders) => {
  const { app } = await launchWithReminder(time);
  expect(listReminders(app)).toEqual(expectedReminders);
});

test('a reschedule to less than 15 minutes ahead removes the reminder', async () => {
  const { app, exam } = await launchWithReminder();
  exam.startTimeMs = getExamDayTimeMs('12:10:00');
  await returnToForeground(app);
  expect(listReminders(app)).toEqual([]);
});

test('a cancellation removes only the reminder of that exam', async () => {
  const { app, exam } = await launchWithReminder();
  addLiveExam(app, { id: '2', registeredUserIds: exam.registeredUserIds });
  exam.isCancelled = true;
  await returnToForeground(app);
  expect(listReminders(app).map(({ id }) => id)).toEqual(['2']);
});

test('signing out removes the reminders', async () => {
  const { app } = await launchWithReminder();
  act(() => app.runtime.store.dispatch(endSession()));
  await advanceTime();
  expect(listReminders(app)).toEqual([]);
});

test('a launch without a session removes leftover reminders', async () => {
  const { app } = await launchWithReminder();
  act(() => app.runtime.store.dispatch(endSession()));
  await advanceTime();
  await app.device.reminders.schedule(REMINDER);
  await app.restart('/');
  expect(listReminders(app)).toEqual([]);
});

test('a cached list from before the registration does not remove its reminder', async () => {
  const { app } = await launchAt('12:00:00', '/live');
  await press('Register for SSC CGL Live 1');
  app.api.latencyMs = 1000;
  await press('Register');
  app.api.failure = 'unreachable';
  await advanceTime(1000);
  await app.restart('/live');
  expect(listReminders(app)).toEqual([REMINDER]);
});

test('a device clock that is 5 minutes slow gets a trigger time that is 5 minutes earlier', async () => {
  const { app } = await launchWithReminder();
  app.device.wallClockOffsetMs = -300_000;
  await app.restart('/');
  expect(listReminders(app)).toEqual([{ ...REMINDER, wallTimeMs: getExamDayTimeMs('18:40:00') }]);
});

test('the reminder is in the language of the profile', async () => {
  const { app } = await launchWithReminder('12:00:00', { profile: { language: 'hi' } });
  expect(listReminders(app)[0].body).toBe(
    'आपकी लाइव परीक्षा शाम 7:00 बजे शुरू होगी। लॉबी खोलने के लिए टैप करें।',
  );
});

test('after a refusal, countdowns remain and a later registration does not ask again', async () => {
  const { app } = await launchAt('12:00:00', '/live', {
    prepare: (app) => (app.device.reminders.requestOutcome = 'requestable'),
  });
  await register();
  expect(screen.getByLabelText('Starts in 7:00:00')).toBeOnTheScreen();
  addLiveExam(app, { id: '2' });
  await app.restart('/live');
  await press('Register for SSC CGL Live 2');
  await press('Register');
  expect(app.device.reminders.permissionRequestCount).toBe(1);
  expect(listReminders(app)).toEqual([]);
});

test('the lobby can turn on the reminder of a registration from another device', async () => {
  const { app } = await launchAt('12:00:00', '/live/1', { isRegistered: true });
  await press('Turn on');
  expect(screen.getByText('We will remind you at 6:45 pm on this phone.')).toBeOnTheScreen();
  expect(listReminders(app)).toEqual([REMINDER]);
});

test('a permission granted in the system settings schedules the reminder on return', async () => {
  const { app } = await launchAt('12:00:00', '/live/1', {
    isRegistered: true,
    prepare: (app) => (app.device.reminders.permission = 'blocked'),
  });
  await press('Turn on');
  expect(app.device.reminders.settingsOpenCount).toBe(1);
  grantPermission(app);
  await returnToForeground(app);
  expect(listReminders(app)).toEqual([REMINDER]);
});

test('pressing a reminder opens the lobby', async () => {
  const { app } = await launchWithReminder();
  act(() => app.device.reminders.press('1'));
  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
});

test('a press that launches the app opens the lobby above the tabs', async () => {
  await launchAt('18:45:00', '/', { prepare: (app) => app.device.reminders.press('1') });
  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Free mocks')).toBeOnTheScreen();
});
