import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from './date-time-picker';

// The library needs its native module, so a host component of this name takes its props.
jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

test('opens the Android picker in IST and reports the selection', () => {
  const onSelect = jest.fn();
  render(
    <NativeDateTimePicker
      title="Start"
      mode="time"
      valueMs={0}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  fireEvent(screen.root, 'valueChange', {}, new Date(60_000));

  expect(screen.root.props).toMatchObject({ mode: 'time', timeZoneName: 'Asia/Kolkata' });
  expect(onSelect).toHaveBeenCalledWith(60_000);
});
