import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPhoneTimePicker } from '../phone-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TimePicker = createPhoneTimePicker({ languageTag: 'en-GB', uses24HourClock: true });

/** Returns the options that the system's picker received. */
async function openPicker(onChange) {
  await render(<TimePicker accessibilityLabel="From" time="18:05" onChange={onChange} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('From').props;
  await fireEvent.press(screen.getByRole('button', { name: 'From, 18:05' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens at the given local time', async () => {
  const { mode, value } = await openPicker(jest.fn());
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 18, 5]);
});

it('reports the chosen time as HH:MM', async () => {
  const onChange = jest.fn();
  (await openPicker(onChange)).onValueChange({}, new Date('2001-01-10T07:30'));
  expect(onChange).toHaveBeenCalledWith('07:30');
});
