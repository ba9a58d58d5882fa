import { expect, test as baseTest } from '@playwright/test';
import { createPushSenderStandIn, startOutboxServer } from '../../../dev/backend/outboxServer.js';
import { startTestServer } from '../startTestServer.js';
import { openApp } from './appDriver.js';

/**
 * Gives each test a real `server` of its own and an `app` connected to it. A page error fails the test, unless it
 * matches a pattern given to `app.allowPageError`.
 */
export const test = baseTest.extend({
  hasPushSender: [false, { option: true }],
  serverSettings: [{}, { option: true }],

  async server({ hasPushSender, serverSettings }, provideFixture) {
    const appUrl = process.env.WEB_APP_URL;
    const pushSender = hasPushSender ? createPushSenderStandIn() : undefined;
    const server = await startTestServer({
      pushSender,
      settings: { CORS_ORIGINS: appUrl, ...serverSettings },
    });
    const outbox =
      pushSender &&
      (await startOutboxServer({ emails: [], pushes: pushSender.pushes, corsOrigins: [appUrl] }));
    await provideFixture({ ...server, urls: { appUrl, apiUrl: server.url, outboxUrl: outbox?.url } });
    outbox?.stop();
    await server.stop();
  },

  async app({ page, server }, provideFixture) {
    const pageErrors = [];
    const allowedPatterns = [];
    page.on('pageerror', ({ message }) => {
      if (!allowedPatterns.some((pattern) => pattern.test(message))) pageErrors.push(message);
    });
    const app = await openApp(page, server.urls);
    await provideFixture({ ...app, allowPageError: (pattern) => allowedPatterns.push(pattern) });

    expect(pageErrors).toEqual([]);
  },
});
