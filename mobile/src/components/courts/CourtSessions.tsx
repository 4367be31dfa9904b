import { useMemo } from 'react';

import { useNow } from '../../hooks/useNow';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { SessionCard } from '../session/SessionCard';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const MAX_SESSION_COUNT = 3;

export function CourtSessions({ courtId }: { courtId: string }) {
  const { entries } = usePlayHistory();
  const now = useNow();
  const latestEntries = useMemo(
    () => entries.filter(({ session }) => session.courtId === courtId).slice(0, MAX_SESSION_COUNT),
    [entries, courtId],
  );
  return (
    <Section title="Your latest sessions here">
      {latestEntries.map((entry) => (
        <SessionCard key={entry.session.id} entry={entry} now={now} />
      ))}
      {latestEntries.length === 0 && (
        <CardList>
          <ListRow
            leading={<IconTile name="time" tone="neutral" />}
            title="None yet"
            subtitle="Log a session after you play and it shows up here."
          />
        </CardList>
      )}
    </Section>
  );
}
