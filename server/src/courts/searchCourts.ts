import { compareNames, MAX_COURT_RESULTS, type Court } from '@dinkbook/core';
import { literal, Op, type FindOptions, type WhereOptions } from 'sequelize';

import type { Database } from '../db/database';
import type { CourtRow } from '../db/models/courts';
import { getDistanceKm, type Coordinates } from './coordinates';
import { getSearchKey, listTypoKeys, splitSearchWords } from './searchKeys';

export interface SearchScope {
  database: Database;
  /** The account whose own pending courts are included. */
  viewerId: string;
}

interface SearchArea extends Coordinates {
  radiusKm: number;
}

type CourtCondition = WhereOptions<CourtRow>;

const EARTH_RADIUS_KM = 6371;

/** As in "pickleball courts in Austin". A final "in" is kept, because it abbreviates Indiana. */
const STOP_WORD_PATTERN = /\b(pickleball|courts?|usa?|united states|(in|near)(?= ))\b/g;

const WIRE_ATTRIBUTES: (keyof Court)[] = [
  'id',
  'name',
  'address',
  'lat',
  'lng',
  'courtsCount',
  'indoor',
  'bookingUrl',
  'status',
];

async function findCourts(
  { database, viewerId }: SearchScope,
  conditions: CourtCondition[],
  options: Pick<FindOptions, 'order' | 'bind'> = {},
): Promise<Court[]> {
  const isVisible = { [Op.or]: [{ status: 'approved' }, { addedBy: viewerId }] };
  const rows = await database.Court.findAll({
    ...options,
    attributes: WIRE_ATTRIBUTES,
    where: { [Op.and]: [isVisible, ...conditions] },
    limit: MAX_COURT_RESULTS,
    raw: true,
  });
  return rows.map((row) => ({ ...row, distanceKm: null }));
}

function removeStopWords(text: string): string {
  const searchKey = getSearchKey(text);
  return searchKey.replace(STOP_WORD_PATTERN, '').trim() || searchKey;
}

function matchPrefixes(words: string[]): CourtCondition {
  return { wordPrefixes: { [Op.contains]: words } };
}

function matchPrefixOrTypo(word: string): CourtCondition {
  return { [Op.or]: [matchPrefixes([word]), { typoKeys: { [Op.overlap]: listTypoKeys(word) } }] };
}

/** Every word of `text` must match. Typos are allowed only when nothing matches without them. */
async function findByWords(
  text: string,
  findMatches: (conditions: CourtCondition[]) => Promise<Court[]>,
): Promise<Court[]> {
  const words = splitSearchWords(removeStopWords(text));
  if (words.length === 0) return [];
  const prefixMatches = await findMatches([matchPrefixes(words)]);
  return prefixMatches.length > 0 ? prefixMatches : findMatches(words.map(matchPrefixOrTypo));
}

function findByKeyPrefix(scope: SearchScope, attribute: 'localityKey' | 'nameKey', text: string) {
  const pattern = `${getSearchKey(text).replace(/[%_]/g, '\\$&')}%`;
  return findCourts(scope, [{ [attribute]: { [Op.like]: pattern } }], {
    order: [attribute, 'nameKey'],
  });
}

/**
 * Ranks the courts of a town that starts with `text` first, then names that start with it, then
 * other matches. Each rank is a limited query, so that a common word never sorts the whole table.
 */
export async function searchCourtsByText(scope: SearchScope, text: string): Promise<Court[]> {
  const wordMatches = await findByWords(text, (conditions) => findCourts(scope, conditions));
  if (wordMatches.length === 0) return [];
  const rankedCourts = [
    ...(await findByKeyPrefix(scope, 'localityKey', removeStopWords(text))),
    ...(await findByKeyPrefix(scope, 'nameKey', text)),
    ...wordMatches.sort((left, right) => compareNames(left.name, right.name)),
  ];
  const courtsById = new Map(rankedCourts.map((court) => [court.id, court]));
  return [...courtsById.values()].slice(0, MAX_COURT_RESULTS);
}

/** Returns the courts in `area` that match `text`, if there is any, nearest first. */
export async function searchCourtsInArea(
  scope: SearchScope,
  area: SearchArea,
  text: string | null,
): Promise<Court[]> {
  const origin = 'to_unit_vector($lat, $lng)';
  const chordLength = 2 * Math.sin(area.radiusKm / EARTH_RADIUS_KM / 2);
  // The bounding cube ends the index scan, and the distance test then removes its corners.
  const isInArea = literal(
    `unit_vector <@ cube_enlarge(${origin}, $chordLength, 3) AND unit_vector <-> ${origin} <= $chordLength`,
  );
  const findNearest = (conditions: CourtCondition[]) =>
    findCourts(scope, [isInArea, ...conditions], {
      order: literal(`unit_vector <-> ${origin}`),
      bind: { lat: area.lat, lng: area.lng, chordLength },
    });

  const courts = await (text ? findByWords(text, findNearest) : findNearest([]));
  return courts.map((court) => ({
    ...court,
    distanceKm: getDistanceKm(area, court as Coordinates),
  }));
}
