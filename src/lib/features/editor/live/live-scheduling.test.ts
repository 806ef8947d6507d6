import { screen } from 'expo-router/testing-library';
import { launchApp, press, typeText } from '@/dev/testing/test-app';

function findBody(app, route) {
  return app.api.requests.find((request) => request.route === route)?.body;
}

test('a mock with exposed questions is scheduled only after a confirmation', async () => {
  const app = await launchApp('/editor/live/new?mockId=ssc-cgl-mock-1', { isEditor: true });
  await press('Schedule');
  expect(findBody(app, 'POST /editor/live')).toBeUndefined();
  await press('Use them');
  expect(findBody(app, 'POST /editor/live')).toMatchObject({ confirmedExposedCount: 1 });
});

test('moving the start, in IST, keeps the duration', async () => {
  const app = await launchApp('/editor/live/live-1', { isEditor: true });
  await press(/^Start time/);
  await typeText('HH:MM', '10:00');
  await press('Continue');
  await press('Save');
  expect(findBody(app, 'PUT /editor/live/:id')).toEqual({
    startsAt: '2030-01-05T04:30:00.000Z',
    endsAt: '2030-01-05T05:30:00.000Z',
  });
});

test('an end before the start is marked at once', async () => {
  await launchApp('/editor/live/live-1', { isEditor: true });
  await press(/^End time/);
  await typeText('HH:MM', '10:00');
  await press('Continue');
  expect(screen.getByText('The exam must last more than 10 minutes.')).toBeOnTheScreen();
});
