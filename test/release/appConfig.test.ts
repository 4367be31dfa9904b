import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import createAppConfig from '@dinkbook/mobile/app.config';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

describe('the introspected native projects', () => {
  let ios, android;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
      { cwd: MOBILE_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    ({ ios, android } = JSON.parse(stdout)._internal.modResults);
  });

  test('iOS describes only location and Health, and the two texts that libraries force', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('iOS has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('iOS is entitled to Apple sign-in, and to HealthKit without clinical records', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  test('Android asks only for location, the network and haptics', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});

describe('the build settings', () => {
  function createConfig(settings) {
    for (const name of ['API_URL', 'MAPBOX_ACCESS_TOKEN', 'BUILD_VARIANT']) {
      vi.stubEnv(name, settings[name]);
    }
    return createAppConfig();
  }

  afterEach(() => vi.unstubAllEnvs());

  test('embed the API address without its trailing slash, and the Mapbox token', () => {
    const config = createConfig({
      API_URL: ' https://example.com/api/ ',
      MAPBOX_ACCESS_TOKEN: 'pk.token',
    });

    expect(config.extra).toEqual({ apiUrl: 'https://example.com/api', mapboxToken: 'pk.token' });
  });

  test.each(['http://api.example.com', 'api.example.com'])('refuse the address %s', (apiUrl) => {
    expect(() => createConfig({ API_URL: apiUrl })).toThrow('API_URL must be');
  });

  test('allow http in a development build', () => {
    const config = createConfig({ API_URL: 'http://localhost/api', BUILD_VARIANT: 'development' });

    expect(config.extra.apiUrl).toBe('http://localhost/api');
  });

  test.each(['ios', 'android'])('refuse the %s prebuild with no address', async (platform) => {
    const config = createConfig({});

    const prebuild = config.mods[platform].dangerous({ ...config, modRequest: {} });

    await expect(prebuild).rejects.toThrow('API_URL must be');
  });

  test('refuse a secret Mapbox token', () => {
    expect(() => createConfig({ MAPBOX_ACCESS_TOKEN: 'sk.token' })).toThrow('public token');
  });
});
