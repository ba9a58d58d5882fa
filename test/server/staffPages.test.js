import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { enrolClass, insertClassResponses } from '../support/classFixture.js';
import { buildInterval } from '../support/instants.js';
import { listMessageTexts } from '../support/participantViews.js';
import { getRedirectPath, readPageText, signInStaff } from '../support/staffSession.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
const staff = await signInStaff(server);

/** Submits one page's form twice at once and then again, and resolves with the text of the page that follows. */
async function submitRepeatedly(path, fields) {
  const submitForm = () => getRedirectPath(staff.submitForm(path, { ...fields, pageId: 'one page' }));
  const paths = [...(await Promise.all([submitForm(), submitForm()])), await submitForm()];
  assert.equal(new Set(paths).size, 1);
  return staff.getText(paths[0]);
}

test('a message is sent and recorded once, shows its read count and stays withdrawn', async () => {
  const { participant, run } = await server.insertEnrolment();
  const sendMessage = () =>
    submitRepeatedly(`/staff/runs/${run.id}/messages`, { title: 'Parking', body: 'Gate 2\r\nThanks' });
  assert.match(
    await sendMessage(),
    /Sent “Parking”: 1 in the app, 0 by e-mail, 0 not at all\..*Read by 0 of 1/,
  );
  assert.deepEqual(await listMessageTexts(participant), [['Parking', 'Gate 2\nThanks']]);

  const stored = await server.database.queryRow(
    "SELECT id, external_id FROM message WHERE title = 'Parking'",
  );
  await participant.api.put(`/messages/${stored.id}/read`).expect(204);
  assert.match(await staff.getText(`/staff/runs/${run.id}`), /Read by 1 of 1/);

  await submitRepeatedly('/staff/messages/withdraw', { id: stored.external_id });
  await sendMessage();
  assert.deepEqual(await listMessageTexts(participant), []);
  const activity = await staff.getText('/staff/activity');
  assert.deepEqual(activity.match(/Withdrew|Sent|\S+@\S+/g), ['Withdrew', staff.email, 'Sent', staff.email]);
});

test('a refused message keeps its text and names its field', async () => {
  const participant = await server.insertParticipant();
  const response = await staff
    .submitForm(`/staff/participants/${participant.id}/messages`, { title: ' ', body: 'A long draft' })
    .expect(400);
  assert.match(readPageText(response), /Title is required\..*A long draft/);
  assert.deepEqual(await listMessageTexts(participant), []);
});

test('a participant is invited once, revoked and reinstated', async () => {
  const participant = await server.insertParticipant();
  const path = `/staff/participants/${participant.id}`;
  await submitRepeatedly(`${path}/invite`);
  assert.equal((await server.listEmails(participant.email)).length, 1);
  assert.match(await submitRepeatedly(`${path}/revoke`), /Revoked access\..*Access revoked/);
  await participant.api.get('/me').expect(403);
  await staff.submitForm(`${path}/invite`).expect(400);
  await submitRepeatedly(`${path}/reinstate`);
  await server.signIn(participant);
});

test('a participant page says why a certificate is hidden, and Overview leads to it', async () => {
  const enrolment = await server.insertEnrolment();
  await server.insertCertificate(enrolment);
  const path = `/staff/participants/${enrolment.participant.id}`;
  assert.match(await staff.getText(path), /Hidden: the enrolment is confirmed, not completed/);
  assert.ok((await staff.getPage('/staff')).text.includes(`href="${path}"`));
});

test('searches ignore case, accents and word order, and take wildcards literally', async () => {
  await server.insertParticipant({ fullName: 'Søren Größe-Łęcki', email: 'sgl@example.org' });
  for (const query of ['LECKI soren', 'größe', 'sgl@example']) {
    assert.match(await staff.getText(`/staff/participants?query=${encodeURIComponent(query)}`), /Søren/);
  }
  assert.match(await staff.getText('/staff/participants?query=%25'), /Nobody matches/);

  await server.insertRun({ id: '2031/7 #a', course: { title: 'Café & Bar' }, instructor: 'Uma Rao' });
  assert.match(await staff.getText('/staff/runs?query=rao+cafe+%26'), /Café & Bar/);
  assert.match(await staff.getText('/staff/runs?query=cafe&period=ended'), /No run matches/);
  await staff.getPage(
    (await staff.getPage('/staff/runs?query=cafe')).text.match(/"(\/staff\/runs\/[^"]+)"/)[1],
  );
});

test('a list continues on a second page that keeps its search', async () => {
  const participants = Array.from({ length: 51 }, (_, index) => ({
    id: `L${index}`,
    fullName: `Listed ${10 + index}`,
  }));
  await server.importRows({ participants });
  const { text } = await staff.getPage('/staff/participants?query=listed');
  const nextQuery = text.match(/href="([^"]+)">Next/)[1].replace('&amp;', '&');
  assert.deepEqual(
    (await staff.getText(`/staff/participants${nextQuery}`)).match(/Listed \d+|Previous|Next/g),
    ['Listed 60', 'Previous'],
  );
});

test('ratings are averaged by course, instructor and month, and can be filtered', async () => {
  for (const [title, instructor, interval, ratings] of [
    ['Welding', 'Jo Brandt', { startsAt: '2020-06-01T00:30', endsAt: '2020-06-01T08:00' }, [5, 5, 2]],
    ['Rigging', 'Jo Brandt', { startsAt: '2020-07-01', endsAt: '2020-07-02' }, [1]],
    ['Lifting', 'Al Reyes', buildInterval(-48), [3, 4]],
  ]) {
    const run = await server.insertRun({ course: { title }, instructor, ...interval });
    await enrolClass(server, run, 4, 'completed');
    await insertClassResponses(
      server,
      await server.insertEvaluation(run),
      ratings.map((useful) => ({ useful, comment: '1' })),
    );
  }
  const text = await staff.getText('/staff/evaluations');
  assert.match(text, /Average rating 3\.3 of 5 Responses 6 Runs 3/);
  assert.match(text, /Jun 2020 4\.0 3 responses.*Welding 4\.0 3 responses.*Jo Brandt 3\.3 4 responses/);
  assert.match(await staff.getText('/staff/evaluations?query=brandt'), /Responses 4 Runs 2/);
  assert.match(
    await staff.getText('/staff/evaluations?months=3&question=How+useful+was+it%3F'),
    /3\.5 of 5 Responses 2/,
  );
  assert.match(await staff.getText('/staff/evaluations?question=Other'), /No ratings match/);
});

test('provider and participant text is escaped on every page', async () => {
  const text = '"><u onclick=x>';
  const participant = await server.insertParticipant({ fullName: text });
  const { run } = await server.insertEnrolment({
    participant,
    status: 'completed',
    id: text,
    instructor: text,
    room: text,
    course: { title: text },
    venue: { name: text },
  });
  const evaluation = await server.insertEvaluation(run, { title: text });
  await participant.api
    .post(`/evaluations/${evaluation.uuid}/response`)
    .send({ answers: { useful: 3, comment: text } })
    .expect(201);
  await server.insertCertificate({ participant, run }, { name: text });
  const runPath = `/staff/runs/${encodeURIComponent(text)}`;

  for (const path of [
    await getRedirectPath(staff.submitForm(`${runPath}/messages`, { title: text, body: text })),
    await getRedirectPath(staff.uploadFiles(`${runPath}/materials`, { '<u onclick=x>.pdf': 'a' })),
    await getRedirectPath(
      staff.uploadFiles('/staff/import', { 'runs.csv': 'id,courseId\nR,<u onclick=x>\n' }),
    ),
    ...['', '/activity', `/participants/${participant.id}`].map((subpath) => `/staff${subpath}`),
    ...['runs', 'participants', 'evaluations'].map(
      (name) => `/staff/${name}?query=${encodeURIComponent(text)}`,
    ),
  ]) {
    const page = await staff.waitForResult(path);
    assert.deepEqual([page.text.includes('<u '), page.text.includes('&lt;u onclick')], [false, true], path);
  }
});

test('invalid input is never a server error', async () => {
  const { id } = await server.insertRun();
  const uploadPath = await getRedirectPath(
    staff.uploadFiles(`/staff/runs/${id}/materials`, { 'a.pdf': 'a' }),
  );
  // A longer value would take the URL over Node's header limit, and no route would see it.
  for (const value of ['%00', '%', '%5C', '-1', '1e30', '__proto__', 'x'.repeat(500)]) {
    const names = [
      'query',
      'page',
      'period',
      'months',
      'question',
      'done',
      'token',
      'runId',
      'id',
      'title',
      'body',
      'name0',
      'email',
    ];
    const fields = names.map((name) => `${name}=${value}`).join('&');
    for (const query of [fields, `${fields}&${fields}`]) {
      const getPaths = ['runs', 'participants', 'evaluations', 'activity', 'link', 'exports/consents'];
      const idPaths = ['runs', 'participants', 'uploads', 'exports'].map((name) => `${name}/${value}`);
      const postPaths = [`runs/${id}/messages`, 'documents/withdraw', 'messages/withdraw', 'sign-in', 'link'];
      const responses = await Promise.all([
        ...[...getPaths, ...idPaths].map((path) => staff.api.get(`/staff/${path}?${query}`)),
        staff.api.get(`${uploadPath}/files/${value}`),
        ...[...postPaths.map((path) => `/staff/${path}`), `${uploadPath}/publish`].map((path) =>
          staff.api.post(path).send(`csrfToken=${staff.csrfToken}&audience0=run&${query}`),
        ),
      ]);
      assert.deepEqual(
        responses.filter(({ serverError }) => serverError).map(({ req }) => req.path),
        [],
      );
    }
  }
});

test('a merge keeps the recorded actions, and erase clears them with staged uploads and staff access', async () => {
  const superseded = await server.insertParticipant({ fullName: 'Xenia Quarrel' });
  const { participant, run } = await server.insertEnrolment({
    participant: await server.insertParticipant({ fullName: 'Xenia Quarrel' }),
  });
  await staff
    .submitForm(`/staff/participants/${superseded.id}/messages`, { title: 'For Xenia', body: 'Hi' })
    .expect(303);
  const adminApi = await server.createAdminApi();
  await adminApi
    .post(`/admin/participants/${superseded.id}/merge`)
    .send({ otherId: participant.id })
    .expect(204);
  assert.equal((await adminApi.get(`/admin/participants/${participant.id}`)).body.staffActions.length, 1);

  await staff.uploadFiles(`/staff/runs/${run.id}/certificates`, { 'Xenia Quarrel.pdf': 'a' }).expect(303);
  const file = `id,email,fullName\nN1,${participant.email} x,Xenia Quarrel\n`;
  await staff.waitForResult(
    await getRedirectPath(staff.uploadFiles('/staff/import', { 'participants.csv': file })),
  );
  await (
    await signInStaff(server, participant.email)
  )
    .submitForm(`/staff/runs/${run.id}/invitations`)
    .expect(303);

  await adminApi.delete(`/admin/participants/${participant.id}`).expect(204);
  assert.doesNotMatch(await server.dumpDatabase(), new RegExp(`Xenia|${participant.id}|${superseded.id}`));
  const documents = await server.database.queryRows("SELECT 'files/' || storage_key AS path FROM document");
  assert.deepEqual(await server.listStoredPaths(), documents.map(({ path }) => path).sort());
  assert.match(await staff.getText('/staff/activity'), /An erased person/);
});
