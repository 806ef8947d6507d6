import { Text } from 'react-native';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { advanceTime } from '@/dev/testing/test-app';
import { ServerClock, ServerClockContext } from '../services/server-clock';
import { useRemainingMs } from './use-server-time';

async function renderCoveredCountdown() {
  const serverClock = new ServerClock({
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => Date.now(),
  });
  const endTimeMs = Date.now() + 60_000;
  renderRouter(
    {
      _layout: () => <Stack />,
      index: function Countdown() {
        return <Text testID="countdown">{useRemainingMs(endTimeMs)}</Text>;
      },
      cover: () => null,
    },
    {
      wrapper: ({ children }) => (
        <ServerClockContext value={serverClock}>{children}</ServerClockContext>
      ),
    },
  );
  act(() => router.push('/cover'));
  await advanceTime(10_000);
}

test('a countdown does not re-render while another screen covers it', async () => {
  await renderCoveredCountdown();
  expect(screen.getByTestId('countdown', { includeHiddenElements: true })).toHaveTextContent(
    '60000',
  );
});

test('a countdown catches up and continues when its screen is focused again', async () => {
  await renderCoveredCountdown();
  act(() => router.back());
  expect(screen.getByTestId('countdown')).toHaveTextContent('50000');
  await advanceTime(1250);
  expect(screen.getByTestId('countdown')).toHaveTextContent('49000');
});
