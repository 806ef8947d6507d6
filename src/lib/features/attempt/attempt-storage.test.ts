import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import {
  answerQuestions,
  chooseOption,
  getServerChoices,
  launchMock,
  submitTest,
} from '@/dev/testing/player-steps';
import { advanceTime, press } from '@/dev/testing/test-app';

const writeEntries = AsyncStorage.multiSet.getMockImplementation();

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeEntries));

/** Makes each write fail while `isFull` resolves to true. */
function limitStorage(isFull) {
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    if (entries.some(([key]) => key.includes('/answer/')) && (await isFull())) {
      throw new Error('database or disk is full');
    }
    return writeEntries(entries);
  });
}

async function getKeys(pattern) {
  return (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));
}

test('a selection writes one entry of under 400 bytes', async () => {
  await launchMock();
  AsyncStorage.multiSet.mockClear();

  await chooseOption('A');

  const entries = AsyncStorage.multiSet.mock.calls.flatMap(([written]) => written);
  expect(entries).toHaveLength(1);
  expect(entries[0].join('').length).toBeLessThan(400);
});

test('a restart without a network resumes at the same question', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  await answerQuestions('ABC');

  await app.restart();
  await press(/Resume test/);

  expect(screen.getByText('Stem 3')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'C. Option 3' })).toBeChecked();
});

test('full storage evicts cached responses, and keeps the answer and its paper', async () => {
  const app = await launchMock();
  act(() => app.device.setOnline(false));
  limitStorage(async () => (await getKeys(/response\/profile/)).length > 0);

  await chooseOption('A');

  expect(await getKeys(/response\/profile/)).toHaveLength(0);
  expect(await getKeys(/answer\/q1|paper/)).toHaveLength(2);
});

test('a failed write is shown until a retry succeeds', async () => {
  await launchMock();
  limitStorage(() => true);
  await chooseOption('A');
  expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();

  limitStorage(() => false);
  await advanceTime(4000);

  expect(screen.queryByText(/could not be saved on this phone/)).toBeNull();
  expect(await getKeys(/answer\/q1/)).toHaveLength(1);
});

test('an answer that cannot be stored still reaches the server', async () => {
  const app = await launchMock();
  limitStorage(() => true);

  await chooseOption('B');
  await advanceTime(3000);

  expect(getServerChoices(app)).toEqual({ q1: 'B' });
});

test('a submitted attempt leaves no answer and no paper in storage', async () => {
  await launchMock();
  await answerQuestions('AB');

  await submitTest();
  await advanceTime(1000);

  expect(await getKeys(/attempt\/|paper/)).toEqual([]);
});
