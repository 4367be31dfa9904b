import { MAX_ROUND_ROBIN_PLAYERS, MIN_ROUND_ROBIN_PLAYERS } from '@dinkbook/core';
import { useMemo, useState } from 'react';

import { PartnerPicker } from '../components/partners/PartnerPicker';
import { MatchPreview } from '../components/roundRobin/MatchPreview';
import { useStartRoundRobin } from '../components/roundRobin/useStartRoundRobin';
import { CourtPicker } from '../components/session/CourtPicker';
import { findLastRoundRobinTemplate, NO_COURT } from '../components/session/sessionTemplates';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { StackHeader } from '../components/ui/Header';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { ShortcutCard } from '../components/ui/ShortcutCard';
import { joinDetails } from '../format/text';
import { useUser } from '../hooks/useAccountSelector';
import { usePlayHistory } from '../hooks/usePlayHistory';
import type { ScreenProps } from '../navigation/routes';

function getPlayerCountError(playerCount: number): string | null {
  if (playerCount < MIN_ROUND_ROBIN_PLAYERS) {
    const missingCount = MIN_ROUND_ROBIN_PLAYERS - playerCount;
    return `A round robin takes 3 or 4 players. Pick ${missingCount} or ${missingCount + 1} more.`;
  }
  if (playerCount > MAX_ROUND_ROBIN_PLAYERS) {
    return `A round robin takes 3 or 4 players. Remove ${playerCount - MAX_ROUND_ROBIN_PLAYERS}.`;
  }
  return null;
}

export function NewRoundRobinScreen({ route }: ScreenProps<'NewRoundRobin'>) {
  const history = usePlayHistory();
  const user = useUser();
  const startRoundRobin = useStartRoundRobin();
  const [pickedIds, setPickedIds] = useState(route.params?.partnerIds ?? []);
  // A pull can delete a partner who is already picked.
  const partnerIds = pickedIds.filter((id) => history.directory.findKnownPerson(id));
  const [court, setCourt] = useState(route.params?.court ?? NO_COURT);
  const lastGroup = useMemo(() => findLastRoundRobinTemplate(history), [history]);
  const players = [user.id, ...partnerIds].flatMap(
    (id) => history.directory.findKnownPerson(id) ?? [],
  );
  const playerCountError = getPlayerCountError(players.length);

  const footer = (
    <>
      {playerCountError !== null && (
        <AppText accessibilityLiveRegion="polite" variant="help" color="muted" align="center">
          {playerCountError}
        </AppText>
      )}
      <Button
        label="Start"
        disabled={playerCountError !== null}
        accessibilityHint={playerCountError ?? undefined}
        onPress={() => startRoundRobin.run(partnerIds, court)}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title="New round robin" />} footer={footer}>
      <ScrollBody>
        {lastGroup && (
          <ShortcutCard
            icon="play-circle"
            title="Start with the last group"
            detail={joinDetails(
              ['You', ...lastGroup.partnerNames].join(', '),
              lastGroup.court.courtText,
            )}
            onPress={() => startRoundRobin.run(lastGroup.partnerIds, lastGroup.court)}
          />
        )}
        <Section title="Players" detail={`${players.length} picked`}>
          <PartnerPicker selectedIds={partnerIds} onChange={setPickedIds} showsViewer />
        </Section>
        {playerCountError === null && <MatchPreview players={players} />}
        <Section title="Court (optional)">
          <CourtPicker value={court} onChange={setCourt} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
