import type { HistoryEntry, PlayHistory } from '@dinkbook/core';

import type { CourtChoice } from '../../navigation/routes';

export const NO_COURT: CourtChoice = { courtId: null, courtText: null };

/** The choices that repeat an earlier session. */
export interface SessionTemplate {
  court: CourtChoice;
  partnerIds: string[];
  partnerNames: string[];
  durationMin: number;
  /** False when a player of that session is not among the viewer's partners. */
  hasAllPlayers: boolean;
}

export function createSessionTemplate({ session, people }: HistoryEntry): SessionTemplate {
  const partnerIds = people.flatMap((person) => person.ownPartnerId ?? []);
  return {
    court: { courtId: session.courtId, courtText: session.courtName },
    partnerIds,
    partnerNames: people.filter((person) => person.ownPartnerId).map((person) => person.name),
    durationMin: session.durationMin,
    hasAllPlayers: partnerIds.length === session.players.length - 1,
  };
}

export function findLastRoundRobinTemplate({ entries }: PlayHistory): SessionTemplate | undefined {
  const lastEntry = entries.find(
    (entry) => entry.session.roundRobin && createSessionTemplate(entry).hasAllPlayers,
  );
  return lastEntry && createSessionTemplate(lastEntry);
}

/** Prefers the viewer's own last logged session over a round robin or a partner's entry. */
export function findLastSessionTemplate({
  entries,
  input,
}: PlayHistory): SessionTemplate | undefined {
  const lastEntry =
    entries.find(
      ({ session }) => session.kind === 'casual' && session.creatorId === input.user.id,
    ) ?? entries[0];
  return lastEntry && createSessionTemplate(lastEntry);
}
