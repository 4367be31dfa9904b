import { findSameOutingEntry } from '@dinkbook/core';
import { useWatch, type Control } from 'react-hook-form';

import { useAdapters } from '../../context/appContexts';
import { formatCreatorName } from '../../format/sessions';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Notice } from '../ui/Notice';
import { resolveStart, type SessionFormValues } from './sessionFormValues';

interface SameOutingNoticeProps {
  control: Control<SessionFormValues>;
  sessionId: string;
}

export function SameOutingNotice({ control, sessionId }: SameOutingNoticeProps) {
  const { clock } = useAdapters();
  const history = usePlayHistory();
  const [start, durationMin, partnerIds] = useWatch({
    control,
    name: ['start', 'durationMin', 'partnerIds'],
  });
  const entry = findSameOutingEntry(history, {
    sessionId,
    startMs: resolveStart({ start, durationMin }, clock).epochMs,
    durationMin,
    userIds: partnerIds.flatMap((id) => history.directory.findKnownPerson(id)?.userId ?? []),
  });
  if (!entry) return null;
  return (
    <Notice
      isDense
      icon="people"
      tone="primary"
      title={`${formatCreatorName(entry.session, entry.people)} already logged this`}
      message="You have the credit. If you save too, it still counts once."
    />
  );
}
