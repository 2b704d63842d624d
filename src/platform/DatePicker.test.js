import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

/** Returns the props of the system picker that a press opens. */
async function openPicker(props) {
  await render(<DatePicker label="Start" value="2027-03-08" {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Start' }));
  if (Platform.OS === 'android') return DateTimePickerAndroid.open.mock.lastCall[0];
  return screen.root.queryAll(({ type }) => type === 'DateTimePicker')[0].props;
}

it("opens the system picker on the value's day in the device's zone", async () => {
  const picker = await openPicker({ minimumDate: '2027-03-02' });

  expect(picker).toMatchObject({ value: new Date(2027, 2, 8), minimumDate: new Date(2027, 2, 2) });
});

it.each([0, 23])('reports the calendar date of a pick at hour %i', async (hour) => {
  const onChange = jest.fn();
  const picker = await openPicker({ onChange });

  picker.onValueChange({}, new Date(2027, 2, 19, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-19');
});
