import { splitIntoRounds, type Match } from '@dinkbook/core';
import { Fragment } from 'react';
import type { ViewProps } from 'react-native';

import { AppText } from '../ui/AppText';
import { CurrentMatchCard } from './CurrentMatchCard';
import { MatchRow, type MatchProps } from './MatchRow';

interface MatchListProps extends Omit<MatchProps, 'match'> {
  matches: readonly Match[];
  currentMatchId?: string;
  onCurrentMatchLayout?: ViewProps['onLayout'];
}

export function MatchList({
  matches,
  currentMatchId,
  onCurrentMatchLayout,
  ...matchProps
}: MatchListProps) {
  const rounds = splitIntoRounds(matches);
  return rounds.map((round, roundIndex) => (
    <Fragment key={roundIndex}>
      {rounds.length > 1 && (
        <AppText role="heading" variant="caption" color="muted" align="center">
          Round {roundIndex + 1}
        </AppText>
      )}
      {round.map((match) =>
        match.id === currentMatchId ? (
          <CurrentMatchCard
            key={match.id}
            {...matchProps}
            match={match}
            onLayout={onCurrentMatchLayout}
          />
        ) : (
          <MatchRow key={match.id} {...matchProps} match={match} />
        ),
      )}
    </Fragment>
  ));
}
