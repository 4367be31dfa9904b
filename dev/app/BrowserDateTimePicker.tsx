import type { DateTimePickerProps } from '@dinkbook/mobile/src/platform/dateTimePicker';
import dayjs from 'dayjs';
import { useState, type ChangeEvent } from 'react';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function BrowserDateTimePicker({ value, maximumDate, onChange }: DateTimePickerProps) {
  // Holds a half-typed date, which `value` would otherwise overwrite on each key.
  const [draftText, setDraftText] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setDraftText(target.value);
    if (target.value !== '') onChange(new Date(target.value));
  }

  return (
    <input
      type="datetime-local"
      className="date-time-input"
      aria-label="Date and time"
      value={draftText ?? dayjs(value).format(INPUT_FORMAT)}
      max={dayjs(maximumDate).format(INPUT_FORMAT)}
      onChange={handleChange}
      onBlur={() => setDraftText(null)}
    />
  );
}
