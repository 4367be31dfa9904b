import * as Linking from 'expo-linking';

export interface Links {
  openUrl: (url: string) => Promise<unknown>;
  openAppSettings: () => Promise<unknown>;
}

export const deviceLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
