import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, maxFontScales, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  helpText?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  helpText,
  error,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.container}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxFontScales.standard}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {helpText !== undefined && !error && (
        <AppText variant="help" color="muted">
          {helpText}
        </AppText>
      )}
    </View>
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A field whose `label` is also its placeholder, with a button that clears it. */
export function SearchField(fieldProps: SearchFieldProps) {
  const styles = useStyles();
  const clearButton = (
    <Touchable
      aria-label="Clear text"
      onPress={() => fieldProps.onChangeText('')}
      style={styles.clear}
    >
      <Icon name="close-circle" color="muted" />
    </Touchable>
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={fieldProps.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={fieldProps.value !== '' && clearButton}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: spacing.small,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
  },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
