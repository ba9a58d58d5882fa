import { coalesceCalls, createSerialExecutor, ignoreError } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { clearAccountData, openAccount } from './openAccount';

/**
 * Owns the sign-in state. `status` is 'loading', 'unreadable' (stored credentials cannot be read yet),
 * 'signedOut' or 'signedIn'; `account` holds the services of the signed-in participant.
 */
export function createAuthService(services) {
  const { connectivity, deviceStorage, http, signal, tokenStore } = services;
  const store = createStore({ status: 'loading', account: null, wasAccessRevoked: false });
  const runTransition = createSerialExecutor();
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
    } catch {
      logoutTimer.scheduleRetry();
    }
  });

  // Also runs at every signed-out start and before every sign-in, which completes an interrupted sign-out.
  async function clearLocalData() {
    await Promise.all([
      deviceStorage.removeValue('isSignedIn'),
      tokenStore.discardTokens(),
      clearAccountData(services),
    ]);
    sendPendingLogouts();
  }

  function signOut({ wasAccessRevoked = false } = {}) {
    restoreTimer.resetRetries();
    store.getState().account?.closeAccount();
    store.setState({ status: 'signedOut', account: null, wasAccessRevoked });
    return runTransition(clearLocalData).catch(ignoreError);
  }

  async function startAuthSession(tokens, participant) {
    const onAccessRevoked = () => signOut({ wasAccessRevoked: true });
    const account = await openAccount(services, { tokens, participant, onAccessRevoked });
    if (!account.signal.aborted) store.setState({ status: 'signedIn', account, wasAccessRevoked: false });
  }

  function restoreSignIn() {
    return runTransition(async () => {
      try {
        // The iOS keychain survives an uninstall and isSignedIn does not, so both must be present.
        const [isSignedIn, tokens] = await Promise.all([
          deviceStorage.readValue('isSignedIn'),
          tokenStore.loadTokens(),
        ]);
        if (store.getState().status === 'signedOut') return;
        if (isSignedIn && tokens) await startAuthSession(tokens);
        else signOut();
      } catch {
        if (store.getState().status === 'signedOut') return;
        store.setState({ status: 'unreadable' });
        restoreTimer.scheduleRetry();
      }
    });
  }

  async function signIn(credentials) {
    store.setState({ wasAccessRevoked: false });
    const { participant, ...tokens } = await http.sendRequest('/auth/login', {
      method: 'POST',
      body: credentials,
      signal,
    });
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

  return { store, restoreSignIn, signIn, signOut, requestPasswordReset };
}
