import type { CourtSetting } from '@dinkbook/core';

import type { Region } from '../../platform/region';

const KM_PER_MILE = 1.609344;

export const SETTING_LABELS: Record<CourtSetting, string> = {
  unknown: 'Not sure',
  outdoor: 'Outdoor',
  indoor: 'Indoor',
  both: 'Indoor & outdoor',
};

/** "0.6 mi" or "14 km": one decimal below 10, and none from 10 up. */
export function formatDistance(distanceKm: number, unit: Region['distanceUnit']): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  return `${distance.toFixed(distance < 9.95 ? 1 : 0)} ${unit}`;
}
