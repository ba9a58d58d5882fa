import { createServer } from 'node:http';
import express from 'express';
import { runExpo } from '../../../dev/backend/expo.js';
import { listenOnLoopback } from '../../../dev/backend/listenOnLoopback.js';
import { createTemporaryDirectory } from '../temporaryFiles.js';

/** Exports dev/ for the browser and serves it on a free port. */
export async function startWebApp() {
  const outputDirectory = createTemporaryDirectory();
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const app = express()
    .use(express.static(outputDirectory))
    .use((request, response) => response.sendFile('index.html', { root: outputDirectory }));
  const httpServer = createServer(app);
  const port = await listenOnLoopback(httpServer);
  return { url: `http://127.0.0.1:${port}`, stop: () => httpServer.close().closeAllConnections() };
}
