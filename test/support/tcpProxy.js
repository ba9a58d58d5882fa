import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/backend/listenOnLoopback.js';

/** Starts a proxy in front of `targetOptions` (those of net.connect), so that a test can make it unreachable. */
export async function startTcpProxy(targetOptions) {
  const sockets = new Set();
  let mode = 'forward';
  let stallPattern;
  let stalledCount = 0;

  const proxyServer = createServer((clientSocket) => {
    if (mode === 'refuse') return clientSocket.destroy();
    const targetSocket = connect(targetOptions);
    let isStalled = false;
    clientSocket.on('data', (chunk) => {
      if (isStalled || !stallPattern?.test(chunk)) return;
      isStalled = true;
      stalledCount += 1;
    });
    for (const [source, target] of [
      [clientSocket, targetSocket],
      [targetSocket, clientSocket],
    ]) {
      sockets.add(source.setNoDelay());
      source.on('data', (chunk) => mode === 'forward' && !isStalled && target.write(chunk));
      source.on('error', () => target.destroy()).on('close', () => target.destroy());
    }
  });

  return {
    port: await listenOnLoopback(proxyServer),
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
