import { createPrivateKey } from 'node:crypto';

import { number, object, string, ValidationError } from 'yup';

/** The settings that the HTTP application reads. */
export interface ServerSettings {
  trustProxy: number;
  codeTtlSeconds: number;
}

export interface AppleSettings {
  clientId: string;
  teamId: string;
  keyId: string;
  /** PKCS #8, in PEM. */
  privateKey: string;
}

export interface Settings extends ServerSettings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  smsGatewayDomain: string | null;
  apple: AppleSettings | null;
}

export class SettingsError extends Error {
  override name = 'SettingsError';
}

type Environment = Record<string, string | undefined>;

export const DEFAULT_SERVER_SETTINGS: ServerSettings = { trustProxy: 0, codeTtlSeconds: 600 };

const REQUIRED_MESSAGE = '${path} is not set';
const APPLE_VARIABLES = ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

function createUrlSchema(...protocols: string[]) {
  return string()
    .required(REQUIRED_MESSAGE)
    .test({
      name: 'url',
      message: `\${path} must be a URL that starts with ${protocols.join('// or ')}//`,
      skipAbsent: true,
      test: (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol),
    });
}

function createRangeSchema(min: number, max: number) {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function isEllipticCurveKey(pem = ''): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const databaseUrlSchema = createUrlSchema('postgres:', 'postgresql:');

const environmentSchema = object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: createUrlSchema('smtp:', 'smtps:'),
  MAIL_FROM: string()
    .required(REQUIRED_MESSAGE)
    .matches(
      /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
      '${path} must be an e-mail address',
    ),
  HOST: string().default('127.0.0.1'),
  PORT: createRangeSchema(0, 65_535).default(3000),
  TRUST_PROXY: createRangeSchema(0, 10).default(DEFAULT_SERVER_SETTINGS.trustProxy),
  CODE_TTL_SECONDS: createRangeSchema(1, 86_400).default(DEFAULT_SERVER_SETTINGS.codeTtlSeconds),
  SMS_GATEWAY_DOMAIN: string().matches(/^[\w-]+(\.[\w-]+)+$/, '${path} must be a domain name'),
  APPLE_CLIENT_ID: string(),
  APPLE_TEAM_ID: string(),
  APPLE_KEY_ID: string(),
  APPLE_PRIVATE_KEY: string()
    // Many hosts keep a variable on one line, with its line breaks escaped.
    .transform((pem: string) => pem.replaceAll('\\n', '\n'))
    .test({
      name: 'private-key',
      message: '${path} must hold the contents of the .p8 key file',
      skipAbsent: true,
      test: (pem) => isEllipticCurveKey(pem),
    }),
}).test('apple', (values: object, { createError }) => {
  const unsetNames = APPLE_VARIABLES.filter((name) => !(name in values));
  const isPartial = unsetNames.length > 0 && unsetNames.length < APPLE_VARIABLES.length;
  return !isPartial || createError({ message: `Apple sign-in needs ${unsetNames.join(', ')}` });
});

function parseEnvironment<Values>(
  schema: { validateSync: (input: unknown, options: { abortEarly: boolean }) => Values },
  environment: Environment,
): Values {
  const entries = Object.keys(environmentSchema.fields)
    .map((name) => [name, environment[name]?.trim()] as const)
    .filter(([, value]) => value);
  try {
    return schema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) throw new SettingsError(error.errors.join('\n'));
    throw error;
  }
}

/** For commands that need the database alone. Throws a SettingsError. */
export function readDatabaseUrl(environment: Environment): string {
  const schema = object({ DATABASE_URL: databaseUrlSchema });
  return parseEnvironment(schema, environment).DATABASE_URL;
}

/** Throws a SettingsError that names every missing or invalid variable, and never its value. */
export function readSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    trustProxy: values.TRUST_PROXY,
    codeTtlSeconds: values.CODE_TTL_SECONDS,
    smsGatewayDomain: values.SMS_GATEWAY_DOMAIN ?? null,
    apple:
      clientId && teamId && keyId && privateKey ? { clientId, teamId, keyId, privateKey } : null,
  };
}
