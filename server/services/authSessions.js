import { ApiError } from '../errors.js';
import {
  deleteAuthSessionByRefreshHash,
  deleteAuthSessions,
  deleteSupersededTokenPairs,
  findAuthSessionByAccessHash,
  hasRefreshHash,
  insertAuthSession,
  insertTokenPair,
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

/** Returns `{ participantId, authSessionId }` for `accessToken`, or throws the error to answer with. */
export async function authenticateAccessToken(database, accessToken) {
  const authSession = accessToken && (await findAuthSessionByAccessHash(database, hashToken(accessToken)));
  if (authSession?.accessStatus === 'revoked') throw new ApiError('access_revoked');
  if (!authSession || authSession.isExpired) throw new ApiError('invalid_access_token');
  return authSession;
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
