import type { CourtSetting } from '@dinkbook/core';

import { createPointIndex } from '../pointIndex';
import { getSearchKey } from '../searchKeys';
import type { SourceRecord } from './types';

export const NEIGHBOUR_DISTANCE_KM = 0.12;

/** The first record of a group gives the venue its name and position. */
type RecordGroup = [SourceRecord, ...SourceRecord[]];

/** "Court 3" and "Pickleball Courts" label a pitch and do not name its venue. */
const PITCH_LABEL_PATTERN = /^(pickle ?ball)? ?(courts?)? ?(\d+|\b[a-z])?$/;

function removePitchLabel(record: SourceRecord): SourceRecord {
  const isPitchLabel = PITCH_LABEL_PATTERN.test(getSearchKey(record.name ?? ''));
  return isPitchLabel ? { ...record, name: null } : record;
}

/** Returns the connected components of the graph whose edges join neighbouring records. */
function findClusters(records: readonly SourceRecord[]): RecordGroup[] {
  const recordIndex = createPointIndex(records);
  const unvisitedRecords = new Set(records);
  const clusters = [];
  for (const firstRecord of unvisitedRecords) {
    unvisitedRecords.delete(firstRecord);
    const cluster: RecordGroup = [firstRecord];
    // A breadth-first search: the loop also visits the records that it appends.
    for (const member of cluster) {
      for (const neighbour of recordIndex.findWithin(member, NEIGHBOUR_DISTANCE_KM)) {
        if (unvisitedRecords.delete(neighbour)) cluster.push(neighbour);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Keeps differently named venues apart. An unnamed record joins the nearest named one. */
function splitByName(cluster: RecordGroup): RecordGroup[] {
  const groupsByName = new Map<string, RecordGroup>();
  for (const record of cluster) {
    if (!record.name) continue;
    const nameKey = getSearchKey(record.name);
    const group = groupsByName.get(nameKey);
    if (group) group.push(record);
    else groupsByName.set(nameKey, [record]);
  }
  const groups = [...groupsByName.values()];
  if (groups.length === 0) return [cluster];

  const groupIndex = createPointIndex(groups.map((group) => ({ ...group[0], group })));
  for (const record of cluster) {
    if (!record.name) groupIndex.findNearest(record)?.group.push(record);
  }
  return groups;
}

function mergeCourtsCounts(group: RecordGroup): number | null {
  let pitchTotal = 0;
  let facilityTotal = 0;
  for (const { isFacility, courtsCount } of group) {
    if (isFacility) facilityTotal = Math.max(facilityTotal, courtsCount ?? 0);
    else pitchTotal += courtsCount ?? 0;
  }
  return Math.max(pitchTotal, facilityTotal) || null;
}

function mergeSettings(group: RecordGroup): CourtSetting {
  // The pitches inside a hall rarely have an indoor tag of their own.
  if (group.some(({ isFacility, indoor }) => isFacility && indoor === 'indoor')) return 'indoor';
  const knownSettings = group.map(({ indoor }) => indoor).filter((indoor) => indoor !== 'unknown');
  return new Set(knownSettings).size > 1 ? 'both' : (knownSettings[0] ?? 'unknown');
}

function findFirstValue(
  group: RecordGroup,
  field: 'street' | 'city' | 'region' | 'country' | 'bookingUrl',
) {
  return group.find((record) => record[field])?.[field] ?? null;
}

function mergeGroup(group: RecordGroup): SourceRecord {
  return {
    ...group[0],
    sourceIds: group.flatMap((record) => record.sourceIds).sort(),
    street: findFirstValue(group, 'street'),
    city: findFirstValue(group, 'city'),
    region: findFirstValue(group, 'region'),
    country: findFirstValue(group, 'country'),
    bookingUrl: findFirstValue(group, 'bookingUrl'),
    courtsCount: mergeCourtsCounts(group),
    indoor: mergeSettings(group),
  };
}

/** Returns one record for each venue. The result does not depend on the order of `records`. */
export function mergeNeighbours(records: readonly SourceRecord[]): SourceRecord[] {
  const sortedRecords = records
    .map(removePitchLabel)
    .sort((left, right) => (left.sourceIds.join() < right.sourceIds.join() ? -1 : 1));
  return findClusters(sortedRecords).flatMap(splitByName).map(mergeGroup);
}
