import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import { FLAT_EXAMPLE_DIRECTORY, test } from '../support/browser/staffPages.js';
import { CLASS_PARTICIPANTS, enrolClass } from '../support/classFixture.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { buildInterval } from '../support/instants.js';
import { listDocumentTexts } from '../support/participantViews.js';

test('a class is messaged in at most three clicks, and the message is read and withdrawn', async ({
  staff,
  app,
  server,
}) => {
  const { participant, run } = await server.insertEnrolment();
  await enrolClass(server, run, 2);
  await app.signIn(participant);
  await staff.signIn();

  await staff.pressControl('First Aid', 'link');
  await expect(staff.page.getByText('Reaches 1 in the app, 2 by e-mail, 0 not at all')).toBeVisible();
  await staff.pressControl('Title', 'textbox');
  await staff.page.keyboard.type('Car park closed');
  await staff.page.keyboard.press('Tab');
  await staff.page.keyboard.type('Please use Quay Street.');
  await staff.pressControl('Send message');
  await expect(staff.page.getByRole('status')).toContainText('Sent “Car park closed”');
  expect(staff.getClickCount()).toBeLessThanOrEqual(3);

  await app.pressControl(/^Messages/, 'tab');
  await app.pressControl(/Car park closed/);
  await expect(app.getControl('Car park closed', 'heading')).toBeVisible();
  await expect.poll(async () => (await staff.page.reload()).text()).toContain('Read by 1 of 3');

  await app.pressControl('Back');
  await expect(app.getControl(/Car park closed/)).toBeVisible();
  await staff.pressControl('Withdraw “Car park closed”');
  await staff.pressControl('Withdraw');
  await expect(staff.page.getByRole('status')).toContainText('Withdrew the message');
  await expect(app.getControl(/Car park closed/)).toHaveCount(0);
});

test('20 certificates named after people are published in at most five clicks', async ({
  staff,
  app,
  server,
}) => {
  const participant = await server.insertParticipant(CLASS_PARTICIPANTS[11]);
  const participants = await enrolClass(server, await server.insertRun(buildInterval(-48)), 20);
  const fileNameBuilders = [
    ({ id }) => id,
    ({ email }) => `certificate_${email}`,
    ({ fullName }) => fullName.toUpperCase().split(' ').reverse().join('_'),
    ({ fullName }) => `First Aid - ${fullName.normalize('NFD')}`,
  ];
  const entries = participants.map((owner, index) => [
    `${fileNameBuilders[index % 4](owner)}.pdf`,
    `%PDF ${owner.id}`,
  ]);
  await staff.signIn();

  await staff.pressControl('First Aid', 'link');
  await staff.chooseFiles('Certificate files', Object.fromEntries(entries));
  await staff.pressControl('Upload certificates');
  await staff.pressControl('Publish certificates');
  await expect(staff.page.getByRole('status')).toHaveText('Published 20 certificates.');
  expect(staff.getClickCount()).toBeLessThanOrEqual(5);

  await app.signIn(participant);
  await app.pressControl('History', 'tab');
  expect(await app.readOpenedFile('Open certificate for First Aid')).toBe('%PDF P-1012');
});

test('a match can be corrected among 60 files for a class of 200', async ({ staff, server }) => {
  const { participant, run } = await server.insertEnrolment();
  const participants = Array.from({ length: 199 }, () => buildParticipantRow());
  const enrolments = participants.map(({ id }) => ({
    participantId: id,
    runId: run.id,
    status: 'confirmed',
  }));
  await server.importRows({ participants: participants.map((row) => ({ ...row, email: '' })), enrolments });
  const entries = participants.slice(0, 59).map(({ id }) => [`${id}.pdf`, id]);
  await staff.signIn();
  await staff.pressControl('First Aid', 'link');
  await staff.chooseFiles('Certificate files', { ...Object.fromEntries(entries), 'scan.pdf': 'scan' });
  await staff.pressControl('Upload certificates');

  await staff.getField('For: scan.pdf').focus();
  await staff.getField('For: scan.pdf').selectOption({ label: `Test Person (${participant.email})` });
  await staff.pressControl('Publish certificates');
  await expect(staff.page.getByRole('status')).toHaveText('Published 60 certificates.');
  expect(await listDocumentTexts(participant)).toEqual(['scan']);
});

test('a flat export is checked and applied, and its course appears in the app', async ({
  staff,
  app,
  server,
}) => {
  await app.signIn(await server.insertParticipant({ id: '2001', email: 'ines.duarte@example.com' }));
  await staff.signIn();
  await staff.pressControl('Import', 'link');
  await staff.chooseFiles('Files', {
    'Bookings.csv': await readFile(path.join(FLAT_EXAMPLE_DIRECTORY, 'Bookings.csv')),
  });
  await staff.pressControl('Upload and check');
  await expect(staff.page.getByText('callum.frost@example.com')).toBeVisible({ timeout: 90_000 });
  await expect(app.getControl(/^Welding & Cutting,/)).toHaveCount(0);

  await staff.getControl('Apply import').dblclick();
  await expect(staff.getControl('Import applied', 'heading')).toBeVisible();
  await expect(app.getControl(/^Welding & Cutting,/)).toBeVisible();
});

test('an answer given in the app appears in the charts and the export', async ({ staff, app, server }) => {
  const { participant, run } = await server.insertEnrolment({
    status: 'attending',
    instructor: 'Sam Okafor',
  });
  await server.insertEvaluation(run);
  await app.signIn(participant);
  await app.pressControl(/^How was First Aid/);
  await app.pressControl('4', 'radio');
  await app.getControl('Any comments?', 'textbox').fill('More <b>practice</b>');
  await app.pressControl('Submit');
  await expect(app.getText('Thank you, your answers were submitted.')).toBeVisible();

  await staff.signIn();
  await staff.pressControl('First Aid', 'link');
  await expect(staff.page.locator('#results')).toContainText(
    /1 of 1.*Average 4\.0.*4\s+1\s+100%.*More <b>practice<\/b>/s,
  );
  await staff.pressControl('Evaluations', 'link');
  await expect(staff.page.getByRole('listitem').filter({ hasText: 'Sam Okafor' })).toHaveText(
    'Sam Okafor 4.0 1 response',
  );
  const [download] = await Promise.all([
    staff.page.waitForEvent('download'),
    staff.pressControl('Evaluations CSV', 'link'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('More <b>practice</b>');
});
