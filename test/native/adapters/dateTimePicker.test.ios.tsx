import { DeviceDateTimePicker } from '@dinkbook/mobile/src/platform/dateTimePicker';
import { expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

const VALUE = new Date(2027, 0, 5, 9, 30);
const MAXIMUM_DATE = new Date(2027, 0, 6);

function renderPicker(onChange = jest.fn()) {
  render(<DeviceDateTimePicker value={VALUE} maximumDate={MAXIMUM_DATE} onChange={onChange} />);
}

test('shows one compact control for the date and the time', () => {
  renderPicker();

  expect(screen.root.props).toMatchObject({
    mode: 'datetime',
    displayIOS: 'compact',
    date: VALUE.getTime(),
    maximumDate: MAXIMUM_DATE.getTime(),
  });
});

test('reports the picked date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 0, 4, 18, 0);
  renderPicker(onChange);

  fireEvent(screen.root, 'change', { nativeEvent: { timestamp: pickedDate.getTime() } });

  expect(onChange.mock.calls).toEqual([[pickedDate]]);
});
