import { MAX_COURT_TEXT_LENGTH } from '@dinkbook/core';

import {
  buildLocalityColumns,
  findNearestTown,
  MAX_TOWN_DISTANCE_KM,
  type Town,
} from '../gazetteer';
import { truncateText } from '../truncateText';
import { mergeNeighbours } from './mergeNeighbours';
import type { ImportProblem, SourceRecord, Venue } from './types';

function resolveTown(record: SourceRecord): Town | undefined {
  if (record.city && record.region) return { name: record.city, region: record.region };
  const nearestTown = findNearestTown(record);
  const name = record.city ?? nearestTown?.name;
  return name ? { name, region: record.region ?? nearestTown?.region ?? null } : undefined;
}

function createVenue(record: SourceRecord, town: Town): Venue {
  const { locality, regionName } = buildLocalityColumns(town);
  const streetName = record.street?.replace(/^\d+ /, '');
  const generatedName = `${streetName ?? town.name} courts`;
  return {
    sourceIds: record.sourceIds,
    name: record.name ?? truncateText(generatedName, MAX_COURT_TEXT_LENGTH),
    hasGeneratedName: record.name === null,
    address: record.street ? `${record.street}, ${locality}` : locality,
    locality,
    regionName,
    lat: record.lat,
    lng: record.lng,
    courtsCount: record.courtsCount,
    indoor: record.indoor,
    bookingUrl: record.bookingUrl,
  };
}

/** Merges neighbouring `records`, then gives each venue its town, address and name. */
export function buildVenues(records: readonly SourceRecord[]) {
  const venues: Venue[] = [];
  const problems: ImportProblem[] = [];
  for (const record of mergeNeighbours(records)) {
    const town = resolveTown(record);
    if (town) {
      venues.push(createVenue(record, town));
    } else {
      const cause = `no town within ${MAX_TOWN_DISTANCE_KM} km; check lat and lng, or fill in city`;
      problems.push({ fileLocation: record.fileLocation, cause });
    }
  }
  return { venues, problems };
}
