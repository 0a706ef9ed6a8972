import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/infrastructure/i18n/i18n';

import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DAY = new Date('2027-02-01T09:00:00Z');
const CHOSEN_TIME = new Date('2027-02-01T15:30:00Z');

const chooseDayAndTime = Platform.select({
  ios: () => fireEvent(screen.getByLabelText('Due'), 'valueChange', {}, CHOSEN_TIME),
  android: () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DAY);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_TIME);
  },
});

test('reports one value with both the chosen day and time', () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker label="Due" mode="datetime" value={new Date()} onChange={onChange} onDismiss={jest.fn()} />,
  );

  chooseDayAndTime();

  expect(onChange.mock.calls).toEqual([[CHOSEN_TIME]]);
});
