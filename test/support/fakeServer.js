import { hash, randomUUID } from 'node:crypto';
import { ApiError, requireRecord } from '../../server/errors.js';
import { isEvaluationOpen } from '../../utils/domain/evaluations.js';
import { SYNCED_MESSAGE_COUNT } from '../../utils/domain/sync.js';
import { createFakeAuthSessions } from './fakeAuthSessions.js';
import { createCatalogueHandlers } from './fakeCatalogue.js';
import { PARTICIPANT_ID } from './records.js';

export const FAKE_PASSWORD = 'a fake password';

const formatNow = () => new Date().toISOString();
const findById = (records, id) => requireRecord(records.find((record) => record.id === id));
const getVersion = (body) => hash('md5', JSON.stringify(body));

const VERSIONED_PATHS = {
  enrolments: '/me/enrolments',
  documents: '/documents',
  evaluations: '/evaluations',
  messages: '/messages',
  prefs: '/me/prefs',
  wishlist: '/wishlist',
  participant: '/me',
};

function createAccount(email, fields) {
  const profile = {
    fullName: 'Alex Example',
    avatarUrl: null,
    marketingOptIn: false,
    locale: null,
    accessStatus: 'active',
  };
  return {
    participant: { id: randomUUID(), email, updatedAt: formatNow(), ...profile, ...fields },
    prefs: {
      pushReminders: false,
      pushMessages: false,
      pushEvaluations: false,
      emailMessages: true,
      deviceTokens: [],
    },
    ...Object.fromEntries(
      ['enrolments', 'documents', 'evaluations', 'messages', 'wishlist'].map((name) => [name, []]),
    ),
  };
}

function createParticipantHandlers(server, account) {
  const markRead = (messages) => messages.forEach((message) => (message.readAt ??= formatNow()));
  const setAvatarUrl = (avatarUrl) => Object.assign(account.participant, { avatarUrl });
  const handlers = {
    'GET /me/versions'() {
      const query = new URLSearchParams({ limit: SYNCED_MESSAGE_COUNT });
      const entries = Object.entries(VERSIONED_PATHS).map(([name, path]) => [
        name,
        getVersion(handlers[`GET ${path}`]({ query })),
      ]);
      return { ...Object.fromEntries(entries), provider: getVersion(server.provider) };
    },
    'GET /me': () => account.participant,
    'PATCH /me': ({ body }) => Object.assign(account.participant, body),
    'PUT /me/avatar': () => setAvatarUrl(`/me/avatar/${randomUUID()}`),
    'DELETE /me/avatar': () => setAvatarUrl(null),
    'GET /me/avatar/:id': () => new Response('image'),
    'GET /me/prefs': () => account.prefs,
    'PUT /me/prefs': ({ body }) => Object.assign(account.prefs, body),
    'PUT /me/device-token': ({ body }) => void (account.prefs.deviceTokens = [body.token]),
    'GET /me/enrolments': () => ({ items: account.enrolments }),
    'GET /documents': () => ({ items: account.documents }),
    'GET /documents/:id/file': ({ id }) =>
      new Response('x'.repeat(findById(account.documents, id).sizeBytes)),
    'GET /evaluations': () => ({ items: account.evaluations }),
    'POST /evaluations/:id/response'({ id, body }) {
      const evaluation = findById(account.evaluations, id);
      if (evaluation.response) throw new ApiError('already_submitted');
      if (!isEvaluationOpen(evaluation, Date.now())) throw new ApiError('evaluation_closed');
      const participantId = account.participant.id;
      evaluation.response = {
        id: randomUUID(),
        evaluationId: id,
        participantId,
        submittedAt: formatNow(),
        ...body,
      };
      return Response.json(evaluation.response, { status: 201 });
    },
    'GET /messages'({ query }) {
      const startIndex = Number(query.get('cursor'));
      const endIndex = startIndex + Number(query.get('limit') ?? 50);
      return {
        items: account.messages.slice(startIndex, endIndex),
        nextCursor: endIndex < account.messages.length ? String(endIndex) : null,
        unreadCount: account.messages.filter((message) => !message.readAt).length,
      };
    },
    'GET /messages/:id': ({ id }) => findById(account.messages, id),
    'PUT /messages/:id/read': ({ id }) => markRead([findById(account.messages, id)]),
    'PUT /messages/read': ({ body }) =>
      markRead(
        account.messages.slice(account.messages.indexOf(findById(account.messages, body.upToMessageId))),
      ),
    ...createCatalogueHandlers(server, account),
  };
  return handlers;
}

/** Creates an in-memory server. Tests change its data directly; the app reaches it through `fetch`. */
export function createFakeServer() {
  const authSessions = createFakeAuthSessions();

  function requireAccess(account, errorCode) {
    if (!account) throw new ApiError(errorCode);
    if (account.participant.accessStatus === 'revoked') throw new ApiError('access_revoked');
    return account;
  }

  const publicHandlers = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /provider': () => server.provider,
    'POST /auth/login'({ body: { email, password } }) {
      const account = [server.active, server.revoked].find(({ participant }) => participant.email === email);
      requireAccess(password === FAKE_PASSWORD && account, 'invalid_credentials');
      return { ...authSessions.startAuthSession(account), participant: account.participant };
    },
    'POST /auth/refresh'({ body: { refreshToken } }) {
      requireAccess(authSessions.findAccount('refreshToken', refreshToken), 'invalid_refresh_token');
      return authSessions.refreshAuthSession(refreshToken);
    },
    'POST /auth/logout': ({ body }) => authSessions.endAuthSession(body.refreshToken),
    'POST /auth/forgot': () => Response.json({}, { status: 202 }),
  };

  async function handleRequest(url, { method, headers, body }) {
    const { pathname, searchParams: query } = new URL(url);
    const id = pathname.match(/[\da-f-]{36}/)?.[0];
    const routeName = `${method} ${pathname.replace(id, ':id')}`;
    const findAccount = () =>
      requireAccess(
        authSessions.findAccount('accessToken', headers.Authorization?.split(' ')[1]),
        'invalid_access_token',
      );
    try {
      const handler =
        publicHandlers[routeName] ?? createParticipantHandlers(server, findAccount())[routeName];
      const result = requireRecord(handler)({
        id,
        query,
        body: typeof body === 'string' && JSON.parse(body),
      });
      if (result instanceof Response) return result;
      if (!result) return new Response(null, { status: 204 });
      return Response.json(result, { headers: { ETag: `"${getVersion(result)}"` } });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return Response.json(error, { status: error.status });
    }
  }

  const server = {
    active: createAccount('active@example.com', { id: PARTICIPANT_ID }),
    revoked: createAccount('revoked@example.com', { accessStatus: 'revoked', fullName: 'Blair Sample' }),
    provider: {
      name: 'Northgate',
      email: 'office@example.com',
      phone: '+44 (0)117 496',
      privacyPolicyUrl: 'https://courses.example.com/privacy',
      defaultLocale: 'en',
      remotePushEnabled: false,
    },
    courses: [],
    fetch: handleRequest,
    countAuthSessions: authSessions.countAuthSessions,
    endAuthSessions: authSessions.endAuthSessions,
    expireAccessTokens: authSessions.expireAccessTokens,
  };
  return server;
}
