import { createPairings, type Person } from '@dinkbook/core';

import { Section } from '../ui/Section';
import { MatchList } from './MatchList';

/** The matches that 3 or 4 `players` would play. */
export function MatchPreview({ players }: { players: readonly Person[] }) {
  const people = new Map(players.map((person, index) => [String(index), person]));
  const matches = createPairings([...people.keys()]).map((pairing, index) => ({
    ...pairing,
    id: String(index),
    order: index + 1,
    scoreA: null,
    scoreB: null,
  }));
  return (
    <Section
      title="Matches"
      detail={players.length === 4 ? 'Doubles · partners rotate' : 'Singles · one sits out'}
    >
      <MatchList matches={matches} people={people} />
    </Section>
  );
}
