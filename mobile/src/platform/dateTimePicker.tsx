/** An inline date and time control, in the device's time zone. */
export interface DateTimePickerProps {
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
}
