import { expect, test } from '@jest/globals';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const VALUE = new Date(2027, 0, 5, 9, 30);
const MAXIMUM_DATE = new Date(2027, 0, 6);
const PICKED_DATE = new Date(2027, 0, 4, 18, 0);

// The library's own JavaScript runs here, and it reads its native modules on import.
for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn() };
}
const { DeviceDateTimePicker } = jest.requireActual('@dinkbook/mobile/src/platform/dateTimePicker');

async function pressPickerButton(name: string) {
  const onChange = jest.fn();
  render(
    <ThemeProvider value={DefaultTheme}>
      <DeviceDateTimePicker value={VALUE} maximumDate={MAXIMUM_DATE} onChange={onChange} />
    </ThemeProvider>,
  );
  await fireEventAsync.press(screen.getByRole('button', { name }));
  return onChange;
}

test.each([
  ['Tue, Jan 5, 2027, change date', 'RNCDatePicker', 'dateSetAction'],
  ['09:30, change time', 'RNCTimePicker', 'timeSetAction'],
])('the button "%s" opens %s and reports its result', async (name, moduleName, action) => {
  const { open } = NativeModules[moduleName];
  open.mockResolvedValue({ action, timestamp: PICKED_DATE.getTime() });

  const onChange = await pressPickerButton(name);

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ value: VALUE.getTime() }));
  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

test('a dismissed dialog changes nothing', async () => {
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

  const onChange = await pressPickerButton('Tue, Jan 5, 2027, change date');

  expect(onChange).not.toHaveBeenCalled();
});
