import { MINUTE_MS } from '@/utils/domain/durations';
import { CancelledError } from '@/utils/errors';

const SIGN_OUT_CODES = ['access_revoked', 'invalid_refresh_token'];
// An access token lasts 15 minutes. Renewing an older one first saves the request that would be refused.
const MAX_ACCESS_TOKEN_AGE_MS = 14 * MINUTE_MS;

/**
 * Creates the client of one authSession. It renews `tokens` silently, calls `onAccessLost(code)` when the
 * server ends the authSession, and stops when `signal` aborts.
 */
export function createApiClient({ http, onAccessLost, reportError, signal, tokens, tokenStore }) {
  let { accessToken, refreshToken, receivedAtMs } = tokens;
  let pendingRefresh = null;

  async function requestTokens() {
    const response = await http.sendRequest('/auth/refresh', {
      method: 'POST',
      body: { refreshToken },
      signal,
    });
    const renewedTokens = { ...response, receivedAtMs: Date.now() };
    try {
      await tokenStore.saveTokens(renewedTokens);
      refreshToken = renewedTokens.refreshToken;
    } catch (error) {
      // Using the unsaved refresh token would invalidate the stored one, so the stored one stays in use.
      reportError(error);
    }
    ({ accessToken, receivedAtMs } = renewedTokens);
  }

  const refreshTokens = () => (pendingRefresh ??= requestTokens().finally(() => (pendingRefresh = null)));

  async function getAccessToken() {
    if (Date.now() - receivedAtMs > MAX_ACCESS_TOKEN_AGE_MS) await refreshTokens();
    return accessToken;
  }

  async function sendWithRefresh(path, options) {
    const sentAccessToken = await getAccessToken();
    try {
      return await http.sendRequest(path, { signal, ...options, accessToken: sentAccessToken });
    } catch (error) {
      if (error.code !== 'invalid_access_token') throw error;
    }
    if (accessToken === sentAccessToken) await refreshTokens();
    return http.sendRequest(path, { signal, ...options, accessToken });
  }

  async function runInAuthSession(operation) {
    if (signal.aborted) throw new CancelledError();
    try {
      return await operation();
    } catch (error) {
      if (!SIGN_OUT_CODES.includes(error.code)) throw error;
      if (!signal.aborted) onAccessLost(error.code);
      throw new CancelledError();
    }
  }

  const sendRequest = (path, options) => runInAuthSession(() => sendWithRefresh(path, options));

  /** Returns an access token that the server has just accepted, for downloads. */
  async function getVerifiedAccessToken(linkedSignal = signal) {
    await sendRequest('/me', { signal: linkedSignal });
    return accessToken;
  }

  return { sendRequest, getVerifiedAccessToken, getAccessToken: () => runInAuthSession(getAccessToken) };
}
