import { connect, createServer } from 'node:net';
import pg from 'pg';
import { listenOnLoopback } from '../../dev/backend/listenOnLoopback.js';

/** Starts a TCP proxy in front of `databaseUrl`, so that a test can make the database unreachable. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';
  let stallPattern;
  let stalledCount = 0;

  const proxyServer = createServer((clientSocket) => {
    if (mode === 'refuse') return clientSocket.destroy();
    const databaseSocket = connect(
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
    );
    let isStalled = false;
    clientSocket.on('data', (chunk) => {
      if (isStalled || !stallPattern?.test(chunk)) return;
      isStalled = true;
      stalledCount += 1;
    });
    for (const [source, target] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      sockets.add(source.setNoDelay());
      source.on('data', (chunk) => mode === 'forward' && !isStalled && target.write(chunk));
      source.on('error', () => target.destroy()).on('close', () => target.destroy());
    }
  });
  const proxyPort = await listenOnLoopback(proxyServer);

  return {
    url: `postgres://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@127.0.0.1:${proxyPort}/${database}`,
    /** 'forward' and 'refuse' drop the open connections; 'discard' keeps them open but passes nothing on. */
    setMode(nextMode) {
      mode = nextMode;
      if (mode !== 'discard') sockets.forEach((socket) => socket.destroy());
    },
    /** Stops forwarding on each connection whose client sends text that matches `pattern`, until it closes. */
    setStallPattern: (pattern) => (stallPattern = pattern),
    getStalledCount: () => stalledCount,
    stop: () => proxyServer.close(),
  };
}
