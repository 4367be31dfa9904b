import type { Links } from '@dinkbook/mobile/src/platform/links';

import { DEVICE_PANEL_PATH } from './deviceState';

function openTab(url: string): Promise<unknown> {
  return Promise.resolve(window.open(url, '_blank', 'noopener'));
}

/** In a browser, expo-linking would replace the app's own page. */
export const browserLinks: Links = {
  openUrl: openTab,
  openAppSettings: () => openTab(DEVICE_PANEL_PATH),
};
