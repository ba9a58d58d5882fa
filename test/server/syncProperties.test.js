import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { RESOURCES, startHeadlessApp } from '../support/headlessApp.js';
import { buildInterval } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer({ settings: { ASSUME_ATTENDANCE: 'true' } });
after(server.stop);

const SCHEDULE_DELAY_MS = 400;
const formatScheduledInstant = () => new Date(Date.now() + SCHEDULE_DELAY_MS).toISOString();
const pickItem = (items, number) => items[number % items.length];
const importRow = (typeName, row) => server.importRows({ [typeName]: [row] });
const listCachedItems = (app, name) => app.account.cache.getResource(name)?.items ?? [];

// Each action receives the scenario's records, the app that acts and a number from which it derives its values.
const ACTIONS = {
  renameCourse: ({ run }, app, number) => importRow('courses', { ...run.course, title: `Course ${number}` }),
  setBookable: ({ savedRun }, app, number) =>
    importRow('courses', { ...savedRun.course, bookable: number % 2 === 0 }),
  moveVenue: ({ run }, app, number) => importRow('venues', { ...run.venue, address: `${number} Dock Road` }),
  moveCourseSession: ({ run }, app, number) =>
    importRow('sessions', { ...run.sessions[0], ...buildInterval(72 + number) }),
  scheduleRunStart: ({ savedRun }) => importRow('runs', { ...savedRun, startsAt: formatScheduledInstant() }),
  setStatus: ({ participant, run, savedRun }, app, number) =>
    server.enrolParticipant(
      participant,
      pickItem([run, savedRun], number),
      pickItem(['confirmed', 'completed', 'cancelled'], number),
    ),
  renameParticipant: ({ participant: { id, email } }, app, number) =>
    importRow('participants', { id, email, fullName: `Test Person ${number}` }),
  replaceDocument: ({ run }, app, number) =>
    server.insertDocument(run, { id: run.id, content: `%PDF-1.4 ${number}` }),
  scheduleDocument: ({ run }) => server.insertDocument(run, { publishedAt: formatScheduledInstant() }),
  deleteDocument: ({ run }) => importRow('documents', { id: run.id, deleted: true }),
  issueCertificate: (scenario) => server.insertCertificate(scenario),
  addEvaluation: ({ run, savedRun }, app, number) =>
    server.insertEvaluation(pickItem([run, savedRun], number)),
  writeMessage: ({ run }, app, number) =>
    importRow('messages', {
      id: `${run.id}-${number % 2}`,
      audience: 'run',
      runId: run.id,
      title: 'News',
      body: `Text ${number}`,
      deleted: number % 5 === 0,
    }),
  toggleWishlist: ({ savedRun }, app, number) =>
    app.account.wishlist.setCourseSaved({ id: savedRun.course.uuid }, number % 3 > 0),
  setPreference: (scenario, app, number) =>
    app.account.preferences.setPreference(
      pickItem(['marketingOptIn', 'pushMessages', 'emailMessages'], number),
      number % 2 === 0,
    ),
  async readMessage(scenario, app) {
    const message = listCachedItems(app, 'messages').find(({ readAt }) => !readAt);
    if (message) await app.account.inbox.markMessageRead(message.id);
  },
  async answerEvaluation(scenario, app) {
    const evaluation = listCachedItems(app, 'evaluations').find(({ response }) => !response);
    if (!evaluation) return;
    app.account.evaluations.saveDraftAnswer(evaluation.id, 'useful', 4);
    await Promise.allSettled([app.account.evaluations.submitDraft(evaluation.id)]);
  },
  async passTime() {
    await sleep(SCHEDULE_DELAY_MS);
    await server.runPeriodicTask('refreshDerivedTables');
  },
  restartApp: (scenario, app) => app.restartApp(),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  appName: fc.constantFrom('closedApp', 'openApp'),
  number: fc.nat(59),
  // The closed app loses the responses to the requests that match.
  lossPattern: fc.constantFrom(null, null, /^(PUT|PATCH|POST|DELETE)/, /enrolments|messages|wishlist/, /./),
  runsSync: fc.boolean(),
});

async function readResources(readResource) {
  const entries = Object.entries(RESOURCES).map(async ([name, { path }]) => [
    name,
    await readResource(name, path),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const fetchResources = ({ api }) =>
  readResources(async (name, path) => (await api.get(path).expect(200)).body);
const readStoredResources = (app) =>
  readResources(async (name) => {
    const { etag, ...data } = (await app.readStoredResource(name)) ?? {};
    return data;
  });

/** Removes what an app that has applied a message.read event cannot know: the server's time of the read. */
function omitReadTimes({ messages: { items = [], unreadCount }, ...resources }) {
  return {
    ...resources,
    unreadCount,
    messages: items.map((item) => ({ ...item, readAt: Boolean(item.readAt) })),
  };
}

async function assertOpenAppFollows(participant, app) {
  const readBoth = async () =>
    [await readStoredResources(app), await fetchResources(participant)].map(omitReadTimes);
  await waitUntil(async () => isDeepStrictEqual(...(await readBoth()))).catch(async () =>
    assert.deepEqual(...(await readBoth())),
  );
}

async function assertOneSyncSuffices(participant, app) {
  await app.device.backgroundTask.runTask();
  assert.deepEqual(await readStoredResources(app), await fetchResources(participant));
}

/** Resolves when the server's data no longer changes by itself or through `openApp`. */
async function waitUntilIdle(openApp) {
  await ACTIONS.passTime();
  await Promise.all([openApp.account.wishlist.sendChanges(), openApp.account.inbox.sendChanges()]);
  await server.waitForJobs();
}

async function runScenario(rounds) {
  const { participant, run } = await server.insertEnrolment({ sessions: [buildInterval(72)] });
  const { run: savedRun } = await server.insertEnrolment({ participant });
  let lossPattern = null;

  async function sendRequest(url, options) {
    const isLost = lossPattern?.test(`${options.method} ${url}`);
    const response = await fetch(url, options);
    if (isLost) throw new TypeError('Network request failed');
    return response;
  }

  const apps = {
    closedApp: await startHeadlessApp(server.url, participant, {
      phoneState: { isAppInBackground: true },
      sendRequest,
    }),
    openApp: await startHeadlessApp(server.url, await server.signIn(participant)),
  };
  try {
    for (const steps of rounds) {
      for (const step of steps) {
        ({ lossPattern } = step);
        await ACTIONS[step.actionName]({ participant, run, savedRun }, apps[step.appName], step.number);
        if (step.runsSync) await apps.closedApp.device.backgroundTask.runTask();
        await assertOpenAppFollows(participant, apps.openApp);
      }
      lossPattern = null;
      await waitUntilIdle(apps.openApp);
      await assertOneSyncSuffices(participant, apps.closedApp);
    }
    assert.deepEqual(
      Object.values(apps).flatMap((app) => app.reportedErrors),
      [],
    );
  } finally {
    Object.values(apps).forEach((app) => app.stopApp());
  }
}

test('after one sync the stored data equals a full fetch, and an open app follows without one', async () => {
  const roundArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 6 });
  await fc.assert(fc.asyncProperty(fc.array(roundArbitrary, { minLength: 6, maxLength: 6 }), runScenario), {
    seed: 20270108,
    numRuns: 6,
    unbiased: true,
    endOnFailure: true,
  });
});
