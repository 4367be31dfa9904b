import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { createPointIndex } from '../pointIndex';
import { getSearchKey } from '../searchKeys';
import { NEIGHBOUR_DISTANCE_KM } from './mergeNeighbours';
import type { Venue } from './types';

export interface StoredVenue extends Venue {
  id: string;
}

interface ImportPlan {
  addedVenues: StoredVenue[];
  updatedVenues: StoredVenue[];
  renamedCourtIds: string[];
}

function haveCompatibleNames(left: Venue, right: Venue): boolean {
  if (left.hasGeneratedName || right.hasGeneratedName) return true;
  return getSearchKey(left.name) === getSearchKey(right.name);
}

/** Pairs venues with stored ones, one to one: by a shared source id, else by position and name. */
function matchVenues(venues: readonly Venue[], storedVenues: readonly StoredVenue[]) {
  const matches = new Map<Venue, StoredVenue>();
  const unmatchedStoredVenues = new Set(storedVenues);

  function matchFirstCandidate(venue: Venue, candidates: StoredVenue[]): void {
    const match = candidates.find((candidate) => unmatchedStoredVenues.has(candidate));
    if (!match) return;
    unmatchedStoredVenues.delete(match);
    matches.set(venue, match);
  }

  const storedBySourceId = new Map(
    storedVenues.flatMap((stored) => stored.sourceIds.map((sourceId) => [sourceId, stored])),
  );
  for (const venue of venues) {
    const candidates = venue.sourceIds.flatMap((sourceId) => storedBySourceId.get(sourceId) ?? []);
    matchFirstCandidate(venue, candidates);
  }

  const storedIndex = createPointIndex([...unmatchedStoredVenues]);
  for (const venue of venues) {
    if (matches.has(venue)) continue;
    const neighbours = storedIndex.findWithin(venue, NEIGHBOUR_DISTANCE_KM);
    const candidates = neighbours.filter((neighbour) => haveCompatibleNames(venue, neighbour));
    matchFirstCandidate(venue, candidates);
  }
  return matches;
}

/** Fills the blanks of `venue` with what another file, or a suggestion, supplied for `stored`. */
function fillBlankFields(venue: Venue, stored: Venue): Venue {
  const { name, hasGeneratedName } = venue.hasGeneratedName ? stored : venue;
  const hasStreet = venue.address !== venue.locality;
  const { address, locality, regionAliases } = hasStreet ? venue : stored;
  return {
    ...venue,
    name,
    hasGeneratedName,
    address,
    locality,
    regionAliases,
    courtsCount: venue.courtsCount ?? stored.courtsCount,
    indoor: venue.indoor === 'unknown' ? stored.indoor : venue.indoor,
    bookingUrl: venue.bookingUrl ?? stored.bookingUrl,
  };
}

function buildUpdate(venue: Venue, stored: StoredVenue, fileSourceIds: Set<string>): StoredVenue {
  const otherSourceIds = stored.sourceIds.filter((sourceId) => !fileSourceIds.has(sourceId));
  return {
    ...(otherSourceIds.length > 0 ? fillBlankFields(venue, stored) : venue),
    id: stored.id,
    sourceIds: [...venue.sourceIds, ...otherSourceIds].sort(),
  };
}

export function planImport(
  venues: readonly Venue[],
  storedVenues: readonly StoredVenue[],
): ImportPlan {
  const matches = matchVenues(venues, storedVenues);
  const fileSourceIds = new Set(venues.flatMap((venue) => venue.sourceIds));
  const plan: ImportPlan = { addedVenues: [], updatedVenues: [], renamedCourtIds: [] };
  for (const venue of venues) {
    const stored = matches.get(venue);
    if (!stored) {
      plan.addedVenues.push({ ...venue, id: randomUUID() });
      continue;
    }
    const update = buildUpdate(venue, stored, fileSourceIds);
    if (!isDeepStrictEqual(update, stored)) plan.updatedVenues.push(update);
    if (update.name !== stored.name) plan.renamedCourtIds.push(stored.id);
  }
  return plan;
}
