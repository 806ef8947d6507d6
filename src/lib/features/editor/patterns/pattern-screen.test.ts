import { screen } from 'expo-router/testing-library';
import { launchApp, press, typeText } from '@/dev/testing/test-app';

async function launchWithEditedPenalty() {
  const app = await launchApp('/editor/patterns', { isEditor: true });
  await press(/SSC CGL Tier 1/);
  await typeText('Penalty', '1/3');
  return app;
}

test('saves a penalty as the fraction that was typed', async () => {
  const app = await launchWithEditedPenalty();
  await press('Save');
  expect(
    app.api.requests.find(({ route }) => route === 'PUT /editor/exams/:id').body,
  ).toMatchObject({
    revision: 1,
    pattern: { sections: [{ marksWrong: '1/3' }], timingGroups: [{ durationMin: 60 }] },
  });
});

test('a failed save keeps what was typed', async () => {
  const app = await launchWithEditedPenalty();
  app.api.failure = 'unreachable';
  await press('Save');
  expect(screen.getByText(/^Kasauti could not be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Penalty')).toHaveDisplayValue('1/3');
});

test('going back asks before it discards a change', async () => {
  await launchWithEditedPenalty();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Penalty')).toHaveDisplayValue('1/3');
});

test('discarding a change leaves the form', async () => {
  await launchWithEditedPenalty();
  await press('Back');
  await press('Discard');
  expect(screen.queryByLabelText('Penalty')).toBeNull();
});
