import { readFileSync } from 'node:fs';
import { planCalendarSteps } from '@/utils/calendarPlan';
import { createTestPhone } from '../support/app/createTestPhone';
import { language } from '../support/english';
import { buildInterval } from '../support/instants';
import { buildEnrolment } from '../support/records';

const PERSONAL_EVENT = { title: 'First Aid', notes: '', ...buildInterval(72) };

async function addCourseToCalendar(runFields = { sessions: [buildInterval(72), buildInterval(96)] }) {
  const enrolment = buildEnrolment(runFields);
  const phone = createTestPhone({ enrolments: [enrolment, buildEnrolment({ title: 'Not added' })] });
  phone.state.setState({ calendarEvents: [PERSONAL_EVENT] });
  const account = await phone.startAccount();
  await account.sync.runSync();
  await account.calendar.addRun(enrolment.runId);

  /** Returns the events other than PERSONAL_EVENT, earliest first. */
  function listEvents() {
    const [firstEvent, ...courseEvents] = phone.state.getState().calendarEvents;
    expect(firstEvent).toBe(PERSONAL_EVENT);
    return courseEvents.sort((left, right) => left.startsAt.localeCompare(right.startsAt));
  }

  /** Restarts the app, which syncs, and returns the starts of listEvents. */
  async function syncAndListStarts() {
    await (await phone.startAccount()).sync.runSync();
    expect(phone.reportedErrors).toEqual([]);
    return listStarts(listEvents());
  }

  /** Books another run of the same course, with `sessions`. */
  function bookOtherRun(sessions) {
    const { courseId } = enrolment.run;
    phone.account.enrolments.push(buildEnrolment({ courseId, ...buildInterval(200, 400), sessions }));
  }

  return {
    phone,
    account,
    enrolment,
    sessions: enrolment.run.sessions,
    listEvents,
    syncAndListStarts,
    bookOtherRun,
    clearStorage: () => phone.device.keyValueStore.entries.clear(),
    deleteLastEvent: () => phone.state.getState().calendarEvents.pop(),
  };
}

const listStarts = (intervals) => intervals.map((interval) => interval.startsAt).sort();
const editEvent = (event) =>
  Object.assign(event, { title: 'My title', notes: `Park at Harbour\n${event.notes}\nBring boots` });
const expectEdits = (event, expectedDescription) =>
  expect(event).toMatchObject({
    title: 'My title',
    notes: expect.stringMatching(`^Park at Harbour\n${expectedDescription}\n\ncourseday:\\S+\nBring boots$`),
  });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test("each event has its session's own title, location and link", async () => {
  const joinUrl = 'https://meet.example.com/intro';
  const venue = { lat: null, lng: null, timeZone: 'Europe/London' };
  const { listEvents } = await addCourseToCalendar({
    room: '4',
    sessions: [
      { ...buildInterval(72), title: 'Introduction', joinUrl },
      buildInterval(96),
      { ...buildInterval(120), venue: { ...venue, id: 'yard', name: 'Yard', address: '1 Mill Lane' } },
      { ...buildInterval(144), venue: { ...venue, id: 'teams', name: 'Teams', address: '', online: true } },
    ],
  });
  expect(listEvents().map(({ title, location, notes }) => [title, location, notes.split('\n')[0]])).toEqual([
    ['First Aid: Introduction', joinUrl, `Online · Join online: ${joinUrl}`],
    ['First Aid', '12 Quay Street', 'Harbour, Room 4'],
    ['First Aid', '1 Mill Lane', 'Yard'],
    ['First Aid', 'Teams', 'Teams · Link follows'],
  ]);
});

test('adding twice makes one event per session, and the events follow a moved session', async () => {
  const { account, enrolment, sessions, syncAndListStarts } = await addCourseToCalendar();
  await Promise.all([account.calendar.addRun(enrolment.runId), account.calendar.addRun(enrolment.runId)]);
  Object.assign(sessions[0], buildInterval(24 * 2000));
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test('a sync without a change does not search the calendar, also after a cancellation', async () => {
  const { phone, enrolment, syncAndListStarts } = await addCourseToCalendar();
  const searchSpy = jest.spyOn(phone.device.calendar, 'findEvents');
  await syncAndListStarts();
  enrolment.status = 'cancelled';
  await syncAndListStarts();
  await syncAndListStarts();
  expect(searchSpy).toHaveBeenCalledTimes(1);
});

test('after a reinstall the events follow added and removed sessions without duplicates', async () => {
  const { sessions, clearStorage, syncAndListStarts } = await addCourseToCalendar();
  clearStorage();
  sessions.splice(1, 1, { id: 'third', ...buildInterval(120) }, { id: 'fourth', ...buildInterval(144) });
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
  clearStorage();
  sessions.shift();
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test("a cancelled booking loses its events, and gets them back with the user's edits when restored", async () => {
  const { enrolment, sessions, listEvents, deleteLastEvent, syncAndListStarts } = await addCourseToCalendar();
  editEvent(listEvents()[0]);
  deleteLastEvent();
  enrolment.status = 'cancelled';
  expect(await syncAndListStarts()).toEqual([]);
  enrolment.status = 'confirmed';
  expect(await syncAndListStarts()).toEqual([sessions[0].startsAt]);
  expectEdits(listEvents()[0], 'Harbour');
});

test.each([
  ['one sync', false],
  ['two syncs', true],
])('the events follow a booking that is moved to another run in %s', async (_, syncsAfterCancellation) => {
  const { enrolment, bookOtherRun, listEvents, syncAndListStarts } = await addCourseToCalendar();
  const otherSessions = [200, 224, 248].map((startHour) => buildInterval(startHour));
  editEvent(listEvents()[0]);
  enrolment.status = 'cancelled';
  if (syncsAfterCancellation) await syncAndListStarts();
  bookOtherRun(otherSessions);
  expect(await syncAndListStarts()).toEqual(listStarts(otherSessions));
  expectEdits(listEvents()[0], 'Harbour');
  expect(listEvents()[0].notes).not.toContain(enrolment.runId);
});

test('a course whose events the user has all deleted stays out of the calendar when it moves', async () => {
  const { enrolment, bookOtherRun, deleteLastEvent, syncAndListStarts } = await addCourseToCalendar({});
  deleteLastEvent();
  enrolment.status = 'cancelled';
  bookOtherRun([buildInterval(200), buildInterval(224)]);
  expect(await syncAndListStarts()).toEqual([]);
});

test('a deleted event stays deleted after a change and a new sign-in, until the course is added again', async () => {
  const { phone, enrolment, sessions, clearStorage, deleteLastEvent, syncAndListStarts } =
    await addCourseToCalendar();
  deleteLastEvent();
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual([sessions[0].startsAt]);
  clearStorage();
  expect(await syncAndListStarts()).toEqual([sessions[0].startsAt]);
  await (await phone.startAccount()).calendar.addRun(enrolment.runId);
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test("another participant's sign-in leaves the events alone", async () => {
  const { phone, sessions, clearStorage, syncAndListStarts } = await addCourseToCalendar();
  clearStorage();
  phone.account.participant.id = 'other-participant';
  phone.account.enrolments = [];
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

describe.each([
  ['signed in', false],
  ['signed out', true],
])('while the user is %s', (_, isSignedOut) => {
  test("a moved session keeps the user's title, and their notes above and below the app's text", async () => {
    const { sessions, clearStorage, listEvents, syncAndListStarts } = await addCourseToCalendar();
    editEvent(listEvents()[0]);
    if (isSignedOut) clearStorage();
    Object.assign(sessions[0], buildInterval(80), { room: '9' });
    expect(await syncAndListStarts()).toEqual(listStarts(sessions));
    expectEdits(listEvents()[0], 'Harbour, Room 9');
  });

  test('renumbered sessions keep an edited event and do not bring back a deleted one', async () => {
    const { sessions, clearStorage, deleteLastEvent, listEvents, syncAndListStarts } =
      await addCourseToCalendar();
    editEvent(listEvents()[0]);
    deleteLastEvent();
    if (isSignedOut) clearStorage();
    [sessions[0].id, sessions[1].id] = [sessions[1].id, 'renumbered'];
    expect(await syncAndListStarts()).toEqual([sessions[0].startsAt]);
    expectEdits(listEvents()[0], 'Harbour');
  });

  test('a venue whose name has ">" is replaced whole', async () => {
    const { enrolment, clearStorage, listEvents, syncAndListStarts } = await addCourseToCalendar({
      venue: { name: 'Campus > North' },
    });
    if (isSignedOut) clearStorage();
    enrolment.run.venue.name = 'Annex';
    await syncAndListStarts();
    expect(listEvents()[0].notes).toMatch(/^Annex\n/);
  });

  test('a renamed course renames its events', async () => {
    const { enrolment, clearStorage, listEvents, syncAndListStarts } = await addCourseToCalendar({});
    if (isSignedOut) clearStorage();
    enrolment.run.course.title = 'Emergency Aid';
    await syncAndListStarts();
    expect(listEvents()).toMatchObject([{ title: 'Emergency Aid' }]);
  });

  test("notes that a calendar has converted to HTML keep the user's text", async () => {
    const { enrolment, clearStorage, listEvents, syncAndListStarts } = await addCourseToCalendar({});
    const [event] = listEvents();
    event.notes = `<b>Boots</b><br>${event.notes.replaceAll('&', '&amp;').replaceAll('\n', '<br>')}`;
    if (isSignedOut) clearStorage();
    enrolment.run.venue.name = 'Annex';
    await syncAndListStarts();
    expect(listEvents()[0].notes).toMatch(/^<b>Boots<\/b><br>Annex<br><br>courseday:\S+$/);
  });
});

test('events that a failure left unwritten are created by the next sync', async () => {
  const { phone, account, sessions, listEvents } = await addCourseToCalendar();
  sessions.push({ id: 'third', ...buildInterval(120) }, { id: 'fourth', ...buildInterval(144) });
  jest.spyOn(phone.device.calendar, 'createEvent').mockRejectedValueOnce(new Error('the calendar is busy'));
  await account.sync.runSync();
  expect(listEvents()).toHaveLength(2);
  await account.sync.runSync();
  expect(listStarts(listEvents())).toEqual(listStarts(sessions));
});

test('a calendar that cannot be searched causes no error or duplicate, and is updated later', async () => {
  const { phone, account, enrolment, sessions, syncAndListStarts } = await addCourseToCalendar();
  const previousStarts = listStarts(sessions);
  const searchSpy = jest
    .spyOn(phone.device.calendar, 'findEvents')
    .mockResolvedValue({ events: [], skippedCalendarIds: ['default'] });
  await account.calendar.addRun(enrolment.runId);
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual(previousStarts);
  searchSpy.mockRestore();
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test('a deleted event can be added again while another calendar cannot be searched', async () => {
  const { phone, account, enrolment, deleteLastEvent, listEvents } = await addCourseToCalendar({});
  deleteLastEvent();
  jest
    .spyOn(phone.device.calendar, 'findEvents')
    .mockResolvedValue({ events: [], skippedCalendarIds: ['work'] });
  await account.calendar.addRun(enrolment.runId);
  expect(listEvents()).toHaveLength(1);
});

test("an event and its record from version 1.0.0 follow a moved session and keep the user's edits", async () => {
  const { keyValueEntries, calendarEvents } = JSON.parse(readFileSync('test/storedData/1.0.0/device.json'));
  const readStoredValue = (name) => JSON.parse(keyValueEntries[`courseday/account/${name}#0`]);
  const enrolments = readStoredValue('cache/enrolments').data.items;
  const { run } = enrolments.find(({ runId }) => calendarEvents[0].notes.includes(runId));
  Object.assign(run.sessions[0], { startsAt: '2091-03-05T11:00:00.000Z', room: '5' });

  const [{ action, event, fields }, ...otherSteps] = planCalendarSteps({
    language,
    enrolments,
    records: readStoredValue('calendarEvents'),
    events: calendarEvents.map(editEvent),
    nowMs: Date.now(),
  });
  expect([action, fields.startsAt, otherSteps]).toEqual(['update', '2091-03-05T11:00:00.000Z', []]);
  expectEdits({ ...event, ...fields }, 'Harbour Centre, Room 5');
});
