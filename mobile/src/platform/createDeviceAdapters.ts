import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppAdapters } from './adapters';
import { nativeAppleSignIn } from './appleSignIn';
import { deviceAppLifecycle } from './appLifecycle';
import type { BuildSettings } from './buildSettings';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { createCourtMap } from './courtMap';
import { DeviceDateTimePicker } from './dateTimePicker';
import { deviceHaptics } from './haptics';
import { appleHealth } from './health';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { readDeviceRegion } from './region';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';
import { deviceTokenStore } from './tokenStore';

export function createDeviceAdapters({ apiUrl, mapboxToken }: BuildSettings): AppAdapters {
  const isIos = Platform.OS === 'ios';
  return {
    apiUrl,
    storage: deviceStorage,
    tokenStore: deviceTokenStore,
    connectivity: createDeviceConnectivity(apiUrl),
    appLifecycle: deviceAppLifecycle,
    clock: systemClock,
    createId: randomUUID,
    health: isIos ? appleHealth : null,
    appleSignIn: isIos ? nativeAppleSignIn : null,
    location: deviceLocation,
    links: deviceLinks,
    sharing: deviceSharing,
    haptics: deviceHaptics,
    region: readDeviceRegion(),
    CourtMap: mapboxToken ? createCourtMap(mapboxToken) : null,
    DateTimePicker: DeviceDateTimePicker,
  };
}
