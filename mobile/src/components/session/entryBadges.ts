import { computeStandings, type HistoryEntry, type Session } from '@dinkbook/core';

import { findCreator } from '../../format/sessions';
import type { BadgeProps } from '../ui/Badge';

const ORDINALS = ['1st', '2nd', '3rd', '4th'];

function getResultBadge({ roundRobin, players }: Session, viewerId: string): BadgeProps | null {
  if (!roundRobin) return null;
  if (roundRobin.state === 'abandoned') return { label: 'Abandoned' };
  const viewerPlayer = players.find((player) => player.userId === viewerId);
  const standing = computeStandings(
    players.map((player) => player.id),
    roundRobin.matches,
  ).find(({ playerId }) => playerId === viewerPlayer?.id);
  if (!standing) return null;
  const label = `${ORDINALS[standing.rank - 1]} of ${players.length}`;
  return standing.rank === 1 ? { label, tone: 'notice', icon: 'trophy' } : { label };
}

export function getSharingBadges(entry: HistoryEntry): BadgeProps[] {
  const badges: BadgeProps[] = [];
  const creator = findCreator(entry.session, entry.people);
  if (creator) badges.push({ label: `Logged by ${creator.name}`, tone: 'primary' });
  if (entry.isCountedOnce) badges.push({ label: 'Counted once', tone: 'violet' });
  return badges;
}

export function getEntryBadges(entry: HistoryEntry, viewerId: string): BadgeProps[] {
  const resultBadge = getResultBadge(entry.session, viewerId);
  return [...(resultBadge ? [resultBadge] : []), ...getSharingBadges(entry)];
}
