import { createTestPhone } from '../support/app/createTestPhone';
import { buildInterval } from '../support/instants';
import { buildEnrolment } from '../support/records';

/** Adds three course sessions to the calendar. The user then edits all of the first event and deletes the third. */
async function addAndEditEvents() {
  const sessions = [72, 96, 120].map((startHour) => ({ ...buildInterval(startHour), room: '2.14' }));
  const enrolment = buildEnrolment({ ...buildInterval(72, 130), sessions });
  const phone = createTestPhone({ enrolments: [enrolment] });
  const account = await phone.startAccount();
  await account.sync.runSync();
  await account.calendar.addRun(enrolment.runId);

  const [firstEvent, secondEvent] = phone.state.getState().calendarEvents;
  const notes = `Bring ID\n${firstEvent.notes.replace('\n\n', '\nAsk for Sam\n')}\nLunch with Kim`;
  const editedFields = { title: 'My course', location: 'North gate', ...buildInterval(71) };
  phone.state.setState({ calendarEvents: [{ ...firstEvent, ...editedFields, notes }, secondEvent] });
  const expectedEvents = [
    {
      ...editedFields,
      notes: expect.stringMatching(/^Bring ID\nHarbour, Sala 2\.14\nAsk for Sam\n\S+\nLunch with Kim$/),
    },
    { ...secondEvent, notes: expect.stringMatching(/^Harbour, Sala 2\.14\n\n\S+$/) },
  ];
  return { phone, account, expectedEvents };
}

test("a change of language translates the app's line in each event, offline too, and nothing else", async () => {
  const { phone, expectedEvents } = await addAndEditEvents();
  phone.state.setState({ isAirplaneMode: true });
  phone.state.setState({ locale: 'pl-PL' });
  await new Promise((resolve) =>
    phone.state.subscribe(
      ({ calendarEvents }) => calendarEvents[1].notes.includes('Sala') && setTimeout(resolve),
    ),
  );
  expect(phone.state.getState().calendarEvents).toEqual(expectedEvents);
});

test('edits to events also survive a change of language between a sign-out and the next sign-in', async () => {
  const { phone, account, expectedEvents } = await addAndEditEvents();
  account.closeAccount();
  phone.device.keyValueStore.entries.clear();
  phone.state.setState({ locale: 'pl-PL' });
  await (await phone.startAccount()).sync.runSync();
  expect(phone.state.getState().calendarEvents).toEqual(expectedEvents);
  expect(phone.reportedErrors).toEqual([]);
});
