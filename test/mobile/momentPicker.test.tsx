import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneMomentPicker } from '@/services/device/PhoneMomentPicker';

import { renderPart } from '../support/renderPart';

// Android's dialog answers once. iOS's wheel turns, and Done takes what it shows.
const handed = () =>
  (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

test.each([
  {
    mode: 'day',
    value: '2027-03-14',
    shows: { getDate: 14 },
    chosen: new Date(2027, 0, 15, 23, 30),
    picked: '2027-01-15',
  },
  {
    mode: 'time',
    value: '02:30',
    shows: { getHours: 2, getMinutes: 30 },
    chosen: new Date(2027, 0, 15, 7, 5),
    picked: '07:05',
  },
])(
  'the system’s $mode picker is handed $value, and gives back $picked',
  ({ mode, value, shows, chosen, picked }) => {
    const onPick = jest.fn();
    renderPart(
      <PhoneMomentPicker
        mode={mode}
        title="When"
        value={value}
        onPick={onPick}
        onClose={jest.fn()}
      />,
    );
    for (const [part, expected] of Object.entries(shows))
      expect(handed().value[part]()).toBe(expected);

    act(() => handed().onValueChange({}, chosen));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick).toHaveBeenCalledWith(picked);
  },
);
