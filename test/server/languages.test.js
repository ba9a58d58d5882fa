import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPushSenderStandIn } from '../../dev/backend/outboxServer.js';
import { parseConfig } from '../../server/config.js';
import { listItems } from '../support/assertions.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { buildInterval } from '../support/instants.js';
import { buildMarchInterval, TWO_DAY_RUN } from '../support/schedules.js';
import { connectSocket } from '../support/sockets.js';
import { extractPasswordToken, startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const pushSender = createPushSenderStandIn();
const server = await startTestServer({ pushSender, settings: { DEFAULT_LOCALE: 'de-AT' } });
after(server.stop);

const setLocale = (participant, locale) => participant.api.patch('/me').send({ locale });
const moveFirstSession = (run) =>
  server.importRows({ sessions: [{ ...run.sessions[0], ...buildMarchInterval(5, '10:00') }] });
const listPushTitles = ({ id }) =>
  pushSender.pushes.filter(({ token }) => token === id).map(({ title }) => title);
const readPage = ({ text }) => [text.match(/<html lang="(\w+)"/)[1], text.match(/<h1[^>]*>(.*)<\/h1>/)[1]];

async function registerDevice(participant, prefs) {
  await participant.api.put('/me/prefs').send(prefs).expect(200);
  await participant.api.put('/me/device-token').send({ token: participant.id }).expect(204);
}

test('one change reaches each participant in their language, in the list, the socket, the push and the e-mail', async () => {
  const run = await server.insertRun(TWO_DAY_RUN);
  const recipients = [];
  for (const [locale, expectedLanguage, expectedTitle] of [
    ['pl', 'pl', 'Zmiana terminu'],
    ['nn-NO', 'nb', 'Nytt tidspunkt'],
    ['sv', 'de', 'Termin verschoben'],
    [undefined, 'de', 'Termin verschoben'],
  ]) {
    const participant = await server.insertParticipant({ locale });
    await server.enrolParticipant(participant, run, 'confirmed', { notify: false });
    await registerDevice(participant, { pushMessages: true });
    const { events } = await connectSocket(server, participant);
    recipients.push({ participant, events, expectedLanguage, expectedTitle });
  }
  const report = await moveFirstSession(run);

  assert.match(JSON.stringify(report), /Time changed/);
  for (const { participant, events, expectedLanguage, expectedTitle } of recipients) {
    const email = (await server.listEmails(participant.email)).at(-1);
    const { message } = await waitUntil(() => events.find(({ type }) => type === 'message.new'));
    assert.equal(message.title, expectedTitle);
    assert.deepEqual((await participant.api.get('/messages')).body.items, [message]);
    assert.deepEqual((await participant.api.get(`/messages/${message.id}`)).body, message);
    assert.deepEqual(listPushTitles(participant), [expectedTitle]);
    assert.deepEqual(readPage({ text: email.html }), [expectedLanguage, `${expectedTitle}: First Aid`]);
  }
});

test("the app's locale rewrites earlier notices, changes their version and outlasts an import", async () => {
  const { participant, run } = await server.insertEnrolment(TWO_DAY_RUN);
  const getVersion = async () => (await participant.api.get('/me/versions')).body.messages;
  const getBody = async () => (await listItems(participant, '/messages', 'body'))[0];
  await moveFirstSession(run);
  const germanVersion = await getVersion();
  assert.match(await getBody(), /Ihr neuer Termin: Montag, 5\. März 2091, 10:00–15:00/);

  assert.equal((await setLocale(participant, 'en_us').expect(200)).body.locale, 'en-US');
  assert.notEqual(await getVersion(), germanVersion);
  assert.equal(`"${await getVersion()}"`, (await participant.api.get('/messages?limit=200')).headers.etag);
  await server.importRows({ participants: [{ id: participant.id, locale: 'fr' }] });
  assert.match(await getBody(), /now on Monday, March 5, 2091, 10:00\sAM–3:00\sPM/);
  await setLocale(participant, 'en-US-u-hc-h23').expect(200);
  assert.match(await getBody(), /now on Monday, March 5, 2091, 10:00–15:00/);
});

test('PATCH /me changes only the fields that it has, and nothing when one is invalid', async () => {
  const { api } = await server.insertParticipant();
  await api.patch('/me').send({ marketingOptIn: true }).expect(200);
  await setLocale({ api }, 'es-419').expect(200);
  for (const locale of ['', 'German', null, 7, 'de"><b>', 'de-AT\n']) {
    await api.patch('/me').send({ locale, marketingOptIn: false }).expect(400);
  }
  await api.patch('/me').send({}).expect(400);
  const { locale, marketingOptIn } = (await api.get('/me')).body;
  assert.deepEqual([locale, marketingOptIn], ['es-419', true]);
});

test("a reminder and an evaluation are pushed in the participant's language", async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending', ...buildInterval(20) });
  await setLocale(participant, 'es').expect(200);
  await registerDevice(participant, { pushReminders: true, pushEvaluations: true });
  await server.insertEvaluation(run);
  for (const taskName of ['sendDueReminders', 'sendDueEvaluationPushes']) {
    await server.runPeriodicTask(taskName);
  }
  await waitUntil(() => listPushTitles(participant).length === 2);
  assert.deepEqual(listPushTitles(participant).sort(), [
    'Recordatorio: First Aid',
    '¿Qué te ha parecido «First Aid»?',
  ]);
});

test("an invitation and its pages are in the participant's language, and the provider's text stays literal", async () => {
  const participant = buildParticipantRow({ locale: 'pl', fullName: '{{appName}} & $t(common.back)' });
  await server.importRows({ participants: [participant] });
  await server.enrolParticipant(participant, await server.insertRun(TWO_DAY_RUN));
  const [email] = await server.listEmails(participant.email);
  assert.deepEqual(email.text.split('\n\n', 2), [
    `${participant.fullName}, dzień dobry!`,
    'Masz rezerwację na ten kurs:',
  ]);
  assert.ok(email.html.includes('{{appName}} &amp; $t(common.back)'));
  assert.match(email.text, /poniedziałek, 5 marca – wtorek, 6 marca 2091/);

  const token = extractPasswordToken(email);
  const formPage = await server.api.get(`/auth/reset?token=${token}`).set('Accept-Language', 'fr');
  assert.deepEqual(readPage(formPage), ['pl', 'Ustaw hasło']);
  assert.ok(formPage.text.includes(`zalogujesz się jako <strong>${participant.email}</strong>.`));
  const savedPage = await server.api
    .post('/auth/reset')
    .type('form')
    .send({ token, password: 'a long password' });
  assert.deepEqual(readPage(savedPage), ['pl', 'Hasło zostało zapisane']);
});

test("a provider's message is not translated, but its e-mail and unsubscribe page are", async () => {
  const participant = buildParticipantRow({ locale: 'nb' });
  await server.importRows({ participants: [participant] });
  await server.insertMessage({
    participantId: participant.id,
    title: 'common.back',
    body: 'Use {{appName}}.',
  });
  const [{ subject, text }] = await server.listEmails(participant.email);
  assert.equal(subject, 'common.back');
  assert.ok(text.startsWith('Hei, Test Person!\n\nUse {{appName}}.'));
  const page = await server.api.get(text.match(/\/unsubscribe\?token=[\w-]+/)[0]);
  assert.deepEqual(readPage(page), ['nb', 'Stoppe meldinger på e-post?']);
});

for (const [path, acceptLanguage, ...expectedPage] of [
  ['/privacy', 'sv, pl;q=0.8, en;q=0.5', 'pl', 'Polityka prywatności'],
  ['/privacy?lang=es', 'pl', 'es', 'Política de privacidad'],
  ['/privacy?lang=constructor&lang=', 'no', 'nb', 'Personvernerklæring'],
  ['/auth/reset?token=unknown', 'fr-CA', 'fr', 'Ce lien a expiré'],
  ['/auth/forgot', 'en-US', 'en', 'Get a password link'],
  ['/', 'ja, *;q=0.1', 'de', 'Ihre Kurse auf Ihrem Handy'],
  ['/unknown', ';;;', 'de', 'Seite nicht gefunden'],
]) {
  test(`${path} with Accept-Language "${acceptLanguage}" is in ${expectedPage[0]}`, async () => {
    const page = await server.api.get(path).accept('html').set('Accept-Language', acceptLanguage);
    assert.deepEqual(readPage(page), expectedPage);
  });
}

test('the language of the answer to a link request does not reveal an account', async () => {
  const { email } = await server.insertParticipant({ locale: 'pl' });
  const page = await server.api.post('/auth/forgot').type('form').send({ email });
  assert.deepEqual(readPage(page), ['de', 'Sehen Sie in Ihr Postfach']);
  assert.equal((await server.listEmails(email))[0].subject, 'Zresetuj hasło do aplikacji Courseday');
});

test('an import reads month names in DEFAULT_LOCALE', async () => {
  const run = await server.insertRun({
    startsAt: '5. Jänner 2091 09:00',
    endsAt: 'Mo, 5. März 2091, 15 Uhr',
  });
  const { starts_at: startsAt, ends_at: endsAt } = await server.findRow('course_run', run.id);
  assert.deepEqual([startsAt, endsAt], [new Date('2091-01-05T09:00Z'), new Date('2091-03-05T15:00Z')]);
});

test('a DEFAULT_LOCALE that is not shipped is refused', () => {
  assert.throws(
    () => parseConfig({ ...server.environment, DEFAULT_LOCALE: 'tlh' }),
    /DEFAULT_LOCALE: must be one of .*\ben\b/,
  );
});
