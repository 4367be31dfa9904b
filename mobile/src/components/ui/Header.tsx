import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

export const HEADER_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.small;

/** A row of controls below the status bar. */
export function HeaderBar({ style, ...viewProps }: ViewProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.small;
  return <View {...viewProps} style={[styles.bar, { paddingTop }, style]} />;
}

interface BackButtonProps {
  isModal?: boolean;
  isOnHero?: boolean;
}

export function BackButton({ isModal = false, isOnHero }: BackButtonProps) {
  const navigation = useNavigation();

  function closeScreen() {
    // The second tap of a double tap arrives while the screen is already leaving.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      label={isModal ? 'Close' : 'Back'}
      isOnHero={isOnHero}
      onPress={closeScreen}
    />
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function StackHeader({ title, trailing, isModal }: HeaderProps & { isModal?: boolean }) {
  return (
    <HeaderBar>
      <BackButton isModal={isModal} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
        isDense
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

export function TabHeader({ title, trailing }: HeaderProps) {
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </AppText>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  trailing: { minWidth: sizes.touchTarget },
  tabTitle: { paddingVertical: spacing.tiny },
});
