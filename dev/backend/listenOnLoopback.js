import { once } from 'node:events';

/** Binds the net.Server `server` to `port` on loopback, or to a free port, and returns the port. */
export async function listenOnLoopback(server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server.address().port;
}
