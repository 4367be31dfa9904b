import {
  GAME_TARGETS,
  getWinningSide,
  isScored,
  type GameTarget,
  type Match,
  type MatchScore,
} from '@dinkbook/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/appContexts';
import { formatSide, selectPeople, type PeopleByPlayerId } from '../../format/roundRobin';
import { NO_VALUE } from '../../format/text';
import { useAccountSelector } from '../../hooks/useAccountSelector';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { MATCH_SIDES, type MatchSide } from './matchSides';
import { useScoreBoxStyles } from './scoreBoxStyles';
import { ScoreKeypad } from './ScoreKeypad';
import { SideLabel } from './SideLabel';

export interface ScoreFormProps {
  match: Match;
  people: PeopleByPlayerId;
  onSubmit: (score: MatchScore) => void;
  onSwitchMode: () => void;
}

export function QuickScoreForm({
  match,
  people,
  initialWinningSide,
  onSubmit,
  onSwitchMode,
}: ScoreFormProps & { initialWinningSide: MatchSide }) {
  const boxStyles = useScoreBoxStyles();
  const { actions } = useAccount();
  const gameTarget = useAccountSelector(({ preferences }) => preferences.gameTarget);
  const [winningSide, setWinningSide] = useState(initialWinningSide);
  const losingSide = winningSide === 'sideA' ? 'sideB' : 'sideA';
  const shownWinningScore = isScored(match) ? Math.max(match.scoreA, match.scoreB) : gameTarget;
  const shownLosingScore = isScored(match) ? Math.min(match.scoreA, match.scoreB) : NO_VALUE;

  function submitScore(winningScore: number, losingScore: number) {
    onSubmit(
      winningSide === 'sideA'
        ? { scoreA: winningScore, scoreB: losingScore }
        : { scoreA: losingScore, scoreB: winningScore },
    );
  }

  function selectGameTarget(target: GameTarget) {
    actions.updatePreferences({ gameTarget: target }).catch(showErrorToast);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Winning side" style={boxStyles.boxes}>
        {MATCH_SIDES.map((side) => (
          <Touchable
            key={side}
            role="radio"

            aria-checked={side === winningSide}
            onPress={() => setWinningSide(side)}
            style={[boxStyles.box, side === winningSide && boxStyles.winningBox]}
          >
            <AppText variant="score" color={side === winningSide ? 'win' : 'muted'}>
              {side === winningSide ? shownWinningScore : shownLosingScore}
            </AppText>
            <SideLabel people={selectPeople(match[side], people)} />
          </Touchable>
        ))}
      </View>
      {isScored(match) && winningSide !== getWinningSide(match) && (
        <Button
          label={`Save as ${match.scoreB}–${match.scoreA}`}
          onPress={() => onSubmit({ scoreA: match.scoreB, scoreB: match.scoreA })}
        />
      )}
      <AppText variant="overline" color="muted" numberOfLines={1} ellipsizeMode="middle" isDense>
        Points for {formatSide(match[losingSide], people)}
      </AppText>
      <ScoreKeypad gameTarget={gameTarget} onSelect={submitScore} />
      <View style={styles.options}>
        <View role="radiogroup" aria-label="Game to" style={styles.targets}>
          <AppText variant="help" color="muted" isDense>
            Game to
          </AppText>
          {GAME_TARGETS.map((target) => (
            <Chip
              key={target}
              role="radio"
              label={String(target)}
              aria-label={`Game to ${target}`}
              isSelected={target === gameTarget}
              onPress={() => selectGameTarget(target)}
              style={styles.targetChip}
            />
          ))}
        </View>
        <Button label="Type scores" variant="text" onPress={onSwitchMode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { ...layout.wrap, columnGap: 0, justifyContent: 'space-between' },
  targets: { ...layout.row, gap: 6 },
  targetChip: { paddingHorizontal: 8 },
});
