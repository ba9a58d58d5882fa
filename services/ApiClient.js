import { CancelledError } from '@/utils/errors';

const SIGN_OUT_CODES = ['access_revoked', 'invalid_refresh_token'];

/** Creates the client of one authSession. It renews `tokens` silently and stops when `signal` aborts. */
export function createApiClient({ http, tokenStore, tokens, signal, onAccessRevoked }) {
  let { accessToken, refreshToken } = tokens;
  let pendingRefresh = null;

  async function refreshTokens() {
    const renewedTokens = await http.sendRequest('/auth/refresh', {
      method: 'POST',
      body: { refreshToken },
      signal,
    });
    try {
      await tokenStore.saveTokens(renewedTokens);
      refreshToken = renewedTokens.refreshToken;
    } catch {
      // Using the unsaved refresh token would invalidate the stored one, so the stored one stays in use.
    }
    accessToken = renewedTokens.accessToken;
  }

  async function sendWithRefresh(path, options) {
    const sentAccessToken = accessToken;
    try {
      return await http.sendRequest(path, { signal, ...options, accessToken });
    } catch (error) {
      if (error.code !== 'invalid_access_token') throw error;
    }
    if (accessToken === sentAccessToken) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return http.sendRequest(path, { signal, ...options, accessToken });
  }

  async function sendRequest(path, options) {
    if (signal.aborted) throw new CancelledError();
    try {
      return await sendWithRefresh(path, options);
    } catch (error) {
      if (!SIGN_OUT_CODES.includes(error.code)) throw error;
      if (!signal.aborted) onAccessRevoked();
      throw new CancelledError();
    }
  }

  /** Returns an access token that the server has just accepted, for downloads and the WebSocket. */
  async function getVerifiedAccessToken(linkedSignal = signal) {
    await sendRequest('/me', { signal: linkedSignal });
    return accessToken;
  }

  return { sendRequest, getVerifiedAccessToken };
}
