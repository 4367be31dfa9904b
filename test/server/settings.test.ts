import { generateKeyPairSync } from 'node:crypto';

import { readSettings } from '@dinkbook/server/src/settings';
import { describe, expect, it } from 'vitest';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/dinkbook',
  SMTP_URL: 'smtps://localhost',
  MAIL_FROM: 'Dinkbook <codes@example.com>',
};

describe('readSettings', () => {
  it('gives blank and missing variables their defaults', () => {
    expect(readSettings({ ...ENVIRONMENT, PORT: ' ' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustProxy: 0,
      codeTtlSeconds: 600,
      smsGatewayDomain: null,
      apple: null,
    });
  });

  it.each(Object.keys(ENVIRONMENT))('names %s among the missing variables', (name) => {
    expect(() => readSettings({})).toThrow(`${name} is not set`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:secret@localhost/dinkbook'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Dinkbook'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
    ['CODE_TTL_SECONDS', '1.5'],
    ['SMS_GATEWAY_DOMAIN', '@example.com'],
    ['APPLE_PRIVATE_KEY', 'AuthKey'],
  ])('names an invalid %s without quoting its value', (name, value) => {
    const readInvalidSettings = () => readSettings({ ...ENVIRONMENT, [name]: value });
    expect(readInvalidSettings).toThrow(`${name} must`);
    expect(readInvalidSettings).not.toThrow(value);
  });

  it('names the Apple variables that a partial set lacks', () => {
    expect(() => readSettings({ ...ENVIRONMENT, APPLE_CLIENT_ID: 'client' })).toThrow(
      'APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY',
    );
  });

  it('reads an Apple key whose line breaks are escaped', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
    const { apple } = readSettings({
      ...ENVIRONMENT,
      APPLE_CLIENT_ID: 'client',
      APPLE_TEAM_ID: 'team',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    });
    expect(apple).toEqual({ clientId: 'client', teamId: 'team', keyId: 'key', privateKey: pem });
  });
});
