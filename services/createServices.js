import { CATALOGUES } from '@/utils/domain/createI18n';
import { isExpectedError } from '@/utils/errors';
import { createAuthService } from './AuthService';
import { createConnectivityService } from './ConnectivityService';
import { createHttpClient } from './HttpClient';
import { createLanguageService } from './LanguageService';
import { clearAccountData, openAccount } from './openAccount';
import { createSettingsService } from './SettingsService';
import { createStorage } from './Storage';
import { createToastService } from './ToastService';
import { createTokenStore } from './TokenStore';

/**
 * Creates the app's services on the adapters in `device` and restores the sign-in. `onUnexpectedError`
 * receives every caught error that points to a defect, and `signal` stops the services.
 *
 * Call it once, at module scope: the system starts the background task without rendering the app, and a
 * second set of services would rotate the refresh token of the first.
 */
export function createServices({
  apiUrl,
  catalogues = CATALOGUES,
  device,
  onUnexpectedError,
  signal = new AbortController().signal,
}) {
  function reportError(error) {
    if (!isExpectedError(error)) onUnexpectedError(error);
  }

  const http = createHttpClient({ apiUrl, network: device.network });
  const deviceStorage = createStorage(device.keyValueStore, 'device');
  const accountStorage = createStorage(device.keyValueStore, 'account');
  const tokenStore = createTokenStore(device.secureStore);
  const toasts = createToastService({ device, reportError });
  const connectivity = createConnectivityService({ device, http, reportError, signal });
  const settings = createSettingsService({ deviceStorage, http, reportError, signal });
  const language = createLanguageService({ catalogues, device, settings, signal });
  const appServices = { apiUrl, connectivity, device, language, reportError, settings, toasts };
  const auth = createAuthService({
    connectivity,
    deviceStorage,
    http,
    reportError,
    signal,
    tokenStore,
    loadSettings: settings.loadSettings,
    openAccount: (authSession) => openAccount(appServices, { accountStorage, http, tokenStore }, authSession),
    clearAccountData: () => clearAccountData({ accountStorage, device, reportError, settings }),
  });

  const restoration = auth.restoreSignIn();
  device.backgroundTask.defineTask(async () => {
    await restoration;
    if (auth.store.getState().status === 'unreadable') await auth.restoreSignIn();
    await auth.store.getState().account?.sync.runSync();
    // A revocation that the sync has met must be cleared from the device before the process is suspended.
    await auth.waitForTransitions();
  });

  return { ...appServices, auth };
}
