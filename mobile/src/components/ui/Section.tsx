import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { layout } from './layout';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right. */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color="muted" isDense>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="help" color="muted" numberOfLines={1} isDense style={layout.shrink}>
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={layout.stack}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

interface SectionLinkProps {
  label: string;
  'aria-label'?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A text button whose 44-point target does not make its header taller. */
export function SectionLink(buttonProps: SectionLinkProps) {
  return <Button {...buttonProps} variant="text" style={styles.link} />;
}

const styles = StyleSheet.create({
  header: { ...layout.row, justifyContent: 'space-between', minHeight: 24 },
  link: { marginVertical: -10 },
});
