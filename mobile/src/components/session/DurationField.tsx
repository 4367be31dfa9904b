import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useNumberText } from '../../hooks/useNumberText';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { TextField } from '../ui/TextField';
import type { SessionFormValues } from './sessionFormValues';

const QUICK_DURATIONS_MIN = [30, 60, 90, 120];

export function DurationField({ control }: { control: Control<SessionFormValues> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'durationMin' });
  const [isTyping, setIsTyping] = useState(false);
  const numberText = useNumberText(value, onChange);
  const isCustom = isTyping || !QUICK_DURATIONS_MIN.includes(value);

  function selectDuration(durationMin: number) {
    setIsTyping(false);
    onChange(durationMin);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Duration" style={styles.chips}>
        {QUICK_DURATIONS_MIN.map((durationMin) => {
          const isSelected = !isCustom && durationMin === value;
          return (
            <Chip
              key={durationMin}
              role="radio"
              label={isSelected ? `${durationMin} min` : String(durationMin)}
              aria-label={`${durationMin} min`}
              isSelected={isSelected}
              onPress={() => selectDuration(durationMin)}
              style={styles.chip}
            />
          );
        })}
        <Chip
          role="radio"
          label="Other"
          isSelected={isCustom}
          onPress={() => setIsTyping(true)}
          style={styles.chip}
        />
      </View>
      {isCustom && (
        <TextField
          {...numberText}
          ref={ref}
          label="Minutes"
          autoFocus={isTyping}
          onChange={() => setIsTyping(true)}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { ...layout.wrap, gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.small },
});
