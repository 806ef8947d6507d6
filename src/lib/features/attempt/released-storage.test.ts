import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import releasedEntries from '@/dev/testing/storage-1.0.0.json';
import { advanceTime, press, TestApp } from '@/dev/testing/test-app';

// The entries are what version 1.0.0 stored after three offline answers. Never regenerate them.

async function launchOfflineAfterUpgrade() {
  jest.setSystemTime(Date.parse('2027-01-11T02:35:00Z'));
  await AsyncStorage.multiSet(Object.entries(releasedEntries));
  const app = new TestApp();
  app.device.setOnline(false);
  await app.start();
  await app.render();
  return app;
}

test('an attempt that version 1.0.0 stored resumes offline', async () => {
  await launchOfflineAfterUpgrade();

  await press(/Resume test/);

  expect(screen.getByText('Stem 3')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'C. Option 3' })).toBeChecked();
});

test('answers that version 1.0.0 queued are sent', async () => {
  const app = await launchOfflineAfterUpgrade();

  act(() => app.device.setOnline(true));
  await advanceTime(3000);

  const save = app.api.requests.find(({ route }) => route === 'PUT /attempts/:id/answers');
  expect(save.body.answers).toMatchObject([
    { questionId: 'q1', chosenIndex: 0, clientSeq: 2 },
    { questionId: 'q2', chosenIndex: 1, clientSeq: 4 },
    { questionId: 'q3', chosenIndex: 2, clientSeq: 5 },
  ]);
});
