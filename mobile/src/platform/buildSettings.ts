import Constants from 'expo-constants';

/** The values that app.config.ts embeds in a native build. */
export interface BuildSettings {
  /** Without a trailing slash. */
  apiUrl: string;
  mapboxToken?: string;
}

export function readBuildSettings(): BuildSettings {
  const { apiUrl, mapboxToken }: Partial<BuildSettings> = Constants.expoConfig?.extra ?? {};
  if (!apiUrl) throw new Error('API_URL was not set when the app was built');
  return { apiUrl, mapboxToken };
}
