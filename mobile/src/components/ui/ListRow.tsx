import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An icon tile or an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({ title, titleColor, subtitle, leading, trailing }: RowContentProps) {
  return (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText variant="row" color={titleColor} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="help" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row one option of a single-choice list. */
  isSelected?: boolean;
}

export function ListRow({
  onPress,
  isSelected,
  hasChevron = isSelected === undefined,
  ...contentProps
}: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...contentProps}
      trailing={
        <Switch
          // Switch maps no aria-* prop to the native one.
          accessibilityLabel={contentProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.medium}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.formerAvatar, true: colors.win }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
});
