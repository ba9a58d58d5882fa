import assert from 'node:assert/strict';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer.js';
import { API_URL, PLATFORMS } from './bundles.js';
import { createScreen } from './createScreen.js';
import { createAppearanceStub } from './modules/appearance.js';
import { createAppStateStub } from './modules/appState.js';
import { createBackgroundTaskStub } from './modules/backgroundTask.js';
import { createCalendarStub } from './modules/calendar.js';
import { createFileSystemStub } from './modules/fileSystem.js';
import { createFrameworkStub } from './modules/framework.js';
import { createLinkingStub } from './modules/linking.js';
import { createLocalizationStub } from './modules/localization.js';
import { createNetworkStub } from './modules/network.js';
import { createNotificationStub } from './modules/notifications.js';
import { createPhotoStub } from './modules/photos.js';
import { createStorageStub } from './modules/storage.js';
import { createViewerStub } from './modules/viewers.js';
import { startProcess } from './startProcess.js';

const SETTLE_DURATION_MS = 1000;

process.env.TZ = 'Europe/London';
// The fake server and the record builders read the time at which each phone starts.
FakeTimers.install({ now: new Date('2027-03-01T08:42:00Z'), toFake: ['Date'] });

/** Creates a phone whose stubs keep their state across the app's processes, with a fake server behind it. */
function createNativePhone(platform, onError) {
  const server = createFakeServer();
  const network = createNetworkStub({ server });
  const fileSystem = createFileSystemStub({ platform, network });
  const stubs = {
    appearance: createAppearanceStub({ platform }),
    appState: createAppStateStub(),
    backgroundTask: createBackgroundTaskStub(),
    calendar: createCalendarStub({ platform }),
    fileSystem,
    framework: createFrameworkStub({ platform }),
    linking: createLinkingStub({ platform }),
    localization: createLocalizationStub(),
    network,
    notifications: createNotificationStub({ platform }),
    photos: createPhotoStub({ platform, fileSystem }),
    storage: createStorageStub(),
    viewers: createViewerStub({ platform, fileSystem }),
  };
  let appProcess;

  async function advanceTime(durationMs = SETTLE_DURATION_MS) {
    await appProcess.clock.tickAsync(durationMs);
    // iOS keeps a closed modal mounted until the system reports its dismissal.
    const closedModal = screen.listViews('RCTModalHostView').find(({ props }) => !props.visible);
    closedModal?.dispatchEvent('topDismiss');
    if (closedModal) await advanceTime();
  }

  /** Ends the app's process, if it has one, and starts another in `appState` that renders nothing yet. */
  function restartProcess(appState) {
    stubs.appState.current = appState;
    appProcess = startProcess({
      platform,
      stubs: Object.values(stubs),
      nowMs: appProcess?.clock.now ?? Date.now(),
      getTimeZone: () => phone.timeZone,
      onError,
    });
  }

  async function setAppState(appState) {
    stubs.appState.changeState(appState);
    if (appState === 'active' && appProcess.listRootViews().length === 0) appProcess.renderApp();
    await advanceTime();
  }

  async function launchApp() {
    restartProcess('active');
    appProcess.renderApp();
    await advanceTime();
  }

  /** Launches the app and signs in to an account that has `accountData`. */
  async function signIn(accountData) {
    Object.assign(server.active, accountData);
    await launchApp();
    await screen.typeText('E-mail', server.active.participant.email);
    await screen.typeText('Password', FAKE_PASSWORD);
    await screen.pressControls('Sign in');
  }

  const screen = createScreen({ listRootViews: () => appProcess.listRootViews(), settleApp: advanceTime });
  const phone = {
    ...stubs,
    ...screen,
    platform,
    server,
    timeZone: process.env.TZ,
    advanceTime,
    restartProcess,
    setAppState,
    launchApp,
    signIn,
  };
  return phone;
}

/**
 * Defines the test `runScenario(phone)` for each of `platforms`. It also fails when the app throws or logs an
 * error, or sends a request to another host than its server.
 */
export function testOnPhones(title, runScenario, platforms = PLATFORMS) {
  for (const platform of platforms) {
    test(`${platform}: ${title}`, async () => {
      const errorMessages = [];
      const phone = createNativePhone(platform, (message) => errorMessages.push(message));
      // The app's own error explains a failed scenario better than the step that failed after it.
      await runScenario(phone).finally(() => assert.deepEqual(errorMessages, []));
      for (const { url } of phone.network.requests) assert.equal(new URL(url).origin, API_URL);
    });
  }
}

export const testOnAndroid = (title, runScenario) => testOnPhones(title, runScenario, ['android']);
export const testOnIos = (title, runScenario) => testOnPhones(title, runScenario, ['ios']);
