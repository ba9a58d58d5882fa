import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { buildInterval } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();

test('repeated rows merge after parsing, and an empty cell yields to a filled one, in either order', async () => {
  const { courseId, venueId } = await server.insertRun({ venue: { timeZone: 'America/New_York' } });
  const rows = [
    { courseId, venueId: '', startsAt: '2091-03-01 9:00', endsAt: '', instructor: 'Sam', bookable: 'no' },
    {
      courseId: '',
      venueId,
      startsAt: '2091-03-01T14:00Z',
      endsAt: '1 March 2091 5 pm',
      instructor: '',
      bookable: 0,
    },
  ];
  for (const [id, orderedRows] of Object.entries({ forward: rows, reversed: rows.toReversed() })) {
    const report = await server.importRows({ runs: orderedRows.map((row) => ({ id, ...row })) });
    assert.deepEqual(report.runs, { createdCount: 1, updatedCount: 0, unchangedCount: 0 });
    const run = await server.findRow('course_run', id);
    assert.deepEqual(
      [run.starts_at.toISOString(), run.ends_at.toISOString(), run.instructor, run.bookable],
      ['2091-03-01T14:00:00.000Z', '2091-03-01T22:00:00.000Z', 'Sam', false],
    );
  }
});

test('a conflict names both rows and the column, and skipInvalid applies neither', async () => {
  const files = {
    'venues 1.csv': 'id,Name,address\nK,Mill,York\n',
    'venues 2.csv': 'id,Name,address\nL,Barn,Hull\nK,Forge,York\n',
  };
  assert.deepEqual(await getImportErrors(server.importFiles(files)), [
    {
      file: 'venues 2.csv',
      row: 3,
      column: 'Name',
      value: 'Forge',
      message: 'conflicts with "Mill" in row 2 of venues 1.csv, which has the same id',
    },
  ]);
  const report = await server.importFiles(files, { skipInvalid: true });
  assert.deepEqual([report.records.venues.created, report.skippedRowCount], [['L'], 2]);
});

test('with skipInvalid, an invalid repetition of a venue is skipped alone', async () => {
  const venue = { id: 'Repeated', name: 'Mill', address: 'York' };
  const report = await server.importRows(
    { venues: [{ ...venue, name: '#N/A' }, venue] },
    { skipInvalid: true },
  );
  assert.deepEqual([report.venues.createdCount, report.skippedRowCount], [1, 1]);
});

test('a cancelled or deleted enrolment row yields to another, but two other statuses conflict', async () => {
  const { participant, run } = await server.insertEnrolment();
  const importBookings = (rows, options) =>
    server.importRows(
      { enrolments: rows.map((row) => ({ participantId: participant.id, runId: run.id, ...row })) },
      options,
    );
  const rows = [{ status: 'cancelled' }, { status: 'attending' }, { deleted: true }];
  await importBookings(rows);
  await importBookings(rows.toReversed());
  await importBookings([{ status: 'cancelled' }, { status: 'atending' }], { skipInvalid: true });
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['attending']);

  const [error] = await getImportErrors(importBookings([{ status: 'confirmed' }, { status: 'no_show' }]));
  assert.equal(
    error.message,
    'conflicts with "confirmed" in row 1, which has the same participantId and runId',
  );
});

test("an enrolment that one day's export lists and the next day's cancels or deletes is a conflict", async () => {
  const { participant, run } = await server.insertEnrolment();
  const buildExport = (cells) => `participantId,runId,status,deleted\n${participant.id},${run.id},${cells}\n`;
  for (const [cells, expectedColumn] of [
    ['cancelled,', 'status'],
    ['confirmed,yes', 'deleted'],
  ]) {
    const [error] = await getImportErrors(
      server.importFiles({
        'enrolments-2091-03-01.csv': buildExport('confirmed,'),
        'enrolments-2091-03-02.csv': buildExport(cells),
      }),
    );
    assert.deepEqual([error.file, error.column], ['enrolments-2091-03-02.csv', expectedColumn]);
    assert.match(error.message, /^conflicts with .* in row 2 of enrolments-2091-03-01\.csv/);
  }
});

const IMPORTERS_BY_FORMAT = {
  JSON: (typeName, row) => server.importRows({ [typeName]: [row] }),
  CSV: (typeName, row) =>
    server.importFiles({ [`${typeName}.csv`]: `${Object.keys(row)}\n${Object.values(row)}\n` }),
};

for (const [format, importRow] of Object.entries(IMPORTERS_BY_FORMAT)) {
  test(`a partial ${format} row changes only its columns of a stored record`, async () => {
    const { participant, run } = await server.insertEnrolment({
      instructor: 'Sam',
      sessions: [buildInterval(72)],
    });
    const [withdrawn, renamed] = [await server.insertDocument(run), await server.insertDocument(run)];
    await importRow('documents', { id: withdrawn.id, deleted: true });
    await importRow('documents', { id: renamed.id, name: 'Slides' });
    assert.deepEqual(await listItems(participant, '/documents', 'name'), ['Slides']);
    await participant.api.get(`/documents/${renamed.uuid}/file`).expect(200);

    await importRow('sessions', { id: run.sessions[0].id, room: 'Attic' });
    await importRow('runs', { id: run.id, cancelled: true });
    const [{ status, run: servedRun }] = await listItems(participant, '/me/enrolments');
    assert.deepEqual(
      [status, servedRun.instructor, servedRun.sessions[0].room, servedRun.sessions[0].startsAt],
      ['cancelled', 'Sam', 'Attic', run.sessions[0].startsAt],
    );
  });

  test(`a time in a partial ${format} row is local to the stored venue`, async () => {
    const { id } = await server.insertRun({
      venue: { timeZone: 'Asia/Tokyo' },
      startsAt: '2091-03-01 09:00',
      endsAt: '2091-03-01 17:00',
    });
    await importRow('runs', { id, startsAt: '2091-03-01 10:00' });
    assert.equal(
      (await server.findRow('course_run', id)).starts_at.toISOString(),
      '2091-03-01T01:00:00.000Z',
    );
    const [error] = await getImportErrors(importRow('runs', { id, startsAt: '2091-03-01 18:00' }));
    assert.equal(
      error.message,
      '(2091-03-01 18:00) must be earlier than the stored endsAt (2091-03-01 17:00)',
    );
  });

  test(`a partial ${format} row for an unknown id names the columns that a new record needs`, async () => {
    const errors = await getImportErrors(importRow('sessions', { id: 'unknown', room: 'Attic' }));
    assert.deepEqual(
      errors.map(({ column }) => column),
      ['runId', 'startsAt', 'endsAt'],
    );
  });

  test(`deleted in a ${format} row is an error without a key, or for a type that lacks the column`, async () => {
    const { id } = await server.insertRun();
    assert.match(
      (await getImportErrors(importRow('runs', { id, deleted: true })))[0].message,
      /cannot delete runs/,
    );
    assert.equal(
      (await getImportErrors(importRow('sessions', { id: '', deleted: true })))[0].message,
      'is required',
    );
  });
}

test('JSON with misspelt keys gets 1,000 errors, their count and a bounded list of ignored columns', async () => {
  const venues = Array.from({ length: 20_000 }, (_, index) => ({
    id: index,
    address: 'York',
    [`nmae${index}`]: 'Mill',
  }));
  const { body: rejection } = await adminApi.post('/admin/import').send({ venues }).expect(400);
  assert.deepEqual([rejection.details.length, rejection.errorCount], [1000, 20_000]);
  assert.equal(rejection.message, 'Nothing was imported: 20000 errors found. 1000 of them are listed.');

  const { body: report } = await adminApi.post('/admin/import?skipInvalid').send({ venues }).expect(200);
  assert.deepEqual(
    [
      report.errors.length,
      report.errorCount,
      report.skippedRowCount,
      report.ignoredColumns[0].columns.length,
    ],
    [1000, 20_000, 20_000, 100],
  );
});
