import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';
import type { BuildSettings } from './src/platform/buildSettings';

const APPLICATION_ID = 'com.dinkbook.app';

// Android's default of 6 MB is less than a long history needs.
const ASYNC_STORAGE_SIZE_MB = 200;

const API_URL_HELP =
  'API_URL must be the server’s https address, such as https://api.example.com. ' +
  'Only BUILD_VARIANT=development allows http.';

function parseApiUrl(text: string): string {
  const protocols = process.env.BUILD_VARIANT === 'development' ? ['https:', 'http:'] : ['https:'];
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !protocols.includes(url.protocol)) throw new Error(API_URL_HELP);
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function parseMapboxToken(text: string): string {
  if (text.startsWith('pk.')) return text;
  throw new Error('MAPBOX_ACCESS_TOKEN must be a public token (pk.…), since it ships in the app.');
}

function parseBuildSettings(): Partial<BuildSettings> {
  const { API_URL, MAPBOX_ACCESS_TOKEN } = process.env as Record<string, string | undefined>;
  return {
    apiUrl: API_URL ? parseApiUrl(API_URL) : undefined,
    mapboxToken: MAPBOX_ACCESS_TOKEN ? parseMapboxToken(MAPBOX_ACCESS_TOKEN.trim()) : undefined,
  };
}

function refuseBuild(): never {
  throw new Error(API_URL_HELP);
}

/** Fails `expo prebuild`, and so every native build. A JavaScript export needs no address. */
const withNativeBuildRefused: ConfigPlugin = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', refuseBuild]), ['android', refuseBuild]);

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

const PLUGINS: ExpoConfig['plugins'] = [
  '@react-native-community/datetimepicker',
  '@rnmapbox/maps',
  'expo-apple-authentication',
  'expo-localization',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Dinkbook uses your location to find courts near you.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // expo-location links Core Motion, so iOS requires this text although it is never shown.
      motionUsagePermission: 'Dinkbook does not use your motion data.',
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 180,
      backgroundColor: '#0D47A1',
      dark: { image: './assets/splash.png', backgroundColor: '#0F1115' },
    },
  ],
  [
    'react-native-health',
    {
      healthUpdatePermission:
        'Dinkbook saves your sessions as pickleball workouts, with only their start and end time.',
      healthSharePermission:
        'Dinkbook looks only at the workouts it saved, to keep them up to date.',
    },
  ],
];

export default function createAppConfig(): ExpoConfig {
  const settings = parseBuildSettings();
  const config = withAsyncStorageSize({
    name: 'Dinkbook',
    slug: 'dinkbook',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // A restored copy of the write queue would be sent from two phones.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      // Expo's template and expo-file-system add these.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: PLUGINS,
    extra: settings,
  });
  return settings.apiUrl ? config : withNativeBuildRefused(config);
}
