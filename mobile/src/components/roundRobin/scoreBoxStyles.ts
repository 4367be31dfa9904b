import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export const useScoreBoxStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.medium },
  box: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.fill,
  },
  winningBox: { borderColor: colors.winTint, backgroundColor: colors.winTint },
}));
