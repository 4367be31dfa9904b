import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  distanceUnit: 'km' | 'mi';
  uses24HourClock: boolean;
}

export function readDeviceRegion(): Region {
  const [{ regionCode, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    regionCode,
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    uses24HourClock: uses24hourClock ?? false,
  };
}
