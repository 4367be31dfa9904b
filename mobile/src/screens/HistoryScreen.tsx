import { findPerson, listHistoryMonths } from '@dinkbook/core';
import { useMemo, useState } from 'react';

import { HistoryFilters, type HistoryFilterChoices } from '../components/history/HistoryFilters';
import { HistoryList } from '../components/history/HistoryList';
import { NoSessionsState } from '../components/session/NoSessionsState';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useFocusedPlayHistory } from '../hooks/usePlayHistory';

export function HistoryScreen() {
  const history = useFocusedPlayHistory();
  const [filters, setFilters] = useState<HistoryFilterChoices>({});
  // A person's key changes when they are linked or joined to another.
  const personKey =
    filters.person && (findPerson(history, filters.person.key) ?? filters.person).key;
  const courtKey = filters.court?.key;
  const months = useMemo(
    () => listHistoryMonths(history, { personKey, courtKey }),
    [history, personKey, courtKey],
  );
  const hasSessions = history.entries.length > 0;

  const emptyState = hasSessions ? (
    <EmptyState
      icon="funnel"
      tone="violet"
      title="No sessions match"
      message="Try another partner or court."
    >
      <Button label="Clear filters" variant="secondary" onPress={() => setFilters({})} />
    </EmptyState>
  ) : (
    <NoSessionsState
      icon="time"
      tone="violet"
      message="Everything that you or your partners log shows up here."
    />
  );

  return (
    <Screen header={<TabHeader title="History" />}>
      {hasSessions && <HistoryFilters choices={filters} onChange={setFilters} />}
      {/* The key resets the scroll position when a filter changes. */}
      <HistoryList key={`${personKey}/${courtKey}`} months={months} emptyState={emptyState} />
    </Screen>
  );
}
