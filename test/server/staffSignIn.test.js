import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getRedirectPath, readPageText, requestStaffToken, signInStaff } from '../support/staffSession.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const requestLink = (email, ipAddress) =>
  server.api.post('/staff/sign-in').set('X-Forwarded-For', ipAddress).type('form').send({ email });
const submitToken = (token) => server.api.post('/staff/link').type('form').send({ token });
const advanceTokenTime = (interval) =>
  server.database.query('UPDATE staff_token SET expires_at = expires_at - $1::interval', [interval]);

test('neither the provider nor a participant gets a link before add-staff, and the page is the same', async () => {
  const { email } = await server.insertParticipant();
  const { text } = await requestLink(email, '192.0.2.1').expect(200);
  await requestLink('courses@example.com', '192.0.2.1').expect(200, text);
  await server.waitForJobs();
  assert.deepEqual(server.mailbox.emails, []);

  await server.runAdmin('add-staff', email);
  await requestLink(email.toUpperCase(), '192.0.2.1').expect(200, text);
  assert.equal((await server.listEmails(email)).length, 1);
});

test('the form allows 5 requests an hour for any address, and 60 for a network', async () => {
  for (const email of [(await signInStaff(server)).email, 'stranger@example.com']) {
    for (let count = 0; count < 5; count += 1) await requestLink(email, '192.0.2.2').expect(200);
    assert.match(readPageText(await requestLink(email, '192.0.2.3').expect(429)), /Too many attempts/);
  }
  for (let count = 10; count < 60; count += 1) {
    await requestLink(`${count}@example.com`, '192.0.2.2').expect(200);
  }
  await requestLink('last@example.com', '192.0.2.2').expect(429);
});

test('opening a link does not use it up, and of two submissions one sets the cookie', async () => {
  const token = await requestStaffToken(server, 'link@example.com');
  for (const method of ['head', 'get', 'get']) {
    const { headers } = await server.api[method](`/staff/link?token=${token}`).expect(200);
    assert.equal(headers['set-cookie'], undefined);
  }
  const responses = await Promise.all([submitToken(token), submitToken(token)]);
  const cookies = responses.flatMap(({ headers }) => headers['set-cookie'] ?? []);
  assert.equal(cookies.length, 1);
  assert.match(cookies[0], /Max-Age=43200; Path=\/staff; .*HttpOnly; Secure; SameSite=Lax$/);
  assert.match(readPageText(await server.api.get(`/staff/link?token=${token}`).expect(400)), /has expired/);

  const storedText = (await server.dumpDatabase()) + server.logLines.join();
  for (const secret of [token, cookies[0].match(/=([\w-]+)/)[1]]) assert.ok(!storedText.includes(secret));
});

test('a link expires after 15 minutes and a cookie after 12 hours', async () => {
  const staff = await signInStaff(server);
  const token = await requestStaffToken(server, staff.email);
  await advanceTokenTime('10 minutes');
  await server.api.get(`/staff/link?token=${token}`).expect(200);
  await advanceTokenTime('5 minutes');
  await submitToken(token).expect(400);

  await advanceTokenTime('11 hours');
  await staff.getPage('/staff');
  await advanceTokenTime('45 minutes');
  await staff.api.get('/staff').expect(303);
  await server.runPeriodicTask('pruneStaffRecords');
  assert.deepEqual(await server.database.queryRows('SELECT FROM staff_token'), []);
});

test('the token of a link is no cookie, and that of a cookie is no link', async () => {
  const staff = await signInStaff(server);
  const token = await requestStaffToken(server, staff.email);
  await server.api.get('/staff').set('Cookie', `staff_session=${token}`).expect(303);
  await submitToken(staff.cookie.split('=')[1]).expect(400);
});

test('signing in returns to the requested staff page and to no other address', async () => {
  const { headers } = await server.api.get('/staff/runs?query=aid').expect(303);
  for (const [cookie, expectedPath] of [
    [headers['set-cookie'][0].split(';')[0], '/staff/runs?query=aid'],
    ['staff_return_path=//other.example', '/staff'],
  ]) {
    const token = await requestStaffToken(server, 'return@example.com');
    assert.equal(await getRedirectPath(submitToken(token).set('Cookie', cookie)), expectedPath);
  }
});

test('signing out invalidates the cookie on the server', async () => {
  const staff = await signInStaff(server);
  await staff.submitForm('/staff/sign-out').expect(303);
  await staff.api.get('/staff').expect(303);
});

test('remove-staff invalidates the cookie and link for good, and deletes the uploads', async () => {
  const staff = await signInStaff(server);
  const token = await requestStaffToken(server, staff.email);
  await staff
    .uploadFiles(`/staff/runs/${(await server.insertRun()).id}/materials`, { 'a.pdf': 'a' })
    .expect(303);
  await server.runAdmin('remove-staff', staff.email);
  await staff.api.get('/staff').expect(303);
  assert.deepEqual(await server.listStoredPaths(), []);

  await signInStaff(server, staff.email);
  await staff.api.get('/staff').expect(303);
  await submitToken(token).expect(400);
});
