import { existsSync } from 'node:fs';
import path from 'node:path';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { CATALOGUES, SOURCE_LANGUAGE } from '../utils/domain/createI18n.js';
import { OperatorError } from './errors.js';
import { isLocaleShipped } from './i18n.js';
import { isTimeZoneName } from './timeZones.js';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

/** Parses `Name <address>` or a bare address. The name may contain any character, with or without quotes. */
function parseMailbox(text) {
  const quotedText = text
    .trim()
    .replace(/^(?!".*"\s*<)(.+?)\s*(?=<[^<>]+>$)/, (_, name) => JSON.stringify(name));
  return parseAddresses(quotedText)[0];
}

const mailboxSchema = z
  .string()
  .transform(parseMailbox)
  .refine((mailbox) => /^[^\s@]+@[^\s@]+$/.test(mailbox?.address), 'must contain an e-mail address');

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: mailboxSchema,
  STORAGE_DIRECTORY: z.string(),
  PROVIDER_NAME: z.string(),
  PROVIDER_EMAIL: z.email('must be an e-mail address'),
  PROVIDER_TIME_ZONE: z.string().refine(isTimeZoneName, 'must be an IANA zone such as Europe/London'),
  DEFAULT_LOCALE: z
    .string()
    .refine(
      isLocaleShipped,
      `must be one of ${Object.keys(CATALOGUES).join(', ')}, optionally with a region as in de-AT`,
    )
    .default(SOURCE_LANGUAGE),
  PROVIDER_PHONE: z.string().optional(),
  IOS_APP_URL: httpUrlSchema.optional(),
  ANDROID_APP_URL: httpUrlSchema.optional(),
  PRIVACY_POLICY_URL: httpUrlSchema.optional(),
  SMTP_MAX_PER_MINUTE: z.coerce.number('must be a whole number from 1').int().min(1).default(30),
  INVITATIONS: z.enum(['automatic', 'manual'], 'must be automatic or manual').default('automatic'),
  ASSUME_ATTENDANCE: z.stringbool({ error: 'must be true or false' }).default(false),
  IMPORT_MAPPING_FILE: z.string().refine(existsSync, 'must be the path of a mapping file').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().default('loopback'),
  CORS_ORIGINS: z.string().default(''),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

/** Returns the process environment, completed from `.env` in the working directory. */
export function readEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function parseConfig(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: settings, error } = settingsSchema.safeParse(variables);
  if (error) {
    const lines = error.issues.map(
      ({ path: [name], message }) => `  ${name}: ${variables[name] === undefined ? 'is required' : message}`,
    );
    throw new OperatorError(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }

  const publicUrl = settings.PUBLIC_URL.replace(/\/+$/, '');
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl,
    privacyPolicyUrl: settings.PRIVACY_POLICY_URL ?? `${publicUrl}/privacy`,
    smtpUrl: settings.SMTP_URL,
    smtpMaxPerMinute: settings.SMTP_MAX_PER_MINUTE,
    invitationMode: settings.INVITATIONS,
    assumesAttendance: settings.ASSUME_ATTENDANCE,
    importMappingPath: settings.IMPORT_MAPPING_FILE && path.resolve(settings.IMPORT_MAPPING_FILE),
    mailFrom: settings.MAIL_FROM,
    storageDirectory: path.resolve(settings.STORAGE_DIRECTORY),
    provider: {
      name: settings.PROVIDER_NAME,
      email: settings.PROVIDER_EMAIL,
      phone: settings.PROVIDER_PHONE ?? null,
    },
    providerTimeZone: settings.PROVIDER_TIME_ZONE,
    defaultLocale: settings.DEFAULT_LOCALE,
    iosAppUrl: settings.IOS_APP_URL,
    androidAppUrl: settings.ANDROID_APP_URL,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: /^\d+$/.test(settings.TRUST_PROXY) ? Number(settings.TRUST_PROXY) : settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    logLevel: settings.LOG_LEVEL,
  };
}
