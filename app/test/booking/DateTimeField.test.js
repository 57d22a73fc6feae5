import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DateTimeField } from '../../src/components/booking/DateTimeField';
import { i18n } from '../../src/i18n';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View testID="picker" {...props} /> };
});

function openTimePicker(start) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(start);
    onChange.mockImplementation(setValue);
    return <DateTimeField label="Pickup" value={value} onChange={onChange} />;
  }
  render(<Form />);
  fireEvent.press(screen.getByLabelText(/^Pickup: time/));
  const pick = (time) =>
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(`2000-01-01T${time}:00Z`));
  return { onChange, pick };
}

beforeAll(() => i18n.changeLanguage('en'));

test("the phone's picker shows and gives Alpine digits", () => {
  const { onChange, pick } = openTimePicker('2027-07-10T07:30:00.000Z');
  const { value, timeZoneName } = screen.getByTestId('picker').props;
  expect([value.toISOString().slice(11, 16), timeZoneName]).toEqual(['09:30', 'UTC']);
  pick('00:15');
  expect(onChange).toHaveBeenLastCalledWith('2027-07-09T22:15:00.000Z');
});

test('a time that the spring change skips is refused, and the day is kept', () => {
  const { onChange, pick } = openTimePicker('2027-03-28T10:00:00.000Z');
  pick('02:30');
  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(screen.getByText(/the clocks go forward/)).toBeTruthy();
  pick('03:30');
  expect(onChange).toHaveBeenLastCalledWith('2027-03-28T01:30:00.000Z');
});

test('a time that the autumn change repeats means the first', () => {
  const { onChange, pick } = openTimePicker('2027-10-31T10:00:00.000Z');
  pick('02:30');
  expect(onChange).toHaveBeenLastCalledWith('2027-10-31T00:30:00.000Z');
});
