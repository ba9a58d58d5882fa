import assert from 'node:assert/strict';
import { testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment } from '../support/records.js';

async function assertSettingsOffered(phone) {
  await phone.pressControls('Open settings');
  assert.deepEqual(phone.linking.openedUrls, ['app-settings:']);
}

testOnPhones('signing in asks for no permission', async (phone) => {
  await phone.signIn({ enrolments: [buildEnrolment()] });
  for (const { status } of [
    phone.calendar.permission,
    phone.notifications.permission,
    phone.photos.cameraPermission,
  ]) {
    assert.equal(status, 'undetermined');
  }
});

testOnPhones('a denied calendar permission adds no event and offers the settings', async (phone) => {
  phone.calendar.permission.answer = 'denied';
  await phone.signIn({ enrolments: [buildEnrolment()] });
  await phone.pressControls(/^First Aid,/, 'Add to calendar');
  phone.assertText('Calendar access is off.');
  assert.deepEqual(phone.calendar.events, []);
  await assertSettingsOffered(phone);
});

testOnPhones('a denied camera permission offers the settings', async (phone) => {
  phone.photos.cameraPermission.answer = 'denied';
  await phone.signIn();
  await phone.pressControls('Profile', 'Change photo', 'Take a photo');
  phone.assertText('Camera access is off.');
  await assertSettingsOffered(phone);
});

testOnPhones('a denied notification permission reverts the switch and offers the settings', async (phone) => {
  phone.notifications.permission.answer = 'denied';
  await phone.signIn({ enrolments: [buildEnrolment()] });
  await phone.pressControls('Profile', 'Course reminders');
  assert.equal(phone.notifications.permission.status, 'denied');
  assert.equal(phone.getControl('Course reminders').props.accessibilityState.checked, false);
  assert.deepEqual(phone.notifications.listScheduled(), []);
  await assertSettingsOffered(phone);
});
