import { createApp } from '@dinkbook/mobile/src/createApp';
import { deviceAppLifecycle } from '@dinkbook/mobile/src/platform/appLifecycle';
import { systemClock } from '@dinkbook/mobile/src/platform/clock';
import { deviceHaptics } from '@dinkbook/mobile/src/platform/haptics';
import { registerRootComponent } from 'expo';

import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { readBrowserRegion } from './browserRegion';
import { browserSharing } from './browserSharing';
import { browserStorage, browserTokenStore } from './browserStorage';
import { createBrowserId } from './createBrowserId';
import { createSimulatedHealth } from './createSimulatedHealth';
import { DevicePanel } from './DevicePanel';
import { DEVICE_PANEL_PATH, readDeviceState, updateDeviceState } from './deviceState';
import { noopNotifier } from './noopNotifier';

/** `npm run dev` serves the API on a second port. A static export is served beside it. */
function getApiUrl(): string {
  const url = new URL('/api', window.location.href);
  url.port = (process.env.EXPO_PUBLIC_DEV_API_PORT as string | undefined) ?? url.port;
  return url.href;
}

function createBrowserApp() {
  return createApp({
    apiUrl: getApiUrl(),
    storage: browserStorage,
    tokenStore: browserTokenStore,
    connectivity: browserConnectivity,
    appLifecycle: deviceAppLifecycle,
    clock: systemClock,
    createId: createBrowserId,
    health: createSimulatedHealth(readDeviceState, updateDeviceState),
    notifier: noopNotifier,
    appleSignIn: null,
    location: browserLocation,
    links: browserLinks,
    sharing: browserSharing,
    haptics: deviceHaptics,
    region: readBrowserRegion(),
    CourtMap: null,
    DateTimePicker: BrowserDateTimePicker,
  });
}

registerRootComponent(
  window.location.pathname === DEVICE_PANEL_PATH ? DevicePanel : createBrowserApp(),
);
