import assert from 'node:assert/strict';
import { testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment } from '../support/records.js';

async function scheduleReminder(phone) {
  const enrolment = buildEnrolment({
    startsAt: '2027-03-09T09:00:00.000Z',
    endsAt: '2027-03-09T16:00:00.000Z',
  });
  await phone.signIn({ enrolments: [enrolment] });
  await phone.pressControls('Profile', 'Course reminders');
  return phone.notifications.listScheduled()[0];
}

testOnPhones(
  'a reminder is scheduled 24 hours before the course, and is shown over the open app',
  async (phone) => {
    const reminder = await scheduleReminder(phone);
    assert.match(reminder.content.title, /First Aid/);
    assert.deepEqual(
      [reminder.trigger.type, reminder.trigger.timestamp],
      ['date', Date.parse('2027-03-08T09:00Z')],
    );
    phone.notifications.deliverInForeground(reminder);
    await phone.advanceTime();
    assert.equal(phone.notifications.isBannerShown, true);
  },
);

testOnPhones('a tap on the reminder opens the course in the running app', async (phone) => {
  const reminder = await scheduleReminder(phone);
  await phone.setAppState('background');
  phone.notifications.tapNotification(reminder, { isAppRunning: true });
  await phone.setAppState('active');
  assert.ok(phone.hasControl('Add to calendar'));
});

testOnPhones(
  'a tap on the reminder launches the app at the course, and the next launch does not',
  async (phone) => {
    const reminder = await scheduleReminder(phone);
    phone.notifications.tapNotification(reminder, { isAppRunning: false });
    for (const isExpected of [true, false]) {
      await phone.launchApp();
      assert.equal(phone.hasControl('Add to calendar'), isExpected);
    }
  },
);

testOnPhones('a cancellation removes the reminder', async (phone) => {
  assert.ok(await scheduleReminder(phone));
  phone.server.active.enrolments[0].status = 'cancelled';
  await phone.launchApp();
  assert.deepEqual(phone.notifications.listScheduled(), []);
});

testOnPhones('signing out removes the reminder', async (phone) => {
  assert.ok(await scheduleReminder(phone));
  await phone.pressControls('Sign out');
  assert.deepEqual(phone.notifications.listScheduled(), []);
});
