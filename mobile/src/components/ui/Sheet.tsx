import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { SHEET_ANIMATION_MS, SheetContext, useSheetState } from './useSheetState';

const SHEET_ANIMATION = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called after the closing animation. The owner then unmounts the sheet. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in the overlay host, so
 * keep text input state inside them, and close it from there with `useCloseSheet`.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const keyboardInset = useKeyboardInset();
  const { phase, hasUnsavedInput, controls, requestClose } = useSheetState(onClose);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (phase === 'closing') sheetRef.current?.forceClose();
  }, [phase]);

  return (
    <Overlay role="dialog" label={title} onRequestClose={requestClose}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <View style={[layout.fill, { marginBottom: keyboardInset }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={layout.fill} />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={SHEET_ANIMATION}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose={!hasUnsavedInput}
          enableOverDrag={false}
          topInset={insets.top + spacing.large}
          onClose={controls.closeSheet}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}>
              <View style={styles.header}>
                <AppText role="heading" variant="heading" align="center" style={layout.fill}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={requestClose} />
              </View>
              <SheetContext value={controls}>{children}</SheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>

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
