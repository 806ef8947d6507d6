import { screen } from 'expo-router/testing-library';
import { launchApp, press, pressAndroidBack, typeText } from '@/dev/testing/test-app';

async function typeEnglishTitle() {
  const app = await launchApp('/editor/catalog', { isEditor: true });
  await press('Add a chapter');
  await typeText('Title in English', 'Matrices');
  return app;
}

test('a chapter needs both titles', async () => {
  await typeEnglishTitle();
  await press('Save');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test('a failed save keeps the typed titles', async () => {
  const app = await typeEnglishTitle();
  await typeText('Title in Hindi', 'आव्यूह');
  app.api.failure = 'unreachable';
  await press('Save');
  expect(screen.getByText(/^Kasauti could not be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('आव्यूह')).toBeOnTheScreen();
});

test('Android Back does not discard a typed title', async () => {
  await typeEnglishTitle();
  await pressAndroidBack();
  expect(screen.getByDisplayValue('Matrices')).toBeOnTheScreen();
});

test('saving a chapter again after a lost response opens that chapter', async () => {
  const app = await typeEnglishTitle();
  await typeText('Title in Hindi', 'आव्यूह');
  app.api.failure = 'lostResponse';
  await press('Save');
  app.api.failure = null;
  await press('Save');
  expect(screen).toHavePathname('/editor/catalog/entry-1');
});

test('saving a topic again after a lost response closes the dialog', async () => {
  const app = await launchApp('/editor/catalog/percentage', { isEditor: true });
  await press('Add a topic');
  await typeText('Title in English', 'Discount');
  await typeText('Title in Hindi', 'छूट');
  app.api.failure = 'lostResponse';
  await press('Save');
  app.api.failure = null;
  await press('Save');
  expect(screen.queryByLabelText('Title in English')).toBeNull();
  expect(screen.getByText('Discount')).toBeOnTheScreen();
});

test('the titles of an existing chapter are refused', async () => {
  await typeEnglishTitle();
  await typeText('Title in English', 'Percentage');
  await typeText('Title in Hindi', 'प्रतिशत');
  await press('Save');
  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
});
