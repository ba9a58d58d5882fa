import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import { listenOnLoopback } from './listenOnLoopback.js';

/**
 * Serves the `emails` and `pushes` that the server has sent to the browser's panel and push stand-in.
 * /staff-link redirects to the result of `createStaffLink`.
 */
export async function startOutboxServer({ emails, pushes, corsOrigins, createStaffLink }) {
  const app = express()
    .use(cors({ origin: corsOrigins }))
    .get('/', (request, response) => response.json({ emails, pushes }))
    .get('/staff-link', async (request, response) => response.redirect(await createStaffLink()));
  const httpServer = createServer(app);
  const port = await listenOnLoopback(httpServer);
  return { url: `http://127.0.0.1:${port}`, stop: () => httpServer.close().closeAllConnections() };
}

/** Creates the server's push sender stand-in, which appends to `pushes`. */
export function createPushSenderStandIn() {
  const pushes = [];
  return {
    pushes,
    sendPushes: async (sentPushes) =>
      void pushes.push(...sentPushes.map((push) => ({ ...push, id: randomUUID() }))),
  };
}
