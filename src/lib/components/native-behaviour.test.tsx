import { AccessibilityInfo, DeviceEventEmitter, Dimensions } from 'react-native';
import { fireEvent, render } from '@testing-library/react-native';
import { performAndroidHapticsAsync } from 'expo-haptics';
import { router, Slot } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { advanceTime, launchApp, press, pressAndroidBack, TestApp } from '@/dev/testing/test-app';
import { AppProviders } from '../features/shell/app-providers';
import { CrashScreen } from '../features/shell/error-screens';
import { ThemeProvider } from '../theme/theme';
import { Banner } from './banner';
import { Chip } from './chip';
import { Dialog } from './dialog';
import { SnackbarProvider, useSnackbar } from './snackbar';
import { Text } from './text';
import { TextField } from './text-field';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

const HINDI_SAMPLE = 'कृष्ण, र्कीं, ट्टू, श्रृंखला';

function BrokenComponent() {
  throw new Error('Rendering failed.');
}

test.each([
  [1, 25],
  [2, undefined],
])('at font scale %d, the line height of body text is %s', (fontScale, expectedLineHeight) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  const { getByText } = render(
    <ThemeProvider preference="light">
      <Text>{HINDI_SAMPLE}</Text>
    </ThemeProvider>,
  );

  expect(Object.assign({}, ...getByText(HINDI_SAMPLE).props.style).lineHeight).toBe(
    expectedLineHeight,
  );
});

test.each([
  ['a field', <TextField label="Email" error="It failed." />],
  ['a banner', <Banner tone="danger" message="It failed." />],
])('a screen reader announces the error of %s', (_name, element) => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  render(element);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['It failed.']]);
});

test.each([
  ['a screen', BrokenComponent],
  [
    'a dialog',
    () => (
      <Dialog visible title="Dialog">
        <BrokenComponent />
      </Dialog>
    ),
  ],
])('an exception in %s leads to the crash screen', async (_name, index) => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = new TestApp();
  await app.start();

  renderRouter(
    { _layout: { default: () => <Slot />, ErrorBoundary: CrashScreen }, index },
    { wrapper: ({ children }) => <AppProviders runtime={app.runtime}>{children}</AppProviders> },
  );
  await advanceTime();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a dialog is hidden while a link shows another screen, and returns after Back', async () => {
  await launchApp('/mock/ssc-cgl-mock-1');
  await press('Start');

  act(() => router.push('/bookmarks'));
  await advanceTime();
  expect(screen.queryByText('Start now')).toBeNull();
  await pressAndroidBack();

  expect(screen.getByText('Start now')).toBeOnTheScreen();
});

test("a selection uses Android's touch feedback, which the user can turn off", () => {
  const { getByRole } = render(<Chip label="Maths" onPress={jest.fn()} />);

  fireEvent.press(getByRole('radio'));

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith('virtual-key');
});

test('a snackbar moves above a keyboard that opens after it', () => {
  function SaveChip() {
    const showSnackbar = useSnackbar();
    return <Chip label="Save" onPress={() => showSnackbar({ message: 'Saved' })} />;
  }
  const { getByText, UNSAFE_getByProps } = render(<SaveChip />, { wrapper: SnackbarProvider });
  fireEvent.press(getByText('Save'));

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(UNSAFE_getByProps({ role: 'status' }).props.style).toContainEqual(
    expect.objectContaining({ bottom: 380 }),
  );
});
