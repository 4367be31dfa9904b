import { addRound, canAddRound, type RoundRobinSession } from '@dinkbook/core';
import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../context/appContexts';
import { useIsSyncFailing } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import { SyncBadge } from '../sync/SyncBadge';
import { Button, ButtonRow } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { StackHeader } from '../ui/Header';
import { layout } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { Screen } from '../ui/Screen';
import { SectionLink } from '../ui/Section';
import { LiveBoard } from './LiveBoard';
import type { MatchSelection } from './matchSides';
import { ScoreSheet } from './ScoreSheet';
import { useEndRoundRobin } from './useEndRoundRobin';
import { useScoreboard } from './useScoreboard';
import { useScoreRecorder } from './useScoreRecorder';
import { useUpdateRoundRobin } from './useUpdateRoundRobin';

/** A running round robin as its creator sees it. */
export function ScorekeeperView({ session }: { session: RoundRobinSession }) {
  const { createId } = useAdapters();
  const scoreboard = useScoreboard(session);
  const isSyncFailing = useIsSyncFailing();
  const [selection, setSelection] = useState<MatchSelection | null>(null);
  const { saveScore, undoLastScore } = useScoreRecorder(session);
  const { finish, discard } = useEndRoundRobin(session);
  const updateRoundRobin = useUpdateRoundRobin(session.id);
  const appendRound = useAction(() => updateRoundRobin((current) => addRound(current, createId)));
  const { matches } = session.roundRobin;

  const menuButton = (
    <MenuButton
      title="Round robin"
      items={[
        { icon: 'trash', label: 'Discard round robin', isDestructive: true, onPress: discard.run },
      ]}
    />
  );
  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button
          label="Add a round"
          variant="secondary"
          disabled={!canAddRound(session.roundRobin)}
          onPress={appendRound.run}
          style={layout.fill}
        />
        <Button
          label="Finish"
          variant={scoreboard.scoredMatchCount === matches.length ? 'primary' : 'secondary'}
          onPress={finish.run}
          style={layout.fill}
        />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <Screen header={<StackHeader title="Round robin" trailing={menuButton} />} footer={footer}>
      <LiveBoard
        session={session}
        scoreboard={scoreboard}
        onSelect={setSelection}
        matchesHeaderTrailing={
          <View style={layout.row}>
            {isSyncFailing && <SyncBadge recordId={session.id} />}
            {undoLastScore && (
              <SectionLink
                label="Undo"
                aria-label="Undo last score"
                icon="arrow-undo"
                onPress={undoLastScore}
              />
            )}
          </View>
        }
      />
      {selection && (
        <ScoreSheet
          matches={matches}
          selection={selection}
          people={scoreboard.people}
          canClear
          onSave={saveScore}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
