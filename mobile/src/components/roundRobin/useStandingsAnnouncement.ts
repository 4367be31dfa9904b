import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { explainFirstPlace, formatSide, type Scoreboard } from '../../format/roundRobin';
import { formatSignedNumber } from '../../format/text';

/** Reads the standings to a screen reader each time they change. */
export function useStandingsAnnouncement(scoreboard: Scoreboard): void {
  const rows = scoreboard.standings.map(
    ({ rank, playerId, won, pointDifference }) =>
      `${rank}, ${formatSide([playerId], scoreboard.people)}, won ${won}, ${formatSignedNumber(pointDifference)}.`,
  );
  const announcement = ['Standings:', ...rows, explainFirstPlace(scoreboard)].join(' ');
  const lastAnnouncementRef = useRef(announcement);

  useEffect(() => {
    if (announcement === lastAnnouncementRef.current) return;
    lastAnnouncementRef.current = announcement;
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
