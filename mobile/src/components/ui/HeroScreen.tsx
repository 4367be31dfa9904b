import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { heroGradient, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { BackButton, HEADER_BAR_HEIGHT, HeaderBar } from './Header';
import { layout } from './layout';
import { Screen, ScrollBody } from './Screen';

// A 44 by 20 foot court: its boundary, the net, both kitchen lines and both centre lines.
const COURT_LINES_PATH = 'M0 0h44v20H0zM22 0v20M15 0v20M29 0v20M0 10h15M29 10h15';

const MAX_LARGE_TITLE_LENGTH = 24;

function CourtLines() {
  return (
    <View aria-hidden style={styles.courtLines}>
      <Svg width="100%" height="100%" viewBox="-1 -1 46 22">
        <Path d={COURT_LINES_PATH} fill="none" stroke={useColors().heroLine} strokeWidth={0.25} />
      </Svg>
    </View>
  );
}

interface HeroScreenProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  hero: ReactNode;
  /** Appears in the header bar once the hero scrolls. */
  title?: string;
  /** The back button by default. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** A screen that starts with the gradient hero, which fills it when there are no children. */
export function HeroScreen({
  hero,
  title,
  leading = <BackButton isOnHero />,
  trailing,
  footer,
  refreshControl,
  children,
}: HeroScreenProps) {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + HEADER_BAR_HEIGHT;
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasBody = children !== undefined;
  const headerBar = (
    <HeaderBar style={[styles.headerBar, isScrolled && { backgroundColor: colors.heroBar }]}>
      {leading}
      {isScrolled && (
        <AppText variant="heading" color="onHero" numberOfLines={1} isDense style={layout.fill}>
          {title}
        </AppText>
      )}
      {trailing}
    </HeaderBar>
  );
  return (
    <Screen header={headerBar} footer={footer}>
      {isFocused && <StatusBar style="light" />}
      {/* Shows above the hero while iOS overscrolls, and keeps the white header legible. */}
      <View style={[styles.overscrollBackground, { backgroundColor: colors.heroBar }]} />
      <ScrollBody
        contentContainerStyle={[styles.scrollContent, { backgroundColor: colors.page }]}
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.small)}
      >
        <LinearGradient
          colors={heroGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.hero, hasBody ? styles.roundedHero : styles.fullHero, { paddingTop }]}
        >
          {hasBody && <CourtLines />}
          {hero}
        </LinearGradient>
        {hasBody && <View style={styles.body}>{children}</View>}
      </ScrollBody>
    </Screen>
  );
}

interface HeroTitleProps {
  /** An icon or an avatar, raised to sit between the header buttons. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
}

export function HeroTitle({ emblem, title, subtitle }: HeroTitleProps) {
  return (
    <View style={styles.heroTitle}>
      {emblem}
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}
        color="onHero"
        align="center"
        style={layout.stretch}
      >
        {title}
      </AppText>
      <AppText variant="help" color="onHero" align="center" style={layout.stretch}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headerBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  overscrollBackground: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  scrollContent: { flexGrow: 1, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  hero: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 20,
    overflow: 'hidden',
  },
  roundedHero: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  fullHero: { flexGrow: 1 },
  courtLines: {
    position: 'absolute',
    top: -30,
    right: -170,
    width: 506,
    height: 242,
    transform: [{ rotate: '-18deg' }],
  },
  heroTitle: { alignItems: 'center', gap: spacing.tiny, marginTop: -28 },
  body: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.large },
});
