import pLimit from 'p-limit';
import { coalesceCalls } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { StorageError } from '@/utils/errors';

/**
 * Owns the sign-in state. `status` is 'loading', 'unreadable' (stored credentials cannot be read yet),
 * 'failed' (a service did not start), 'signedOut' or 'signedIn'. `account` holds the services of the signed-in
 * participant, and `signOutCode` the server's error code when it has ended the authSession.
 */
export function createAuthService({
  clearAccountData,
  connectivity,
  deviceStorage,
  http,
  loadSettings,
  openAccount,
  reportError,
  signal,
  tokenStore,
}) {
  const store = createStore({ status: 'loading', account: null, signOutCode: null });
  const runTransition = pLimit(1);
  const restoreTimer = createRetryTimer(() => restoreSignIn(), {
    signal,
    initialDelayMs: 500,
    maxDelayMs: 4000,
  });
  const logoutTimer = createRetryTimer(() => sendPendingLogouts(), { signal, initialDelayMs: 10_000 });

  const sendPendingLogouts = coalesceCalls(async () => {
    try {
      for (const refreshToken of tokenStore.listPendingLogoutTokens()) {
        await http.sendRequest('/auth/logout', { method: 'POST', body: { refreshToken }, signal });
        await tokenStore.removePendingLogoutToken(refreshToken);
      }
    } catch (error) {
      reportError(error);
      logoutTimer.scheduleRetry();
    }
  });

  // Also runs at every signed-out start and before every sign-in, which completes an interrupted sign-out.
  async function clearLocalData(signOutCode) {
    await Promise.all([
      // Kept until the next sign-in, because the background task has no screen on which to explain it.
      signOutCode
        ? deviceStorage.writeValue('signOutCode', signOutCode)
        : deviceStorage.removeValue('signOutCode'),
      deviceStorage.removeValue('isSignedIn'),
      tokenStore.discardTokens(),
      clearAccountData(),
    ]);
    sendPendingLogouts();
  }

  function signOut({ signOutCode = null } = {}) {
    restoreTimer.resetRetries();
    store.getState().account?.closeAccount();
    store.setState({ status: 'signedOut', account: null, signOutCode });
    return runTransition(() => clearLocalData(signOutCode)).catch(reportError);
  }

  async function startAuthSession(tokens, participant) {
    const onAccessLost = (signOutCode) => signOut({ signOutCode });
    const account = await openAccount({ tokens, participant, onAccessLost });
    if (!account.signal.aborted) store.setState({ status: 'signedIn', account, signOutCode: null });
  }

  function restoreSignIn() {
    return runTransition(async () => {
      try {
        await loadSettings();
        // The iOS keychain survives an uninstall and isSignedIn does not, so both must be present.
        const [isSignedIn, signOutCode, tokens] = await Promise.all([
          deviceStorage.readValue('isSignedIn'),
          deviceStorage.readValue('signOutCode'),
          tokenStore.loadTokens(),
        ]);
        if (store.getState().status === 'signedOut') return;
        if (isSignedIn && tokens) await startAuthSession(tokens);
        else signOut({ signOutCode });
      } catch (error) {
        reportError(error);
        if (store.getState().status === 'signedOut') return;
        store.setState({ status: error instanceof StorageError ? 'unreadable' : 'failed' });
        if (error instanceof StorageError) restoreTimer.scheduleRetry();
      }
    });
  }

  async function signIn(credentials) {
    store.setState({ signOutCode: null });
    const { participant, accessToken, refreshToken } = await http.sendRequest('/auth/login', {
      method: 'POST',
      body: credentials,
      signal,
    });
    const tokens = { accessToken, refreshToken, receivedAtMs: Date.now() };
    await runTransition(async () => {
      await clearLocalData();
      await tokenStore.saveTokens(tokens);
      await deviceStorage.writeValue('isSignedIn', true);
      await startAuthSession(tokens, participant);
    });
  }

  function requestPasswordReset(email) {
    return http.sendRequest('/auth/forgot', { method: 'POST', body: { email }, signal });
  }

  connectivity.store.subscribe(({ isOffline }) => !isOffline && sendPendingLogouts());
  signal.addEventListener('abort', () => store.getState().account?.closeAccount());

  return {
    store,
    restoreSignIn,
    signIn,
    signOut,
    requestPasswordReset,
    waitForTransitions: () => runTransition(() => {}),
  };
}
