import {
  DAY_MS,
  getDayIndex,
  MAX_FUTURE_START_MIN,
  MINUTE_MS,
  toWallClockMs,
} from '@dinkbook/core';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { useAdapters } from '../../context/appContexts';
import { formatClockTime, formatDay } from '../../format/dates';
import { useNow } from '../../hooks/useNow';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { applyPickerDate, setWallClock, toPickerDate } from './pickerTime';
import { resolveStart, type SessionFormValues } from './sessionFormValues';

export function StartField({ control }: { control: Control<SessionFormValues> }) {
  const { clock, region, DateTimePicker } = useAdapters();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'start' });
  const durationMin = useWatch({ control, name: 'durationMin' });
  const start = resolveStart({ start: field.value, durationMin }, clock);
  const startText = `${formatDay(start, now)}, ${formatClockTime(start, region.uses24HourClock)}`;
  const latestStart = { ...start, epochMs: now.epochMs + MAX_FUTURE_START_MIN * MINUTE_MS };
  const daysAgo = getDayIndex(now) - getDayIndex(start);
  const shortcut =
    daysAgo === 1 ? { label: 'Today', daysAgo: 0 } : { label: 'Yesterday', daysAgo: 1 };

  function moveToShortcutDay() {
    const wallClockMs = toWallClockMs(start) + (daysAgo - shortcut.daysAgo) * DAY_MS;
    const movedStart = setWallClock(start, wallClockMs, clock);
    // A clock time that today has not reached falls back to a session that ends now.
    field.onChange(movedStart.epochMs > now.epochMs ? null : movedStart);
  }

  return (
    <>
      <View style={layout.wrap}>
        <Chip
          role="button"
          label={startText}
          aria-label={`Started ${startText}`}
          aria-expanded={isPickerOpen}
          isSelected
          leading={<Icon name="calendar-outline" size={18} color="primary" />}
          trailingIcon={isPickerOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        <Chip role="button" label={shortcut.label} onPress={moveToShortcutDay} />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          value={toPickerDate(start, clock)}
          maximumDate={toPickerDate(latestStart, clock)}
          onChange={(date) => field.onChange(applyPickerDate(start, date, clock))}
        />
      )}
      <ErrorText message={fieldState.error?.message} />
    </>
  );
}
