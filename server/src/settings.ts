import { APP_SIGN_IN_URL } from '@bidtayaar/core/api';
import * as v from 'valibot';

export interface GoogleSettings {
  clientId: string;
  clientSecret: string;
  callbackUrl: string;
  appUrl: string;
  issuers: string[];
  authorizeUrl: string;
  tokenUrl: string;
  keysUrl: string;
}

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  staffEmail: string;
  codeSecret: string;
  host: string;
  port: number;
  logLevel: string;
  trustProxy?: string;
  corsOrigins?: string[];
  google?: GoogleSettings;
}

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

const GOOGLE_ADDRESSES = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

function matching(pattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern, message));
}

const DATABASE = { DATABASE_URL: matching(/^postgres(ql)?:\/\//, 'must start with postgres://') };

const SERVER = {
  ...DATABASE,
  SMTP_URL: matching(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: matching(/.@./, 'must hold an email address'),
  STAFF_EMAIL: matching(/.@./, 'must be an email address'),
  CODE_SECRET: matching(/.{32}/, 'must be at least 32 characters'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(matching(/^\d{1,5}$/, 'must be a port number'), '4000'),
  LOG_LEVEL: v.optional(
    matching(/^(info|warn|error|silent)$/, 'must be info, warn, error or silent'),
    'info',
  ),
  TRUST_PROXY: v.optional(v.string()),
  CORS_ORIGINS: v.optional(v.string()),
};

const GOOGLE = {
  GOOGLE_CLIENT_ID: v.string(),
  GOOGLE_CLIENT_SECRET: v.string(),
  PUBLIC_URL: matching(/^https?:\/\/./, 'must start with https://'),
};

/** Names every setting that is missing or wrong, and never prints a value. */
function read<Entries extends v.ObjectEntries>(
  entries: Entries,
  env: Environment,
): v.InferOutput<v.ObjectSchema<Entries, string>> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const reading = v.safeParse(v.object(entries, 'is not set'), given);
  if (reading.success) return reading.output;
  throw new SettingsError(
    reading.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'),
  );
}

function readGoogle(env: Environment): GoogleSettings {
  const values = read(GOOGLE, env);
  return {
    ...GOOGLE_ADDRESSES,
    clientId: values.GOOGLE_CLIENT_ID,
    clientSecret: values.GOOGLE_CLIENT_SECRET,
    callbackUrl: `${values.PUBLIC_URL.replace(/\/+$/, '')}/auth/google/callback`,
    appUrl: APP_SIGN_IN_URL,
  };
}

export function readDatabaseUrl(env: Environment): string {
  return read(DATABASE, env).DATABASE_URL;
}

export function readSettings(env: Environment): Settings {
  const values = read(SERVER, env);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    staffEmail: values.STAFF_EMAIL,
    codeSecret: values.CODE_SECRET,
    host: values.HOST,
    port: Number(values.PORT),
    logLevel: values.LOG_LEVEL,
    trustProxy: values.TRUST_PROXY,
    corsOrigins: values.CORS_ORIGINS?.split(/\s*,\s*/),
    google: env.GOOGLE_CLIENT_ID || env.GOOGLE_CLIENT_SECRET ? readGoogle(env) : undefined,
  };
}
