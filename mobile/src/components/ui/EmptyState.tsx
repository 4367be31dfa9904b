import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { layout } from './layout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Its children are the buttons for the next step. */
export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="muted" align="center" style={layout.stretch}>
        {message}
      </AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, padding: spacing.large },
  title: { alignSelf: 'stretch', marginTop: spacing.small },
  actions: { alignSelf: 'stretch', gap: spacing.small, marginTop: spacing.medium },
});
