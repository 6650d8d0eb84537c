import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PALETTES } from '../../../constants/theme';
import { DateInput } from './DateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const picker = isIos ? DateTimePicker : DateTimePickerAndroid.open;
const onChange = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function openPicker(props) {
  render(
    <DateInput
      value=""
      text="Choose"
      label="Start"
      today="2027-03-10"
      palette={PALETTES.light}
      onChange={onChange}
      {...props}
    />,
  );
  press('Start');
  return picker.mock.lastCall?.[0];
}

test.each([
  ['its value', { value: '2027-03-01' }, 1],
  ['today when blank', {}, 10],
  ['the earliest day allowed when today is too early', { min: '2027-03-20' }, 20],
])('opens on %s', (_where, props, day) => {
  expect(openPicker(props).value).toEqual(new Date(2027, 2, day));
});

test('reports the day that was tapped, whatever the hour', () => {
  const { onValueChange } = openPicker();
  act(() => onValueChange({}, new Date(2027, 2, 1, 23, 30)));
  if (isIos) press('Done');
  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});

test('can be cleared', () => {
  const { onNeutralButtonPress } = openPicker({ value: '2027-03-01' });
  if (isIos) press('Clear');
  else act(() => onNeutralButtonPress());
  expect(onChange.mock.calls).toEqual([['']]);
});

test('stays shut while disabled', () => {
  openPicker({ disabled: true });
  expect(picker).not.toHaveBeenCalled();
});
