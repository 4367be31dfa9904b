import type { PlayHistory } from './types';

export interface PlayedCourt {
  /** Equal to the `courtKey` of the court's entries. */
  key: string;
  /** The directory court last picked under this name. */
  courtId: string | null;
  name: string;
  sessionCount: number;
}

/** Lists the courts, most recent first. A typed name and a directory court of that name are one. */
export function listPlayedCourts({ outings }: Pick<PlayHistory, 'outings'>): PlayedCourt[] {
  const courtByKey = new Map<string, PlayedCourt>();
  for (const { entries } of outings) {
    const countedCourts: PlayedCourt[] = [];
    for (const { courtKey, session } of entries) {
      if (courtKey === null || session.courtName === null) continue;
      let court = courtByKey.get(courtKey);
      if (!court) {
        court = { key: courtKey, courtId: null, name: session.courtName, sessionCount: 0 };
        courtByKey.set(courtKey, court);
      }
      court.courtId ??= session.courtId;
      if (!countedCourts.includes(court)) court.sessionCount += 1;
      countedCourts.push(court);
    }
  }
  return [...courtByKey.values()];
}
