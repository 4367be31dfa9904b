import { MINUTE_MS, type Session } from '@dinkbook/core';

import type { WorkoutInterval } from '../../platform/health';

export function qualifiesForWorkout(session: Session, userId: string): boolean {
  const isComplete = session.roundRobin === null || session.roundRobin.state === 'finished';
  return isComplete && session.creatorId === userId && !session.healthOptOut;
}

/** Returns the ISO 8601 interval, `start/end`, that `session` spans. */
export function formatSessionInterval({ startedAt, durationMin }: Session): string {
  const start = new Date(startedAt);
  const end = new Date(start.getTime() + durationMin * MINUTE_MS);
  return `${start.toISOString()}/${end.toISOString()}`;
}

export function parseInterval(interval: string): WorkoutInterval {
  const [start = '', end = ''] = interval.split('/');
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}
