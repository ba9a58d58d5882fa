import pg from 'pg';
import { readEnvironment } from '../../server/config.js';
import { OperatorError } from '../../server/errors.js';
import { connectClient } from '../../server/migrate.js';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

function getServerUrl() {
  const serverUrl = readEnvironment().DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';
  if (!URL.canParse(serverUrl)) throw new OperatorError('DATABASE_URL must be a postgres:// URL.');
  return serverUrl;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName) {
  return Object.assign(new URL(getServerUrl()), { pathname: `/${databaseName}` }).href;
}

async function executeOnServer(statement) {
  const client = await connectClient(getServerUrl());
  try {
    await client.query(statement);
  } catch (error) {
    if (error.code === DUPLICATE_DATABASE_SQLSTATE) return;
    throw new OperatorError(
      `${statement} failed (${error.message}). Set DATABASE_URL to a role with CREATEDB.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
  await executeOnServer(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return buildDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName) {
  return executeOnServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
