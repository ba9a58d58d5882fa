import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';
import { buildInterval, formatHoursFromNow } from '../support/instants.js';

async function openCourse(app, participant, segment = 'Upcoming') {
  await app.signIn(participant);
  await app.pressControl(segment, 'tab');
  await app.pressControl(/^First Aid,/);
  await expect(app.getControl('Add to calendar')).toBeVisible();
}

test('with documentsEnabled false the Documents action is absent, and History opens the certificate', async ({
  app,
  server,
}) => {
  const enrolment = await server.insertEnrolment({ status: 'completed', documentsEnabled: false });
  await server.insertCertificate(enrolment);
  await openCourse(app, enrolment.participant, 'History');
  await expect(app.getControl('Documents')).toHaveCount(0);
  await app.pressControl('Back');
  expect(await app.readOpenedFile('Open certificate for First Aid')).toBe('%PDF-1.4 test');
});

test('a certificate downloads and opens, and opens again in airplane mode', async ({ app, server }) => {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  await server.insertCertificate(enrolment);
  await openCourse(app, enrolment.participant, 'History');
  await app.pressControl('Documents');
  expect(await app.readOpenedFile(/^Certificate, PDF/)).toBe('%PDF-1.4 test');
  await app.setPhoneState({ isAirplaneMode: true });
  await app.page.reload();
  expect(await app.readOpenedFile(/^Certificate, PDF.*Available offline$/)).toBe('%PDF-1.4 test');
});

test('an evaluation needs its required rating, becomes read-only and takes no second attempt', async ({
  app,
  server,
}) => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  await server.insertEvaluation(run);
  await openCourse(app, participant);
  await app.pressControl('Evaluation');
  await app.pressControl('Fast', 'radio');
  await app.getControl('Any comments?', 'textbox').fill('Good');
  await expect(app.getControl('Submit')).toBeDisabled();
  await app.pressControl('4', 'radio');
  await app.pressControl('Submit');
  await expect(app.getText('Thank you, your answers were submitted.')).toBeVisible();

  await app.pressControl('Back');
  await expect(app.getControl('Evaluation')).toHaveCount(0);
  await app.pressControl('Your answers');
  await expect(app.getControl('5', 'radio')).toBeDisabled();
  await expect(app.getControl('Submit')).toHaveCount(0);
  const [{ response }] = (await participant.api.get('/evaluations')).body.items;
  expect(response.answers).toEqual({ useful: 4, pace: 'Fast', comment: 'Good' });
});

test('an evaluation whose closesAt has passed has no action', async ({ app, server }) => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  const evaluation = await server.insertEvaluation(run);
  await openCourse(app, participant);
  await expect(app.getControl('Evaluation')).toBeVisible();
  await server.importRows({ evaluations: [{ ...evaluation, closesAt: formatHoursFromNow(-0.5) }] });
  await app.page.reload();
  await expect(app.getControl('Add to calendar')).toBeVisible();
  await expect(app.getControl('Evaluation')).toHaveCount(0);
});

test('Add to calendar creates an event for each of three sessions', async ({ app, server }) => {
  const sessions = [72, 96, 120].map((startHour) => buildInterval(startHour));
  const { participant } = await server.insertEnrolment({ ...buildInterval(72, 126), sessions });
  await openCourse(app, participant);
  await app.pressControl('Add to calendar');
  await expect(app.getText('Added to your calendar.')).toBeVisible();
  expect((await app.getPhoneState()).calendarEvents).toMatchObject(
    sessions.map((interval) => ({ ...interval, title: 'First Aid', location: '12 Quay Street' })),
  );
});

test('practical information is readable in dark mode at full height, with links opening outside', async ({
  app,
  server,
}) => {
  const practicalInfo = `${'<p style="color:black">Black text</p>'.repeat(30)}<script>document.write('ran')</script>
    <table><tr>${'<td>Timetable</td>'.repeat(20)}</tr></table><p><a href="tel:+4411">Call us</a></p>`;
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await openCourse(app, (await server.insertEnrolment({ practicalInfo })).participant);

  const frame = app.page.frameLocator('iframe');
  await expect(frame.getByText('Black text').first()).toHaveCSS('color', 'rgb(243, 246, 251)');
  await expect(frame.locator('body')).not.toContainText('ran');
  const getOverflow = () =>
    frame
      .locator('body')
      .evaluate((body) => [body.scrollWidth - innerWidth, body.offsetHeight - innerHeight]);
  await expect.poll(getOverflow).toEqual([0, 0]);
  await frame.getByRole('link').click();
  await expect.poll(app.getPhoneState).toMatchObject({ lastOpenedUrl: 'tel:+4411' });
});
