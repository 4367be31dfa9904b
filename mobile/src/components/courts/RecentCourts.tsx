import { listPlayedCourts, type PlayedCourt } from '@dinkbook/core';
import { useMemo, type ReactNode } from 'react';

import { formatCount } from '../../format/text';
import { useFocusedPlayHistory } from '../../hooks/usePlayHistory';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Section } from '../ui/Section';
import { CourtRow } from './CourtRow';

const MAX_RECENT_COURTS = 10;

interface RecentCourtsProps {
  /** Called for a tap on a directory court. Without it, as when offline, a tap logs a session. */
  onSearch?: (courtName: string) => void;
  emptyState: ReactNode;
}

/** The courts of the viewer's own history, which need no connection. */
export function RecentCourts({ onSearch, emptyState }: RecentCourtsProps) {
  const navigation = useAppNavigation();
  const history = useFocusedPlayHistory();
  const courts = useMemo(() => listPlayedCourts(history).slice(0, MAX_RECENT_COURTS), [history]);

  function logSession({ courtId, name }: PlayedCourt) {
    navigation.navigate('LogSession', { court: { courtId, courtText: name } });
  }

  if (courts.length === 0) return emptyState;
  return (
    <Section title="Recent courts">
      {courts.map((court) => (
        <CourtRow
          key={court.key}
          leading={<IconTile name="time" tone="violet" />}
          name={court.name}
          subtitle={formatCount(court.sessionCount, 'session')}
          action={
            <Button
              label="Log"
              aria-label={`Log a session at ${court.name}`}
              variant="secondary"
              isCompact
              onPress={() => logSession(court)}
            />
          }
          onPress={() => (onSearch && court.courtId ? onSearch(court.name) : logSession(court))}
        />
      ))}
    </Section>
  );
}
