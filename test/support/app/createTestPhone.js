import { Platform } from 'react-native';
import { createBackgroundTaskStandIn } from '@/dev/standIns/backgroundTask';
import { createCalendarStandIn } from '@/dev/standIns/calendar';
import { createPhone } from '@/dev/standIns/createPhone';
import { createLocalizationStandIn } from '@/dev/standIns/localization';
import { createNetworkStandIn } from '@/dev/standIns/network';
import { createPushStandIn } from '@/dev/standIns/push';
import { createSecureStoreStandIn } from '@/dev/standIns/secureStore';
import { createServices } from '@/services/createServices';
import { createStore } from '@/utils/createStore';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer';
import { createMemoryFiles, createMemoryKeyValueStore, createMemoryPhotos } from './memoryStores';

const runningControllers = new Set();
afterEach(() => runningControllers.forEach((controller) => controller.abort()));

/** Interceptors for `interceptRequests`. */
export const dropRequest = () => Promise.reject(new TypeError('Network request failed'));
export const dropResponse = (forwardRequest) => forwardRequest().then(dropRequest);
export const failRequest = async () => Response.json({ code: 'internal_error' }, { status: 500 });
export const delayResponse = (forwardRequest) =>
  forwardRequest().then((response) => new Promise((resolve) => setTimeout(resolve, 3000, response)));
export const stallRequest = (forwardRequest, signal) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', reject));

/** Creates a phone whose state outlives the app, connected to a fake server whose active account has `data`. */
export function createTestPhone(data) {
  const server = createFakeServer();
  const state = createPhone();
  const lifecycle = createStore({ isForeground: true });
  const requests = [];
  const sockets = [];
  const reportedErrors = [];
  let interception;
  let controller;

  const network = createNetworkStandIn(state, {
    fetch(url, options) {
      const requestLine = `${options.method} ${url.replace('http://127.0.0.1', '')}`;
      const forwardRequest = () => server.fetch(url, options);
      requests.push(requestLine);
      return interception?.pattern.test(requestLine)
        ? interception.interceptor(forwardRequest, options.signal)
        : forwardRequest();
    },
    openSocket(url) {
      const socket = { url, close() {} };
      sockets.push(socket);
      queueMicrotask(() => socket.onopen());
      return socket;
    },
  });

  const device = {
    network,
    FileView: Platform.OS === 'ios' ? 'FileView' : null,
    HtmlView: 'HtmlView',
    backgroundTask: createBackgroundTaskStandIn(state),
    calendar: createCalendarStandIn(state),
    files: createMemoryFiles(network),
    keyValueStore: createMemoryKeyValueStore(),
    lifecycle: {
      isForeground: () => lifecycle.getState().isForeground,
      subscribe: (listener) => lifecycle.subscribe(({ isForeground }) => listener(isForeground)),
    },
    localization: createLocalizationStandIn(state),
    photos: createMemoryPhotos(),
    push: createPushStandIn(state),
    secureStore: createSecureStoreStandIn(state),
    system: {
      openUrl: jest.fn(async () => true),
      openSettings: jest.fn(),
      hideSplashScreen: jest.fn(),
      playHaptic: jest.fn(),
      setColorScheme: jest.fn(),
    },
  };

  /** Ends the running app's services, as killing it would, and starts new ones. */
  function startServices() {
    controller?.abort();
    controller = new AbortController();
    runningControllers.add(controller);
    return createServices({
      apiUrl: 'http://127.0.0.1',
      device,
      onUnexpectedError: (error) => reportedErrors.push(error),
      signal: controller.signal,
    });
  }

  /** Starts the services without screens, signs in if necessary, and resolves with the account's services. */
  async function startAccount() {
    const { auth } = startServices();
    await new Promise(auth.store.subscribe);
    if (!auth.store.getState().account) {
      await auth.signIn({ email: 'active@example.com', password: FAKE_PASSWORD });
    }
    return auth.store.getState().account;
  }

  return {
    server,
    account: Object.assign(server.active, data),
    state,
    device,
    requests,
    sockets,
    reportedErrors,
    startServices,
    startAccount,
    setForeground: (isForeground) => lifecycle.setState({ isForeground }),
    /** Routes requests that match `pattern` through `interceptor(forwardRequest, signal)`; none without it. */
    interceptRequests: (pattern, interceptor) => (interception = pattern && { pattern, interceptor }),
  };
}
