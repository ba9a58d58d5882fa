import { register } from 'node:module';
import { WebSocket } from 'ws';
import { createMemoryFiles, createMemoryKeyValueStore } from './app/memoryStores.js';

register('./appModuleHooks.js', import.meta.url);
const { createBackgroundTaskStandIn } = await import('@/dev/standIns/backgroundTask');
const { createCalendarStandIn } = await import('@/dev/standIns/calendar');
const { createPhone } = await import('@/dev/standIns/createPhone');
const { createLifecycleStandIn } = await import('@/dev/standIns/lifecycle');
const { createLocalizationStandIn } = await import('@/dev/standIns/localization');
const { createNetworkStandIn } = await import('@/dev/standIns/network');
const { createPushStandIn } = await import('@/dev/standIns/push');
const { createSecureStoreStandIn } = await import('@/dev/standIns/secureStore');
const { createServices } = await import('@/services/createServices');
const { createStorage } = await import('@/services/Storage');
const { createTokenStore } = await import('@/services/TokenStore');

export const { RESOURCES } = await import('@/services/resources');

/**
 * Starts the app's real services, without screens, on a new phone that is signed in to `apiUrl` with `tokens`.
 * `sendRequest` takes the place of fetch.
 */
export async function startHeadlessApp(
  apiUrl,
  { accessToken, refreshToken },
  { phoneState, sendRequest = fetch } = {},
) {
  const phone = createPhone(phoneState);
  const network = createNetworkStandIn(phone, {
    fetch: sendRequest,
    openSocket: (url) => new WebSocket(url).on('error', () => {}),
  });
  const device = {
    network,
    backgroundTask: createBackgroundTaskStandIn(phone),
    calendar: createCalendarStandIn(phone),
    files: createMemoryFiles(network, (implementation) => implementation),
    keyValueStore: createMemoryKeyValueStore(),
    lifecycle: createLifecycleStandIn(phone),
    localization: createLocalizationStandIn(phone),
    photos: { getPendingPhoto: async () => null },
    push: createPushStandIn(phone),
    secureStore: createSecureStoreStandIn(phone),
  };
  await createTokenStore(device.secureStore).saveTokens({ accessToken, refreshToken });
  await createStorage(device.keyValueStore, 'device').writeValue('isSignedIn', true);

  let controller;
  const app = {
    phone,
    device,
    reportedErrors: [],
    readStoredResource: async (name) =>
      (await createStorage(device.keyValueStore, 'account').readValue(`cache/${name}`))?.data,
    stopApp: () => controller?.abort(),
    /** Ends the running services, as killing the app would, and starts new ones. */
    async restartApp() {
      app.stopApp();
      controller = new AbortController();
      const onUnexpectedError = (error) => app.reportedErrors.push(error);
      const { auth } = createServices({ apiUrl, device, onUnexpectedError, signal: controller.signal });
      app.account = (await new Promise(auth.store.subscribe)).account;
    },
  };
  await app.restartApp();
  return app;
}
