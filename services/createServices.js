import { createAuthService } from './AuthService';
import { createConnectivityService } from './ConnectivityService';
import { createHttpClient } from './HttpClient';
import { createSettingsService } from './SettingsService';
import { createStorage } from './Storage';
import { createToastService } from './ToastService';
import { createTokenStore } from './TokenStore';

/** Creates the app's services on the adapters in `device` and restores the sign-in. `signal` stops them. */
export function createServices({ apiUrl, device, signal = new AbortController().signal }) {
  const services = {
    apiUrl,
    device,
    signal,
    http: createHttpClient({ apiUrl, network: device.network }),
    deviceStorage: createStorage(device.keyValueStore, 'device'),
    accountStorage: createStorage(device.keyValueStore, 'account'),
    tokenStore: createTokenStore(device.secureStore),
    toasts: createToastService(device.system),
  };
  services.connectivity = createConnectivityService(services);
  services.settings = createSettingsService(services);
  services.auth = createAuthService(services);

  services.settings.loadSettings().then(services.auth.restoreSignIn);
  return services;
}
