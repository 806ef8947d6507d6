import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { NativeDateTimePicker } from './date-time-picker';

test('opens the Android picker in IST and reports the selection', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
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

  const [[options]] = open.mock.calls;
  options.onValueChange({}, new Date(60_000));

  expect(options).toMatchObject({ mode: 'time', timeZoneName: 'Asia/Kolkata' });
  expect(onSelect).toHaveBeenCalledWith(60_000);
});
