import DataLoader from 'dataloader';
import { ApiError } from '../errors.js';
import {
  deleteAuthSessionByRefreshHash,
  deleteAuthSessions,
  deleteSupersededTokenPairs,
  hasRefreshHash,
  insertAuthSession,
  insertTokenPair,
  listAuthSessionsByAccessHash,
  lockAuthSessionByRefreshHash,
} from '../queries/authSessions.js';
import { updateAccessStatus } from '../queries/participants.js';
import { generateToken, hashToken } from './tokens.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

async function issueTokenPair(transaction, authSessionId, parentHash) {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await insertTokenPair(transaction, {
    authSessionId,
    parentHash,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    accessLifetimeSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
  return { accessToken, refreshToken };
}

export async function startAuthSession(transaction, participantId) {
  return issueTokenPair(transaction, await insertAuthSession(transaction, participantId), null);
}

/**
 * Creates a function that returns `{ participantId, authSessionId }` for an access token, or throws the error to answer
 * with. The tokens that arrive in one turn of the event loop share a statement.
 */
export function createAccessTokenAuthenticator(database) {
  const authSessions = new DataLoader(
    (accessHashes) => listAuthSessionsByAccessHash(database, accessHashes),
    {
      cache: false,
      batchScheduleFn: setImmediate,
    },
  );
  return async (accessToken) => {
    const authSession = accessToken && (await authSessions.load(hashToken(accessToken)));
    if (authSession?.accessStatus === 'revoked') throw new ApiError('access_revoked');
    if (!authSession || authSession.isExpired) throw new ApiError('invalid_access_token');
    return authSession;
  };
}

export function refreshAuthSession(database, refreshToken) {
  const refreshHash = hashToken(refreshToken);
  return database.runTransaction(async (transaction) => {
    const authSession = await lockAuthSessionByRefreshHash(transaction, refreshHash);
    // The refresh that held the lock before this one may have superseded refreshToken.
    if (!authSession || !(await hasRefreshHash(transaction, refreshHash))) {
      throw new ApiError('invalid_refresh_token');
    }
    if (authSession.accessStatus === 'revoked') throw new ApiError('access_revoked');

    // refreshToken stays valid until its successor is used, so a lost response can be retried.
    await deleteSupersededTokenPairs(transaction, authSession.authSessionId, refreshHash);
    return issueTokenPair(transaction, authSession.authSessionId, refreshHash);
  });
}

export function endAuthSession(database, refreshToken) {
  return deleteAuthSessionByRefreshHash(database, hashToken(refreshToken));
}

/**
 * Revokes or reinstates `participantId`. Revoked authSessions are kept so that their devices receive
 * `access_revoked`, and deleted on reinstatement so that a lost device does not regain access.
 */
export function setAccessStatus(database, participantId, accessStatus) {
  return database.runTransaction(async (transaction) => {
    const hasChanged = await updateAccessStatus(transaction, participantId, accessStatus);
    if (hasChanged && accessStatus === 'active') await deleteAuthSessions(transaction, [participantId]);
  });
}
