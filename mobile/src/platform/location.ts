export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Never shows a prompt. */
  isPermissionDenied: () => Promise<boolean>;
  /** Shows the permission prompt if needed. It never rejects, and it times out by itself. */
  requestPosition: () => Promise<PositionResult>;
}
