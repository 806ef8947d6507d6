import * as Notifications from 'expo-notifications';
import { createNativeReminderService } from './native-reminder-service';

// The package loads native modules on import, which Jest lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const stubs = jest.mocked(Notifications);

// These are the responses of the package's Android module.
test.each([
  ['before the first request', { status: 'denied', canAskAgain: true }, 'requestable'],
  ['after the final refusal', { status: 'denied', canAskAgain: false }, 'blocked'],
  ['once granted', { status: 'granted', canAskAgain: true }, 'granted'],
])('the permission %s, %j, is %s', async (_description, response, expectedPermission) => {
  stubs.getPermissionsAsync.mockResolvedValue(response as never);
  expect(await createNativeReminderService().getPermission()).toBe(expectedPermission);
});

test('a reminder is scheduled under its id, on the configured channel', async () => {
  const service = createNativeReminderService();
  await service.configureChannel('Reminders');
  await service.schedule({ id: 'exam', title: 'Title', body: 'Body', wallTimeMs: 5000 });
  const [channelId] = stubs.setNotificationChannelAsync.mock.calls[0];
  expect(stubs.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'exam',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 5000, channelId },
  });
});

test('the press that launched the app reaches only the first subscriber', () => {
  const response = { notification: { request: { identifier: 'exam' } } };
  stubs.getLastNotificationResponse.mockReturnValue(response as never);
  stubs.clearLastNotificationResponse.mockImplementation(() =>
    stubs.getLastNotificationResponse.mockReturnValue(null),
  );
  const service = createNativeReminderService();
  const listener = jest.fn();
  service.subscribeToPresses(listener)();
  service.subscribeToPresses(listener)();
  expect(listener.mock.calls).toEqual([['exam']]);
});
