import path from 'node:path';
import { parseConfig } from '../../server/config.js';
import { buildDatabaseUrl } from './databases.js';

// Read before .env is loaded, whose PORT belongs to the production server.
export const SERVER_PORT = Number(process.env.PORT || 3000);
export const APP_PORT = Number(process.env.APP_PORT || 8081);

export const DEVELOPMENT_DATABASE = 'courseday_dev';

/** The settings that development, tests and benchmarks share. */
export const SAMPLE_PROVIDER_SETTINGS = {
  PUBLIC_URL: `http://localhost:${SERVER_PORT}`,
  MAIL_FROM: 'Northgate Training <courses@example.com>',
  SMTP_MAX_PER_MINUTE: '1000000',
  PROVIDER_NAME: 'Northgate Training',
  PROVIDER_EMAIL: 'courses@example.com',
  PROVIDER_PHONE: '+44 117 496 0123',
  PROVIDER_TIME_ZONE: 'Europe/London',
};

export function createDevelopmentConfig(smtpUrl) {
  return parseConfig({
    ...SAMPLE_PROVIDER_SETTINGS,
    DATABASE_URL: buildDatabaseUrl(DEVELOPMENT_DATABASE),
    SMTP_URL: smtpUrl,
    STORAGE_DIRECTORY: path.join(import.meta.dirname, '../storage'),
    IMPORT_MAPPING_FILE: path.join(import.meta.dirname, '../../docs/examples/flat/mapping.json'),
    PORT: String(SERVER_PORT),
    CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    LOG_LEVEL: 'warn',
  });
}
