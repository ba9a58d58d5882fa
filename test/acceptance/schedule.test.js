import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';
import { buildInterval } from '../support/instants.js';

const expectEvents = (app, expectedEvents) =>
  expect.poll(async () => (await app.getPhoneState()).calendarEvents).toMatchObject(expectedEvents);

test('an ended course returns to Upcoming when its last session is postponed', async ({ app, server }) => {
  const sessions = [buildInterval(-72), buildInterval(-48)];
  const { participant, run } = await server.insertEnrolment({ ...buildInterval(-72, -42), sessions });
  await app.signIn(participant);
  await expect(app.getText('You have no upcoming courses')).toBeVisible();

  await server.importRows({ sessions: [{ id: run.sessions[1].id, ...buildInterval(120) }] });
  await app.pressControl(/^Next session/);
  await expect(app.getText('Changed')).toHaveCount(1);
  await app.pressControl(/Read what changed$/);
  await app.pressControl('Back');
  await expect(app.getText('Sessions')).toBeVisible();
  await expect(app.getText('Changed')).toHaveCount(0);
});

test('directions and the calendar follow a moved venue, a cancellation and a new booking', async ({
  app,
  server,
}) => {
  const { participant, run } = await server.insertEnrolment({ venue: { lat: 51.45, lng: -2.6 } });
  await app.signIn(participant);
  await app.pressControl(/^First Aid,/);
  await app.pressControl('Add to calendar');
  await expectEvents(app, [{ location: '12 Quay Street' }]);

  await server.importRows({ venues: [{ id: run.venue.id, address: '1 Mill Lane' }] });
  await expectEvents(app, [{ location: '1 Mill Lane' }]);
  await app.pressControl('Directions');
  await expect.poll(app.getPhoneState).toMatchObject({ lastOpenedUrl: 'geo:0,0?q=1%20Mill%20Lane' });

  await server.enrolParticipant(participant, run, 'cancelled');
  await expectEvents(app, []);
  const laterRun = { id: 'later', courseId: run.courseId, venueId: run.venueId, ...buildInterval(500) };
  await server.importRows({ runs: [laterRun] });
  await server.enrolParticipant(participant, laterRun);
  await expectEvents(app, [{ startsAt: laterRun.startsAt }]);
});

test('a touring course is listed under each of its cities, with its date there', async ({ app, server }) => {
  const { id: courseId } = await server.insertCourse({ city: 'Leeds' });
  const stops = Object.entries({ Truro: '2090-02-10', Leeds: '2090-03-15' });
  await server.importRows({
    venues: stops.map(([city]) => ({ id: city, name: 'College', address: '1 High Street', city })),
    runs: stops.map(([city, day]) => ({ id: city, courseId, venueId: city, startsAt: day, endsAt: day })),
  });
  await app.signIn(await server.insertParticipant());
  await app.pressControl('Explore', 'tab');
  await expect(app.getControl('First Aid, Safety, 10 February 2090, Truro')).toBeVisible();
  await app.pressControl('Location');
  await app.pressControl('Leeds', 'radio');
  await app.pressControl('First Aid, Safety, 15 March 2090, Leeds');
  await expect(app.getText(/· College$/)).toHaveText(['Truro · College', 'Leeds · College']);
});
