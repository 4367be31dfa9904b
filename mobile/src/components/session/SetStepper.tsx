import { MAX_SET_COUNT } from '@dinkbook/core';
import { TextInput, View } from 'react-native';

import { maxFontScales, sizes, spacing, typography } from '../../constants/theme';
import { NO_VALUE } from '../../format/text';
import { useNumberText } from '../../hooks/useNumberText';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

interface SetStepperProps {
  outcome: 'won' | 'lost';
  /** Null means "not entered". */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function SetStepper({ outcome, value, onChange }: SetStepperProps) {
  const styles = useStyles();
  const colors = useColors();
  const numberText = useNumberText(value, onChange);
  const count = Math.floor(value || 0);
  return (
    <Card style={styles.card}>
      <IconButton
        icon="remove"
        label={`One fewer set ${outcome}`}
        onPress={() => onChange(count > 0 ? count - 1 : null)}
      />
      <View style={styles.value}>
        <TextInput
          {...numberText}
          aria-label={`Sets ${outcome}`}
          placeholder={NO_VALUE}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxFontScales.dense}
          style={styles.input}
        />
        <AppText
          aria-hidden
          variant="caption"
          color="muted"
          align="center"
          isDense
          style={styles.caption}
        >
          {outcome === 'won' ? 'Won' : 'Lost'}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={`One more set ${outcome}`}
        onPress={() => onChange(Math.min(count + 1, MAX_SET_COUNT))}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.tiny },
  value: { flex: 1 },
  caption: { marginTop: -10, pointerEvents: 'none' },
  input: {
    ...typography.figure,
    width: '100%',
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
}));
