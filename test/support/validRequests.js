import { generateId, TEST_PASSWORD } from './fixtures.js';
import { createImage } from './images.js';
import { extractPasswordToken } from './startTestServer.js';

/**
 * Returns, by "method path", a function that builds a request that the route accepts: `{ params, query, body, files }`.
 * It is called again after each success, so it can set up what a request uses up. A route without input needs no entry.
 */
export async function createValidRequests(server) {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  const document = await server.insertDocument(run);
  const message = await server.insertMessage({ participantId: participant.id, runId: run.id });
  await server.insertMessage({ participantId: participant.id });
  await server.insertCourse();
  const photo = await createImage(8, 8).png().toBuffer();
  const { course } = run;

  /** Returns the first page's cursor as its sort key, so that each element can be replaced. */
  async function getSortKey(path) {
    const { nextCursor } = (await participant.api.get(path).query({ limit: 1 })).body;
    return JSON.parse(Buffer.from(nextCursor, 'base64url'));
  }

  async function insertSignedOutParticipant() {
    const id = generateId('participant');
    const row = { id, email: `${id}@example.com`, fullName: 'Test Person' };
    await server.importRows({ participants: [row] });
    return row;
  }

  async function requestPasswordToken() {
    const { email } = await insertSignedOutParticipant();
    await server.api.post('/auth/forgot').send({ email }).expect(202);
    return extractPasswordToken((await server.listEmails(email))[0]);
  }

  const recipient = await insertSignedOutParticipant();
  await server.insertMessage({ participantId: recipient.id });
  const [, token] = (await server.listEmails(recipient.email))[0].text.match(/unsubscribe\?token=([\w-]+)/);

  const buildIdRequest = (id, fields) => () => ({ params: { id }, ...fields });
  const buildUnsubscribeRequest = () => ({ query: { token } });
  const buildWishlistRequest = () => ({ params: { courseId: course.uuid } });
  const buildTokenRequest = async () => ({
    body: { refreshToken: (await server.signIn(participant)).refreshToken },
  });

  const builders = {
    'post /auth/login': () => ({ body: { email: participant.email, password: TEST_PASSWORD } }),
    'post /auth/refresh': buildTokenRequest,
    'post /auth/logout': buildTokenRequest,
    'post /auth/forgot': async () => ({ body: { email: (await insertSignedOutParticipant()).email } }),
    'get /auth/reset': async () => ({ query: { token: await requestPasswordToken() } }),
    'post /auth/reset': async () => ({
      body: { token: await requestPasswordToken(), password: TEST_PASSWORD },
    }),
    'get /unsubscribe': buildUnsubscribeRequest,
    'post /unsubscribe': buildUnsubscribeRequest,
    'post /resubscribe': buildUnsubscribeRequest,

    'patch /me': () => ({ body: { marketingOptIn: true } }),
    'put /me/avatar': () => ({ files: { avatar: { name: 'a.png', content: photo } } }),
    'get /me/avatar/:id': async () => {
      const { avatarUrl } = (await participant.api.put('/me/avatar').attach('avatar', photo, 'a.png')).body;
      return { params: { id: avatarUrl.split('/').at(-1) } };
    },
    'put /me/prefs': () => ({ body: { pushMessages: true } }),
    'put /me/device-token': () => ({ body: { token: 'device' } }),
    'get /documents': () => ({ query: { runId: run.uuid } }),
    'get /documents/:id/file': buildIdRequest(document.uuid),
    'post /evaluations/:id/response': async () => ({
      params: { id: (await server.insertEvaluation(run)).uuid },
      body: { answers: { useful: 5, pace: 'Slow', comment: 'Good' } },
    }),
    'get /messages': async () => ({ query: { runId: run.uuid, cursor: await getSortKey('/messages') } }),
    'get /messages/:id': buildIdRequest(message.uuid),
    'put /messages/:id/read': buildIdRequest(message.uuid, { body: { editedAt: null } }),
    'put /messages/read': () => ({ body: { upToMessageId: message.uuid } }),
    'get /courses': async () => ({
      query: { query: 'aid', city: course.city, cursor: await getSortKey('/courses') },
    }),
    'get /courses/:id': buildIdRequest(course.uuid),
    'put /wishlist/:courseId': buildWishlistRequest,
    'delete /wishlist/:courseId': buildWishlistRequest,

    'post /admin/import': () => ({ query: { dryRun: true }, body: { venues: [run.venue] } }),
    'put /admin/documents/:id': buildIdRequest('uploaded', {
      body: { runId: run.id, participantId: '', kind: 'material', name: 'Slides', expiresAt: '' },
      files: { file: { name: 'a.pdf', content: Buffer.from('content') } },
    }),
    'get /admin/participants/:id': buildIdRequest(recipient.id),
    'delete /admin/participants/:id': async () => ({
      params: { id: (await insertSignedOutParticipant()).id },
    }),
    'post /admin/participants/:id/merge': async () => ({
      params: { id: (await insertSignedOutParticipant()).id },
      body: { otherId: (await insertSignedOutParticipant()).id },
    }),
    'post /admin/participants/:id/invitation': buildIdRequest(recipient.id),
    'put /admin/participants/:id/access': buildIdRequest(recipient.id, { body: { accessStatus: 'active' } }),
    'delete /admin/participants/:id/marketing': buildIdRequest(recipient.id),
    'post /admin/runs/:id/invitations': buildIdRequest(run.id),
    'get /admin/runs/:id/report': buildIdRequest(run.id),
    'get /admin/exports/:name': () => ({ params: { name: 'evaluations' }, query: { runId: run.id } }),
  };
  return { builders, participant, run, message };
}
