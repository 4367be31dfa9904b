import { getWinningSide, isScored, type Match, type ScoredMatch } from '@dinkbook/core';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import {
  formatBye,
  formatMatchLabel,
  formatSide,
  formatWinnerPrompt,
  selectPeople,
  type PeopleByPlayerId,
} from '../../format/roundRobin';
import { formatPersonName } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import type { MatchSelection, MatchSide } from './matchSides';

export interface MatchProps {
  match: Match;
  people: PeopleByPlayerId;
  /** Absent when the match is read-only. */
  onSelect?: (selection: MatchSelection) => void;
}

function SideNames({ match, people, side, onSelect }: MatchProps & { side: MatchSide }) {
  const styles = useStyles();
  const hasLost = isScored(match) && getWinningSide(match) !== side;
  const names = selectPeople(match[side], people).map((person, index) => (
    <AppText
      key={index}
      variant="label"
      color={hasLost ? 'muted' : 'text'}
      align={side === 'sideA' ? 'left' : 'right'}
      numberOfLines={1}
      isDense
    >
      {formatPersonName(person)}
    </AppText>
  ));
  if (isScored(match) || !onSelect) return <View style={styles.side}>{names}</View>;
  return (
    <Touchable
      aria-label={`${formatWinnerPrompt(match)} ${formatSide(match[side], people)}`}
      onPress={() => onSelect({ matchId: match.id, winningSide: side })}
      style={[styles.side, styles.selectableSide]}
    >
      {names}
    </Touchable>
  );
}

function Score({ match }: { match: ScoredMatch }) {
  const winningSide = getWinningSide(match);
  return (
    <AppText variant="result" color="muted">
      <AppText variant="result" color={winningSide === 'sideA' ? 'text' : 'muted'}>
        {match.scoreA}
      </AppText>
      –
      <AppText variant="result" color={winningSide === 'sideB' ? 'text' : 'muted'}>
        {match.scoreB}
      </AppText>
    </AppText>
  );
}

/** A scored row opens its score for editing. In an unscored row each side is a button. */
export function MatchRow(matchProps: MatchProps) {
  const styles = useStyles();
  const { match, people, onSelect } = matchProps;
  const bye = isScored(match) ? null : formatBye(match, people);
  const hasSideButtons = onSelect !== undefined && !isScored(match);
  const editScore =
    onSelect && isScored(match)
      ? () => onSelect({ matchId: match.id, winningSide: getWinningSide(match) })
      : undefined;
  return (
    <Card
      role={editScore ? 'button' : 'group'}
      aria-label={formatMatchLabel(match, people)}
      accessible={!hasSideButtons}
      onPress={editScore}
      style={styles.card}
    >
      <View style={[styles.row, !hasSideButtons && styles.textRow]}>
        <AppText variant="caption" color="muted" align="center" isDense style={styles.order}>
          {match.order}
        </AppText>
        <SideNames {...matchProps} side="sideA" />
        {isScored(match) ? (
          <Score match={match} />
        ) : (
          <AppText variant="caption" color="muted" isDense>
            vs
          </AppText>
        )}
        <SideNames {...matchProps} side="sideB" />
      </View>
      {bye !== null && (
        <AppText variant="help" color="muted" align="center" numberOfLines={1} style={styles.bye}>
          {bye}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  textRow: { paddingRight: spacing.medium },
  order: { width: 28, marginRight: -spacing.small },
  side: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 48,
    borderRadius: radii.card - spacing.tiny,
  },
  selectableSide: {
    minHeight: sizes.scoringTarget,
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.fill,
  },
  bye: { paddingLeft: 28, paddingVertical: 2 },
}));
