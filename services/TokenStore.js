import pLimit from 'p-limit';
import { rethrowAsStorageError } from '@/utils/errors';

const SECURE_STORE_KEY = 'courseday.credentials';
const EMPTY_CREDENTIALS = { version: 1, tokens: null, pendingLogoutTokens: [] };

/**
 * Keeps, in one secure storage entry, the current `tokens` and the refresh tokens of sign-outs that the
 * server has not been told about.
 */
export function createTokenStore(secureStore) {
  const runSerially = pLimit(1);
  let credentials = EMPTY_CREDENTIALS;

  function updateCredentials(getChangedFields) {
    return runSerially(async () => {
      const nextCredentials = { ...credentials, ...getChangedFields(credentials) };
      await secureStore
        .setItem(SECURE_STORE_KEY, JSON.stringify(nextCredentials))
        .catch(rethrowAsStorageError);
      credentials = nextCredentials;
    });
  }

  return {
    /** Resolves with the stored tokens or null. Rejects when the entry cannot be read. */
    async loadTokens() {
      const storedText = await secureStore.getItem(SECURE_STORE_KEY).catch(rethrowAsStorageError);
      credentials = JSON.parse(storedText) ?? EMPTY_CREDENTIALS;
      return credentials.tokens;
    },
    saveTokens: (tokens) => updateCredentials(() => ({ tokens })),
    /** Removes the current tokens and keeps the refresh token as a pending logout. */
    discardTokens: () =>
      updateCredentials(({ tokens, pendingLogoutTokens }) => ({
        tokens: null,
        pendingLogoutTokens: tokens ? [...pendingLogoutTokens, tokens.refreshToken] : pendingLogoutTokens,
      })),
    listPendingLogoutTokens: () => credentials.pendingLogoutTokens,
    removePendingLogoutToken: (refreshToken) =>
      updateCredentials(({ pendingLogoutTokens }) => ({
        pendingLogoutTokens: pendingLogoutTokens.filter((token) => token !== refreshToken),
      })),
  };
}
