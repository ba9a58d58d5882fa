import { expect } from '@playwright/test';
import { openApp } from '../support/browser/appDriver.js';
import { test } from '../support/browser/test.js';
import { buildInterval } from '../support/instants.js';

test('switching on reminders with notifications denied reverts the toggle and shows the banner', async ({
  app,
  server,
}) => {
  await app.setPhoneState({ notificationPermission: 'denied' });
  await app.signIn(await server.insertParticipant());
  await app.pressControl('Profile', 'tab');
  const saveRequest = app.page.waitForRequest((request) => request.method() === 'PUT');
  await app.pressControl('Course reminders', 'switch');
  await expect(app.getControl('Open settings')).toBeVisible();
  await expect(app.getControl('Course reminders', 'switch')).not.toBeChecked();
  expect((await saveRequest).postDataJSON()).toEqual({ pushReminders: false });
});

test('without a push sender the app schedules the reminder itself', async ({ app, server }) => {
  const { participant } = await server.insertEnrolment({
    startsAt: '2091-03-05 09:00',
    endsAt: '2091-03-05 15:00',
  });
  await app.signIn(participant);
  await app.pressControl('Turn on reminders');
  await expect
    .poll(async () => (await app.getPhoneState()).scheduledNotifications)
    .toMatchObject([
      {
        title: 'Reminder: First Aid',
        body: 'Starts Monday 5 March at 09:00 · Harbour Centre',
        triggerAtMs: Date.parse('2091-03-04T09:00Z'),
      },
    ]);
});

test.describe('with a push sender', () => {
  test.use({ hasPushSender: true });

  test('the server pushes the reminder, the app schedules none, and a tap opens the course', async ({
    app,
    server,
  }) => {
    const { participant } = await server.insertEnrolment(buildInterval(20));
    await server.insertEnrolment({ participant, course: { title: 'Later' } });
    await app.signIn(participant);
    await app.pressControl('Turn on reminders');
    await expect
      .poll(async () => {
        await server.runPeriodicTask('sendDueReminders');
        return app.getPhoneState();
      })
      .toMatchObject({ shownNotifications: [{ title: 'Reminder: First Aid' }], scheduledNotifications: [] });
    await app.tapNotification((await app.getPhoneState()).shownNotifications[0]);
    await expect(app.getControl('First Aid', 'heading')).toBeVisible();
  });
});

test('an imported message appears on two devices, and reading it on one clears the badge on the other', async ({
  app,
  server,
  browser,
}) => {
  const participant = await server.insertParticipant();
  const otherApp = await openApp(await browser.newPage(), server.urls);
  for (const device of [app, otherApp]) {
    await device.signIn(participant);
    await device.pressControl('Messages', 'tab');
    await expect(device.getText('No messages.')).toBeVisible();
  }

  await server.insertMessage({ participantId: participant.id });
  await expect(otherApp.getControl('Messages, 1 unread', 'tab')).toBeVisible();
  await expect(otherApp.getText('Welcome')).toHaveCSS('font-weight', '700');
  await app.pressControl(/^Welcome, unread/);
  await expect(otherApp.getControl('Messages', 'tab')).toBeVisible();
  await otherApp.page.close();
});
