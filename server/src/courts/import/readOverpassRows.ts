import { isHttpsUrl, type CourtSetting } from '@dinkbook/core';

import { CommandError } from '../CommandError';
import { isPrivateAccess, type SourceRow } from './parseSourceRows';

type Tags = Partial<Record<string, string>>;

interface OverpassPoint {
  lat?: unknown;
  lon?: unknown;
}

interface OverpassElement extends OverpassPoint {
  type?: string;
  id?: number;
  /** Ways and relations have it when the query ends in `out center`. */
  center?: OverpassPoint | null;
  tags?: Record<string, unknown> | null;
}

interface OverpassResponse {
  elements?: (OverpassElement | null)[];
  /** Overpass reports a timeout here, beside the elements that it had found until then. */
  remark?: string;
}

const COUNT_TAGS = ['pickleball:courts', 'courts', 'pitch:count', 'quantity'];
const BOOKING_URL_TAGS = ['website:booking', 'reservation:website', 'reservation:url'];

function parseResponse(text: string): OverpassResponse {
  try {
    return JSON.parse(text) as OverpassResponse;
  } catch (error) {
    throw new CommandError(`The file is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

function readTags(element: OverpassElement): Tags {
  const entries = Object.entries(element.tags ?? {}).filter(([, value]) => value !== null);
  return Object.fromEntries(entries.map(([key, value]) => [key, String(value).trim()]));
}

function readCourtsCount(tags: Tags, isPitch: boolean): string | undefined {
  const taggedCount = COUNT_TAGS.map((key) => tags[key]).find((value = '') =>
    /^\d{1,2}$/.test(value),
  );
  return taggedCount ?? (isPitch ? '1' : undefined);
}

function readSetting(tags: Tags, isPitch: boolean): CourtSetting {
  const isInBuilding = [tags.indoor, tags.building].some((value) => value && value !== 'no');
  if (isInBuilding || tags.location === 'indoor' || tags.leisure === 'sports_hall') return 'indoor';
  return isPitch || tags.indoor === 'no' ? 'outdoor' : 'unknown';
}

/** A plain website counts as a booking link only where the venue takes reservations. */
function readBookingUrl(tags: Tags): string | undefined {
  const takesReservations = ['yes', 'required', 'recommended'].includes(tags.reservation ?? '');
  const keys = takesReservations ? [...BOOKING_URL_TAGS, 'website'] : BOOKING_URL_TAGS;
  return keys.map((key) => tags[key]).find((url = '') => isHttpsUrl(url));
}

function readStreet(tags: Tags): string | undefined {
  return tags['addr:street'] && `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`;
}

function createSourceRow(element: OverpassElement, tags: Tags, index: number): SourceRow {
  const elementId = element.type && element.id ? `${element.type}/${element.id}` : undefined;
  const { lat, lon } = element.center ?? element;
  const isPitch = tags.leisure === 'pitch';
  return {
    fileLocation: elementId ?? `element ${index + 1}`,
    fields: {
      source_id: elementId && `osm:${elementId}`,
      name: tags.name,
      street: readStreet(tags),
      city: tags['addr:city'],
      region: tags['addr:state'] ?? tags['addr:province'],
      country: tags['addr:country'],
      lat,
      lng: lon,
      courts_count: readCourtsCount(tags, isPitch),
      indoor: readSetting(tags, isPitch),
      booking_url: readBookingUrl(tags),
    },
    isPrivate: isPrivateAccess(tags.access),
    isFacility: !isPitch,
    syntaxError: lat === undefined ? 'no coordinates; end the query with "out center;"' : undefined,
  };
}

/** Reads the pickleball elements. Others, such as the corner nodes of a way, are ignored. */
export function readOverpassRows(text: string): SourceRow[] {
  const { elements, remark } = parseResponse(text);
  if (!Array.isArray(elements)) {
    throw new CommandError('The JSON has no "elements" array. Export raw Overpass JSON.');
  }
  if (String(remark).includes('error')) {
    throw new CommandError(`The Overpass download is incomplete: ${remark}`);
  }
  return elements.flatMap((element, index) => {
    const tags = readTags(element ?? {});
    const isPickleball = /pickleball/i.test(tags.sport ?? '');
    return element && isPickleball ? createSourceRow(element, tags, index) : [];
  });
}
