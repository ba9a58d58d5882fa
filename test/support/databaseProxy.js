import pg from 'pg';
import { startTcpProxy } from './tcpProxy.js';

/** Starts a TCP proxy in front of `databaseUrl`. Its `url` names the same database. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}
