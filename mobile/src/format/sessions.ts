import {
  FORMER_PLAYER_NAME,
  type HistoryEntry,
  type Person,
  type Session,
  type ZonedTime,
} from '@dinkbook/core';

import { formatClockTime, formatDay, formatDuration } from './dates';
import { joinDetails } from './text';

export function formatSessionKind(session: Session): string {
  return session.kind === 'round_robin' ? 'Round robin' : 'Session';
}

export function formatSessionTitle(session: Session): string {
  return session.courtName ?? formatSessionKind(session);
}

/** "Tue · 8:30 AM · 55 min". */
export function formatSessionTime(
  { start, session }: HistoryEntry,
  now: ZonedTime,
  uses24HourClock: boolean,
): string {
  return joinDetails(
    formatDay(start, now),
    formatClockTime(start, uses24HourClock),
    formatDuration(session.durationMin),
  );
}

export function findCreator(session: Session, people: readonly Person[]): Person | undefined {
  return people.find((person) => person.userId === session.creatorId);
}

/** `people` must hold the creator, as it does for every session that someone else logged. */
export function formatCreatorName(session: Session, people: readonly Person[]): string {
  return findCreator(session, people)?.name ?? FORMER_PLAYER_NAME;
}
