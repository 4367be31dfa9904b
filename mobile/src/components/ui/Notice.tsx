import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Limits font scaling, for a notice in a footer, which does not scroll. */
  isDense?: boolean;
}

/** A tinted banner. Its children, usually chips with the button role, appear under the text. */
export function Notice({ icon, tone = 'notice', title, message, isDense, children }: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={layout.fill}>
        <AppText variant="label" color={foreground} isDense={isDense}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="help" isDense={isDense}>
            {message}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.medium, borderRadius: radii.button },
  actions: { ...layout.wrap, marginTop: spacing.small },
});
