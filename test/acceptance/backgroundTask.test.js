import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';

test('without a push sender, the background task moves the reminder and the event and notifies once', async ({
  app,
  server,
}) => {
  const interval = { startsAt: '2091-03-05 09:00', endsAt: '2091-03-05 15:00' };
  const { participant, run } = await server.insertEnrolment({ ...interval, sessions: [interval] });
  await participant.api.put('/me/prefs').send({ pushMessages: true });
  await app.signIn(participant);
  await app.pressControl('Turn on reminders');
  await app.pressControl(/^First Aid.*Confirmed$/);
  await app.pressControl('Add to calendar');
  await expect.poll(app.getPhoneState).toMatchObject({
    calendarEvents: [{ startsAt: '2091-03-05T09:00:00.000Z' }],
    scheduledNotifications: [{ triggerAtMs: Date.parse('2091-03-04T09:00Z') }],
  });

  await app.setPhoneState({ isAppInBackground: true });
  await server.importRows({ sessions: [{ ...run.sessions[0], startsAt: '2091-03-05 11:00' }] });
  await server.insertMessage({ audience: 'run', runId: run.id, title: 'Road closed tomorrow' });
  expect((await app.getPhoneState()).shownNotifications).toEqual([]);
  await app.runBackgroundTask();
  await app.runBackgroundTask();

  const phoneState = await app.getPhoneState();
  expect(phoneState).toMatchObject({
    badgeCount: 2,
    calendarEvents: [{ startsAt: '2091-03-05T11:00:00.000Z' }],
    scheduledNotifications: [{ triggerAtMs: Date.parse('2091-03-04T11:00Z') }],
    shownNotifications: [{ body: expect.stringContaining('11:00') }, { title: 'Road closed tomorrow' }],
  });
  await app.setPhoneState({ isAppInBackground: false });
  await app.tapNotification(phoneState.shownNotifications[1]);
  await expect(app.getControl('Road closed tomorrow', 'heading')).toBeVisible();
  await expect.poll(app.getPhoneState).toMatchObject({ badgeCount: 1, shownNotifications: [{}, {}] });
});

test('a sign-in requests the courses once', async ({ app, server }) => {
  const { participant } = await server.insertEnrolment();
  const requestedUrls = [];
  app.page.on('request', (request) => requestedUrls.push(request.url()));
  await app.signIn(participant);
  await expect(app.getControl(/Confirmed$/)).toBeVisible();
  expect(requestedUrls.filter((url) => url.endsWith('/me/enrolments'))).toHaveLength(1);
});

test('with nothing changed, a return to the foreground requests only the versions', async ({
  app,
  server,
}) => {
  const { participant } = await server.insertEnrolment();
  await app.signIn(participant);
  await app.pressControl('Explore', 'tab');
  await expect(app.getControl('Save First Aid to wishlist')).toBeVisible();
  await app.pressControl('Courses', 'tab');
  await app.setPhoneState({ isAppInBackground: true });
  await app.runBackgroundTask();

  const paths = new Set();
  app.page.on('request', (request) => paths.add(new URL(request.url()).pathname));
  await Promise.all([app.page.waitForResponse(/versions/), app.setPhoneState({ isAppInBackground: false })]);
  // Syncs do not overlap, so the foreground's has ended when this one has.
  await app.runBackgroundTask();
  expect([...paths]).toEqual(['/me/versions']);
});
