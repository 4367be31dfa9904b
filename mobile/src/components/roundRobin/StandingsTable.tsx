import type { Person, Standing } from '@dinkbook/core';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { maxFontScales, spacing, type ColorName } from '../../constants/theme';
import { explainFirstPlace, type Scoreboard } from '../../format/roundRobin';
import { formatPersonName, formatSignedNumber } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { RankBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useOpenPerson } from '../../hooks/useOpenPerson';

const ROW_HEIGHT = 46;
const ROW_ANIMATION = { duration: 350 };
const MIN_WIDTH_FOR_AVATARS = 350;

const COLUMNS = [
  { heading: 'W', width: 28 },
  { heading: 'L', width: 28 },
  { heading: '+/−', width: 44 },
  { heading: 'Pts', width: 34 },
];

function useTableMetrics() {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScales.dense);
  return { scale, showsAvatars: width / scale >= MIN_WIDTH_FOR_AVATARS };
}

function getDifferenceColor(pointDifference: number): ColorName {
  if (pointDifference === 0) return 'muted';
  return pointDifference > 0 ? 'win' : 'loss';
}

interface StandingRowProps {
  standing: Standing;
  person: Person;
  rowIndex: number;
  hasScores: boolean;
}

function StandingRow({ standing, person, rowIndex, hasScores }: StandingRowProps) {
  const styles = useStyles();
  const { scale, showsAvatars } = useTableMetrics();
  const openPerson = useOpenPerson(person);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(rowIndex * ROW_HEIGHT, ROW_ANIMATION) }],
  }));
  const { rank, won, lost, pointDifference, pointsFor } = standing;
  const name = formatPersonName(person);
  const difference = formatSignedNumber(pointDifference);
  const cells: { value: string | number; color: ColorName }[] = [
    { value: won, color: 'text' },
    { value: lost, color: 'muted' },
    { value: difference, color: getDifferenceColor(pointDifference) },
    { value: pointsFor, color: 'muted' },
  ];
  const totalsLabel = `won ${won}, lost ${lost}, difference ${difference}, ${pointsFor} points`;
  const identity = (
    <>
      <RankBadge rank={hasScores ? rank : null} />
      {showsAvatars && <Avatar person={person} size={28} />}
      <AppText variant="row" numberOfLines={1} isDense style={layout.fill}>
        {name}
      </AppText>
    </>
  );
  return (
    <Animated.View
      role="group"
      aria-label={`Rank ${rank}: ${name}, ${totalsLabel}`}
      style={[styles.row, hasScores && rank === 1 && styles.leaderRow, positionStyle]}
    >
      {openPerson ? (
        <Touchable onPress={openPerson} style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        <View accessible style={styles.identity}>
          {identity}
        </View>
      )}
      <View accessible role="group" aria-label={totalsLabel} style={styles.cells}>
        {COLUMNS.map(({ heading, width }, index) => (
          <AppText
            key={heading}
            variant="cell"
            color={cells[index]?.color}
            align="center"
            isDense
            style={{ minWidth: width * scale }}
          >
            {cells[index]?.value}
          </AppText>
        ))}
      </View>
    </Animated.View>
  );
}

export function StandingsTable({ scoreboard }: { scoreboard: Scoreboard }) {
  const styles = useStyles();
  const { scale } = useTableMetrics();
  const { standings, people, scoredMatchCount } = scoreboard;
  return (
    <>
      <Card style={styles.table}>
        <View aria-hidden style={styles.header}>
          <AppText variant="caption" color="muted" isDense style={layout.fill}>
            Player
          </AppText>
          {COLUMNS.map(({ heading, width }) => (
            <AppText
              key={heading}
              variant="caption"
              color="muted"
              align="center"
              isDense
              style={{ minWidth: width * scale }}
            >
              {heading}
            </AppText>
          ))}
        </View>
        <View style={{ height: standings.length * ROW_HEIGHT }}>
          {standings.map((standing, rowIndex) => {
            const person = people.get(standing.playerId);
            return (
              person && (
                <StandingRow
                  key={standing.playerId}
                  standing={standing}
                  person={person}
                  rowIndex={rowIndex}
                  hasScores={scoredMatchCount > 0}
                />
              )
            );
          })}
        </View>
      </Card>
      <AppText variant="help" color="muted" isDense>
        {explainFirstPlace(scoreboard)}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  identity: { ...layout.fill, ...layout.row, alignSelf: 'stretch', gap: spacing.small },
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    height: ROW_HEIGHT,
    paddingHorizontal: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  leaderRow: { backgroundColor: colors.leaderRow },
  cells: { flexDirection: 'row' },
}));
