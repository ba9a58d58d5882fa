import assert from 'node:assert/strict';
import { testOnAndroid, testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment } from '../support/records.js';

const buildSession = (day) => ({ startsAt: `${day}T08:00:00.000Z`, endsAt: `${day}T14:00:00.000Z` });
const TWO_DAY_RUN = {
  startsAt: '2027-06-07T08:00:00.000Z',
  endsAt: '2027-06-08T14:00:00.000Z',
  sessions: ['2027-06-07', '2027-06-08'].map(buildSession),
};
const ALL_DAY_RUN = { startsAt: '2027-06-06T23:00:00.000Z', endsAt: '2027-06-09T23:00:00.000Z' };

const listEventFields = (phone, ...names) =>
  phone.calendar.events.map((event) => names.map((name) => event[name]));

async function addToCalendar(phone, runFields) {
  const enrolment = buildEnrolment(runFields);
  await phone.signIn({ enrolments: [enrolment] });
  await phone.pressControls(/^First Aid,/, 'Add to calendar');
  return enrolment;
}

testOnPhones('each session becomes an event in the default calendar', async (phone) => {
  await addToCalendar(phone, TWO_DAY_RUN);
  assert.deepEqual(listEventFields(phone, 'calendarId', 'title', 'startDate', 'endDate', 'timeZone'), [
    ['personal', 'First Aid', '2027-06-07T08:00:00.000Z', '2027-06-07T14:00:00.000Z', 'Europe/London'],
    ['personal', 'First Aid', '2027-06-08T08:00:00.000Z', '2027-06-08T14:00:00.000Z', 'Europe/London'],
  ]);
});

testOnPhones('events follow a moved session, and go with a cancellation', async (phone) => {
  const enrolment = await addToCalendar(phone, TWO_DAY_RUN);
  enrolment.run.sessions[1].startsAt = '2027-06-08T10:00:00.000Z';
  await phone.launchApp();
  assert.deepEqual(listEventFields(phone, 'id', 'startDate'), [
    ['1', '2027-06-07T08:00:00.000Z'],
    ['2', '2027-06-08T10:00:00.000Z'],
  ]);
  enrolment.status = 'cancelled';
  await phone.launchApp();
  assert.deepEqual(phone.calendar.events, []);
});

testOnPhones('an all-day event keeps its days in the form of its system, in any zone', async (phone) => {
  phone.timeZone = 'Asia/Tokyo';
  await addToCalendar(phone, ALL_DAY_RUN);
  const expectedDates = {
    android: ['2027-06-07T00:00:00.000Z', '2027-06-10T00:00:00.000Z'],
    ios: ['2027-06-06T15:00:00.000Z', '2027-06-09T14:59:59.000Z'],
  };
  assert.deepEqual(listEventFields(phone, 'allDay', 'startDate', 'endDate'), [
    [true, ...expectedDates[phone.platform]],
  ]);
});

testOnPhones('the app creates a calendar when none is writable and visible', async (phone) => {
  phone.calendar.calendars = [
    { id: 'holidays', allowsModifications: false },
    { id: 'hidden', allowsModifications: true, isVisible: false },
  ];
  await addToCalendar(phone, TWO_DAY_RUN);
  assert.deepEqual(listEventFields(phone, 'calendarId'), [['Courseday'], ['Courseday']]);
});

testOnAndroid('another calendar that cannot be listed is skipped', async (phone) => {
  phone.calendar.calendars[1].isUnreadable = true;
  await addToCalendar(phone, TWO_DAY_RUN);
  await phone.launchApp();
  assert.deepEqual(listEventFields(phone, 'calendarId'), [['personal'], ['personal']]);
});

testOnAndroid('events are not duplicated when their own calendar can no longer be listed', async (phone) => {
  const enrolment = await addToCalendar(phone, TWO_DAY_RUN);
  phone.calendar.calendars[2].isUnreadable = true;
  enrolment.run.sessions[0].room = '9';
  await phone.launchApp();
  assert.deepEqual(listEventFields(phone, 'id'), [['1'], ['2']]);
});
