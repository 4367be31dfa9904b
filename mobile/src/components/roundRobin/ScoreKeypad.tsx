import { getWinningScore, type GameTarget } from '@dinkbook/core';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const KEYS_PER_ROW = 5;

interface ScoreKeypadProps {
  gameTarget: GameTarget;
  onSelect: (winningScore: number, losingScore: number) => void;
}

/** One key for each losing score, continuing past `gameTarget` to the end of the row. */
export function ScoreKeypad({ gameTarget, onSelect }: ScoreKeypadProps) {
  const styles = useStyles();
  const keyCount = Math.ceil((gameTarget + 1) / KEYS_PER_ROW) * KEYS_PER_ROW;
  return (
    <View style={styles.keypad}>
      {Array.from({ length: keyCount }, (_, losingScore) => {
        const winningScore = getWinningScore(losingScore, gameTarget);
        return (
          <Touchable
            key={losingScore}

            accessibilityHint={`Saves ${winningScore} to ${losingScore}`}
            onPress={() => onSelect(winningScore, losingScore)}
            style={styles.keyTarget}
          >
            <View style={styles.key}>
              <AppText variant="figure">{losingScore}</AppText>
              {winningScore > gameTarget && (
                <AppText aria-hidden variant="caption" color="muted" isDense>
                  {winningScore}–{losingScore}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny },
  // Slightly under a fifth, because rounding five exact fifths up can wrap the last key.
  keyTarget: { flexBasis: '19%', flexGrow: 1, padding: spacing.tiny },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.scoringTarget,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
}));
