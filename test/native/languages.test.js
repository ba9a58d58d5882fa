import assert from 'node:assert/strict';
import { FAKE_PASSWORD } from '../support/fakeServer.js';
import { testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment, buildMessage } from '../support/records.js';

const MARCH_9 = { startsAt: '2027-03-09T09:00:00.000Z', endsAt: '2027-03-09T16:00:00.000Z' };

testOnPhones('a Polish phone counts 5, 2 and 1 unread messages in their own plural forms', async (phone) => {
  const messages = ['A', 'B', 'C', 'D', 'E'].map((title) => buildMessage({ title }));
  Object.assign(phone.server.active, { enrolments: [buildEnrolment(MARCH_9)], messages });
  phone.localization.languageTags = ['szl-PL', 'pl-PL', 'en-GB'];
  await phone.launchApp();
  await phone.typeText('E-mail', phone.server.active.participant.email);
  await phone.typeText('Hasło', FAKE_PASSWORD);
  await phone.pressControls('Zaloguj się');
  phone.assertText('Najbliższe zajęcia · wtorek, 9 marca');
  assert.equal(phone.server.active.participant.locale, 'pl-PL-u-hc-h23');

  const tabLabels = [];
  await phone.pressControls(/^Wiadomości/);
  for (const { title } of messages) {
    tabLabels.push(phone.getControl(/^Wiadomości/).props.accessibilityLabel);
    await phone.pressControls(new RegExp(`^${title}, nieprzeczytana`), 'Wstecz');
  }
  assert.deepEqual(tabLabels, [
    'Wiadomości, 5 nieprzeczytanych',
    'Wiadomości, 4 nieprzeczytane',
    'Wiadomości, 3 nieprzeczytane',
    'Wiadomości, 2 nieprzeczytane',
    'Wiadomości, 1 nieprzeczytana',
  ]);
});

testOnPhones(
  "the screens and the scheduled reminder follow the phone's settings without a restart",
  async (phone) => {
    async function changeSettings(settings) {
      await phone.setAppState('background');
      Object.assign(phone.localization, settings);
      await phone.setAppState('active');
    }
    await phone.signIn({ enrolments: [buildEnrolment(MARCH_9)] });
    await phone.pressControls('Turn on reminders');

    await changeSettings({ languageTags: ['en-US'], uses24hourClock: false });
    phone.assertText('Next session · Tuesday, March 9');
    phone.assertText(/^9:00\sAM–4:00\sPM$/);

    await changeSettings({ languageTags: ['nn-NO'], uses24hourClock: true });
    phone.assertText('Mine kurs');
    assert.deepEqual(
      phone.notifications.listScheduled().map(({ content }) => content.body),
      ['Starter tirsdag 9. mars kl. 09:00 · Harbour'],
    );
  },
);
