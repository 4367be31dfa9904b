import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, sizes, spacing } from '../../constants/theme';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import type { ToastOptions } from './toast';
import { Touchable } from './Touchable';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

function ToastMessage({ text1, props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { isError, action } = props;
  if (!isVisible) return null;
  return (
    <View role="status" style={[styles.toast, !action && styles.nonInteractive]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="page" />
      <AppText variant="label" color="page" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="heading" color="primaryTint">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastMessage {...params} />,
};

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + useKeyboardInset() + BOTTOM_OFFSET;
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    ...layout.row,
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
