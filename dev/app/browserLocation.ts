import type { LocationProvider } from '@dinkbook/mobile/src/platform/location';

import { DEVICE_COORDINATES, readDeviceState } from './deviceState';

export const browserLocation: LocationProvider = {
  getPermission: () => Promise.resolve(readDeviceState().isLocationDenied ? 'denied' : 'granted'),
  requestPosition: () =>
    Promise.resolve(
      readDeviceState().isLocationDenied
        ? { status: 'denied' }
        : { status: 'found', coordinates: DEVICE_COORDINATES },
    ),
};
