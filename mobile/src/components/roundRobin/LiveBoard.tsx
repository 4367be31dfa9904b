import { isScored, MAX_DURATION_MIN, MINUTE_MS, type RoundRobinSession } from '@dinkbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDuration } from '../../format/dates';
import { formatWinners, type Scoreboard } from '../../format/roundRobin';
import { joinDetails } from '../../format/text';
import { useNow } from '../../hooks/useNow';
import { RefusalNotice } from '../sync/RefusalNotice';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/Screen';
import { SectionHeader } from '../ui/Section';
import { MatchList } from './MatchList';
import type { MatchProps } from './MatchRow';
import { StandingsTable } from './StandingsTable';
import { useScrollIntoView } from './useScrollIntoView';
import { useStandingsAnnouncement } from './useStandingsAnnouncement';

// Below this height, pinned standings would leave too little room for the current match.
const MIN_HEIGHT_FOR_PINNED_STANDINGS = 720;

interface LiveBoardProps extends Pick<MatchProps, 'onSelect'> {
  session: RoundRobinSession;
  scoreboard: Scoreboard;
  matchesHeaderTrailing: ReactNode;
}

/** The standings and matches of a running round robin. */
export function LiveBoard({
  session,
  scoreboard,
  matchesHeaderTrailing,
  onSelect,
}: LiveBoardProps) {
  const { height, fontScale } = useWindowDimensions();
  const { scrollRef, onViewportLayout, onTargetLayout } = useScrollIntoView();
  const elapsedMin = Math.floor((useNow().epochMs - Date.parse(session.startedAt)) / MINUTE_MS);
  const showsElapsedTime = elapsedMin > 0 && elapsedMin <= MAX_DURATION_MIN;
  const arePinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_STANDINGS;
  const { matches } = session.roundRobin;
  const currentMatch = matches.find((match) => !isScored(match));
  useStandingsAnnouncement(scoreboard);

  const standings = (
    <>
      <SectionHeader
        title="Standings"
        detail={joinDetails(session.courtName, showsElapsedTime && formatDuration(elapsedMin))}
      />
      <StandingsTable scoreboard={scoreboard} />
      <SectionHeader
        title={`Matches · ${scoreboard.scoredMatchCount} of ${matches.length}`}
        trailing={matchesHeaderTrailing}
      />
    </>
  );

  return (
    <>
      {arePinned && <View style={styles.pinned}>{standings}</View>}
      <ScrollBody
        scrollRef={scrollRef}
        onLayout={onViewportLayout}
        contentContainerStyle={styles.list}
      >
        {!arePinned && standings}
        <RefusalNotice recordId={session.id} />
        <MatchList
          matches={matches}
          people={scoreboard.people}
          currentMatchId={currentMatch?.id}
          onCurrentMatchLayout={onTargetLayout}
          onSelect={onSelect}
        />
        {!currentMatch && (
          <View onLayout={onTargetLayout}>
            <Notice
              icon="trophy"
              title={formatWinners(scoreboard)}
              message={
                onSelect ? 'Finish to save the result, or add a round.' : 'Every match is scored.'
              }
            />
          </View>
        )}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  list: { gap: spacing.small, paddingTop: 0, paddingBottom: spacing.medium },
});
