import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../components/ui/Button';
import { layout } from '../components/ui/layout';
import { formatClockTime, formatFullDate } from '../format/dates';
import { systemClock } from './clock';
import { readDeviceRegion } from './region';

/** An inline date and time control, in the device's time zone. */
export interface DateTimePickerProps {
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}

function IosDateTimePicker({ value, maximumDate, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode="datetime"
      display="compact"
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.iosPicker}
    />
  );
}

/** Android has one dialog for the date and another for the time, and no inline control. */
function AndroidDateTimePicker({ value, maximumDate, onChange }: DateTimePickerProps) {
  const { uses24HourClock } = readDeviceRegion();
  const epochMs = value.getTime();
  const time = { epochMs, utcOffsetMin: systemClock.getUtcOffsetMin(epochMs) };

  function renderButton(mode: 'date' | 'time', label: string) {
    const openDialog = () =>
      DateTimePickerAndroid.open({
        mode,
        value,
        maximumDate,
        is24Hour: uses24HourClock,
        onValueChange: (_event, date) => onChange(date),
      });
    return (
      <Button
        variant="secondary"
        label={label}
        aria-label={`${label}, change ${mode}`}
        onPress={openDialog}
        style={mode === 'date' && layout.fill}
      />
    );
  }

  return (
    <ButtonRow>
      {renderButton('date', formatFullDate(time))}
      {renderButton('time', formatClockTime(time, uses24HourClock))}
    </ButtonRow>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'flex-start' },
});
