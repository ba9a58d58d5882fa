import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({ settings: { PROVIDER_NAME: 'Smith & <Sons>' } });
after(server.stop);

test('GET /privacy names the provider and offers deletion without a sign-in', async () => {
  const response = await fetch(`${server.url}/privacy`);
  const page = await response.text();
  assert.deepEqual(
    [response.status, response.headers.get('content-type')],
    [200, 'text/html; charset=utf-8'],
  );
  assert.match(page, /Smith &amp; &lt;Sons&gt; runs Courseday/);
  assert.match(
    page,
    /href="mailto:courses@example\.com\?subject=Please%20delete[^"]+"\s*>Ask to delete my account/,
  );
});
