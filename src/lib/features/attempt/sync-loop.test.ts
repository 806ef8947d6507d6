import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { MOCK_ID } from '@/dev/fake-api/fixtures';
import { getServerChoices } from '@/dev/testing/player-steps';
import { TestApp } from '@/dev/testing/test-app';
import { api } from '@/src/lib/api/api';
import { answerChanged, attemptOpened } from './attempts-slice';

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      questionId: fc.constantFrom('q1', 'q2', 'q3'),
      chosenIndex: fc.constantFrom(0, 1, 2, 3, null),
    }),
  },
  fc.record({
    failure: fc.constantFrom(null, 'unreachable', 'unresponsive', 'lostResponse'),
    latencyMs: fc.constantFrom(0, 3000, 20_000),
  }),
  fc.record({ isRestart: fc.constant(true) }),
);

test('any sequence of choices, failures and restarts leaves the last choices on the server', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(stepArbitrary, fc.integer({ min: 1, max: 6000 })), {
      minLength: 5,
      maxLength: 30,
      size: 'max',
    }),
    async (steps) => {
      await AsyncStorage.clear();
      const app = new TestApp();
      await app.start();
      await app.signIn();
      const attempt = await app.runtime.store
        .dispatch(api.endpoints.startAttempt.initiate({ kind: 'mock', refId: MOCK_ID }))
        .unwrap();
      app.runtime.store.dispatch(
        attemptOpened({ attempt, options: { language: 'en', finalSyncDelayMs: 0 } }),
      );

      const expectedChoices = {};
      for (const [step, pauseMs] of steps) {
        await jest.advanceTimersByTimeAsync(pauseMs);
        if (step.isRestart) {
          app.runtime.stop();
          await app.start();
        } else if (step.questionId) {
          const { questionId, chosenIndex } = step;
          const timeMs = app.runtime.serverClock.getTimeMs();
          app.runtime.store.dispatch(
            answerChanged({
              attemptId: attempt.id,
              questionId,
              timingGroupIndex: 0,
              change: { chosenIndex },
              timeMs,
            }),
          );
          expectedChoices[questionId] = 'ABCD'[chosenIndex];
        } else {
          Object.assign(app.api, step);
        }
      }
      Object.assign(app.api, { failure: null, latencyMs: 0 });
      await jest.advanceTimersByTimeAsync(60_000);
      app.runtime.stop();

      expect(getServerChoices(app)).toEqual(expectedChoices);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
