import { MAX_COURT_TEXT_LENGTH } from '@dinkbook/core';

import { findNearestTown, MAX_TOWN_DISTANCE_KM, type Town } from '../gazetteer';
import { buildLocalityColumns } from '../localityColumns';
import { truncateText } from '../truncateText';
import { mergeNeighbours } from './mergeNeighbours';
import type { ImportProblem, SourceRecord, Venue } from './types';

function resolveTown(record: SourceRecord): Town | undefined {
  const { city, region, country } = record;
  const nearestTown = city && region && country ? undefined : findNearestTown(record);
  const name = city ?? nearestTown?.name;
  if (!name) return undefined;
  return {
    name,
    region: region ?? nearestTown?.region ?? null,
    country: country ?? nearestTown?.country ?? null,
  };
}

function createVenue(record: SourceRecord, town: Town): Venue {
  const { locality, regionAliases } = buildLocalityColumns(town);
  const streetName = record.street?.replace(/^\d+ /, '');
  const generatedName = `${streetName ?? town.name} courts`;
  return {
    sourceIds: record.sourceIds,
    name: record.name ?? truncateText(generatedName, MAX_COURT_TEXT_LENGTH),
    hasGeneratedName: record.name === null,
    address: record.street ? `${record.street}, ${locality}` : locality,
    locality,
    regionAliases,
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
