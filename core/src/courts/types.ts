import type { CourtSetting } from '../wire/records';

export interface CourtQuery {
  q?: string;
  lat?: number;
  lng?: number;
  /** In kilometres. */
  radius?: number;
}

export interface CourtSuggestion {
  name: string;
  address: string;
  bookingUrl: string | null;
  indoor: CourtSetting;
}
