import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay } from './Overlay';

export interface DialogRequest<Value extends string = string> {
  title: string;
  message: string;
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface DialogProps {
  request: DialogRequest;
  /** Receives null when the dialog is cancelled. */
  onAnswer: (value: string | null) => void;
}

export function Dialog({ request, onAnswer }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.large;
  return (
    <Overlay role="alertdialog" label={request.title} onRequestClose={() => onAnswer(null)}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[styles.centered, { paddingVertical }]}
      >
        <DoubleTapGuard style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {request.title}
          </AppText>
          <AppText color="muted" style={styles.message}>
            {request.message}
          </AppText>
          {request.choices.map(({ value, label, variant }) => (
            <Button key={value} label={label} variant={variant} onPress={() => onAnswer(value)} />
          ))}
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="text"
            onPress={() => onAnswer(null)}
          />
        </DoubleTapGuard>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.large },
  dialog: {
    gap: spacing.small,
    padding: 20,
    paddingBottom: spacing.medium,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.small },
}));
