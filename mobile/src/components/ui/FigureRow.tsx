import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: readonly { value: string; label: string }[];
  isOnHero?: boolean;
}

/** Large figures side by side, under a divider. */
export function FigureRow({ figures, isOnHero = false }: FigureRowProps) {
  const colors = useColors();
  const borderColor = isOnHero ? colors.heroControl : colors.line;
  return (
    <View style={[styles.row, { borderColor }]}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.figure, index > 0 && { borderLeftWidth: 1, borderColor }]}
        >
          <AppText variant="figure" color={isOnHero ? 'onHero' : 'text'} align="center">
            {value}
          </AppText>
          <AppText variant="help" color={isOnHero ? 'onHero' : 'muted'} align="center" isDense>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingTop: spacing.medium,
    borderTopWidth: 1,
  },
  figure: { flex: 1 },
});
