import { createTestPhone } from '../support/app/createTestPhone';
import { buildInterval } from '../support/instants';
import { buildEnrolment } from '../support/records';

const PERSONAL_EVENT = { title: 'First Aid', notes: '', ...buildInterval(72) };

async function addCourseToCalendar() {
  const enrolment = buildEnrolment({ sessions: [buildInterval(72), buildInterval(96)] });
  const phone = createTestPhone({ enrolments: [enrolment, buildEnrolment({ title: 'Not added' })] });
  phone.state.setState({ calendarEvents: [PERSONAL_EVENT] });
  const account = await phone.startAccount();
  await account.sync.runSync();
  await account.calendar.addRun(enrolment.runId);

  /** Restarts the app, which syncs, and returns the starts of the events other than PERSONAL_EVENT. */
  async function syncAndListStarts() {
    await phone.startAccount();
    await jest.advanceTimersByTimeAsync(100);
    const [firstEvent, ...courseEvents] = phone.state.getState().calendarEvents;
    expect(firstEvent).toBe(PERSONAL_EVENT);
    return courseEvents.map((event) => event.startsAt).sort();
  }
  return { phone, account, enrolment, sessions: enrolment.run.sessions, syncAndListStarts };
}

const listStarts = (sessions) => sessions.map((courseSession) => courseSession.startsAt).sort();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test('adding twice makes one event per session, and the events follow a moved session', async () => {
  const { account, enrolment, sessions, syncAndListStarts } = await addCourseToCalendar();
  await Promise.all([account.calendar.addRun(enrolment.runId), account.calendar.addRun(enrolment.runId)]);
  Object.assign(sessions[0], buildInterval(24 * 2000));
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test('after a reinstall the events follow added and removed sessions without duplicates', async () => {
  const { phone, sessions, syncAndListStarts } = await addCourseToCalendar();
  phone.device.keyValueStore.entries.clear();
  sessions[1] = { id: 'added', ...buildInterval(120) };
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test('a cancelled enrolment removes its events', async () => {
  const { enrolment, syncAndListStarts } = await addCourseToCalendar();
  enrolment.status = 'cancelled';
  expect(await syncAndListStarts()).toEqual([]);
});

test('an event that the user has deleted stays deleted', async () => {
  const { phone, sessions, syncAndListStarts } = await addCourseToCalendar();
  phone.state.getState().calendarEvents.pop();
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual([sessions[0].startsAt]);
});

test("another participant's sign-in leaves the events alone", async () => {
  const { phone, sessions, syncAndListStarts } = await addCourseToCalendar();
  phone.device.keyValueStore.entries.clear();
  phone.account.participant.id = 'other-participant';
  phone.account.enrolments = [];
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
});

test("the user's edits survive a new sign-in, and their notes also survive a moved session", async () => {
  const { phone, sessions, syncAndListStarts } = await addCourseToCalendar();
  const getEvent = () => phone.state.getState().calendarEvents[1];
  Object.assign(getEvent(), { title: 'My title', notes: `${getEvent().notes}\nBring boots` });
  phone.device.keyValueStore.entries.clear();
  await syncAndListStarts();
  expect(getEvent().title).toBe('My title');
  Object.assign(sessions[0], buildInterval(80));
  expect(await syncAndListStarts()).toEqual(listStarts(sessions));
  expect(getEvent().notes).toMatch(/\nBring boots$/);
});
