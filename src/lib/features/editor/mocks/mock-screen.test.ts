import { screen } from 'expo-router/testing-library';
import { advanceTime, launchApp, press } from '@/dev/testing/test-app';

test('a status change is shown from its response, before the mock is refetched', async () => {
  const app = await launchApp('/editor/mocks/ssc-cgl-mock-1', { isEditor: true });
  await screen.findByText('Published');
  app.api.latencyMs = 5000;
  await press('Unpublish');
  await advanceTime(5000);
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
