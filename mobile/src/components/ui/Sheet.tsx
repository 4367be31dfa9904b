import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { createRequiredContext } from '../../context/createRequiredContext';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';

const SHEET_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

const [CloseSheetContext, useCloseSheet] = createRequiredContext<() => void>('CloseSheetContext');

export { useCloseSheet };

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called after the closing animation. The owner then unmounts the sheet. */
  onClose: () => void;
  /** Disables the backdrop and the drag gesture, so a stray touch cannot discard typed text. */
  hasForm?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in the overlay host, so
 * keep text input state inside them, and close it from there with `useCloseSheet`.
 */
export function Sheet({ title, onClose, hasForm = false, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [phase, setPhase] = useState<'opening' | 'open' | 'closing'>('opening');
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const finishAnimation = useEffectEvent(() =>
    phase === 'closing' ? onClose() : setPhase('open'),
  );

  useEffect(() => {
    if (phase === 'open') return;
    Keyboard.dismiss();
    if (phase === 'closing') sheetRef.current?.forceClose();
    const timeoutId = setTimeout(() => finishAnimation(), SHEET_ANIMATION.duration);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  function closeSheet() {
    setPhase('closing');
  }

  return (
    <Overlay role="dialog" label={title} onRequestClose={closeSheet}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <View style={layout.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={hasForm}
            onPress={closeSheet}
            style={layout.fill}
          />
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={SHEET_ANIMATION}
            backgroundComponent={null}
            handleComponent={null}
            enablePanDownToClose={!hasForm}
            enableOverDrag={false}
            topInset={insets.top + spacing.large}
            onClose={closeSheet}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}>
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" align="center" style={layout.fill}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label="Close" onPress={closeSheet} />
                </View>
                <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would land on a different control. */}
      {phase !== 'open' && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: sizes.touchTarget },
}));
