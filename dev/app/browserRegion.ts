import { readDeviceRegion, type Region } from '@dinkbook/mobile/src/platform/region';

/** A browser reports no measurement system, so the region decides the distance unit. */
export function readBrowserRegion(): Region {
  const region = readDeviceRegion();
  const usesMiles = region.regionCode === 'US' || region.regionCode === 'GB';
  return { ...region, distanceUnit: usesMiles ? 'mi' : 'km' };
}
