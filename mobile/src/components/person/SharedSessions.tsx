import type { HistoryEntry, ZonedTime } from '@dinkbook/core';
import { useState } from 'react';

import { SessionCard } from '../session/SessionCard';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

export function SharedSessions({
  entries,
  now,
}: {
  entries: readonly HistoryEntry[];
  now: ZonedTime;
}) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Section title="Sessions together">
      {entries.slice(0, visibleCount).map((entry) => (
        <SessionCard key={entry.session.id} entry={entry} now={now} />
      ))}
      {entries.length > visibleCount && (
        <Button
          label="Show earlier sessions"
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
