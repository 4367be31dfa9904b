import { useScrollToTop } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { createThemedStyles } from '../../hooks/useTheme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = Math.max(insets.bottom + useKeyboardInset() - tabBarHeight, 0);
  return (
    <View style={styles.screen}>
      {header}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.medium }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

interface ScrollBodyProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** The scrolling content of a Screen. A second tap on the active tab scrolls it to the top. */
export function ScrollBody({ scrollRef, contentContainerStyle, ...scrollProps }: ScrollBodyProps) {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[useStyles().content, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.large,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
