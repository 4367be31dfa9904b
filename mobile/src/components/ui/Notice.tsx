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
}

/** A tinted banner. Its children, usually chips with the button role, appear under the text. */
export function Notice({ icon, tone = 'notice', title, message, children }: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={layout.fill}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="help">{message}</AppText>}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.medium, borderRadius: radii.button },
  actions: { ...layout.wrap, marginTop: spacing.small },
});
