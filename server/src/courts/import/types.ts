import type { CourtSetting } from '@dinkbook/core';

import type { Coordinates } from '../coordinates';

/** A CSV row or an OpenStreetMap element, or several neighbouring ones merged. */
export interface SourceRecord extends Coordinates {
  /** Where the record starts in its file, as in "line 12" or "way/123". */
  fileLocation: string;
  sourceIds: string[];
  name: string | null;
  street: string | null;
  city: string | null;
  region: string | null;
  /** An ISO 3166-1 alpha-2 code. */
  country: string | null;
  courtsCount: number | null;
  /** True for a sports centre, whose `courtsCount` includes the pitches mapped inside it. */
  isFacility: boolean;
  indoor: CourtSetting;
  bookingUrl: string | null;
}

/** The columns of a court that an import sets. */
export interface Venue extends Coordinates {
  sourceIds: string[];
  name: string;
  hasGeneratedName: boolean;
  address: string;
  locality: string;
  regionAliases: string | null;
  courtsCount: number | null;
  indoor: CourtSetting;
  bookingUrl: string | null;
}

export interface ImportProblem {
  fileLocation: string;
  cause: string;
}

export interface ParsedCourtFile {
  venues: Venue[];
  problems: ImportProblem[];
  privateCount: number;
}
