import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { loadSampleData } from '../../dev/sampleData/loadSampleData.js';
import { TEST_ACCOUNTS } from '../../dev/testAccounts.js';
import { buildSchedule } from '../../utils/domain/schedule.js';
import { listItems } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

test('the sample data has a blended course, a touring course, a moved session and course-wide material', async () => {
  await loadSampleData(server.dependencies);
  const participant = await server.signIn(TEST_ACCOUNTS.active);
  const runs = await listItems(participant, '/me/enrolments', 'run');
  const findRun = (title) => runs.find((run) => run.course.title === title);

  assert.deepEqual(
    buildSchedule(findRun('Leading Small Teams')).map(({ venue, joinUrl }) => joinUrl ?? venue.name),
    ['Northgate House', 'https://meet.example.com/feedback', 'Video call', 'Harbour Training Centre'],
  );
  const { body: touringCourse } = await participant.api.get(
    `/courses/${findRun('Working at Height').courseId}`,
  );
  assert.deepEqual(
    touringCourse.runs.map((run) => run.city),
    ['Truro', 'Bristol', 'Cardiff'],
  );

  const firstAidRun = findRun('First Aid at Work');
  assert.deepEqual((await listItems(participant, '/messages', 'sessionIds')).flat(), [
    firstAidRun.sessions[1].id,
  ]);
  assert.deepEqual(await listItems(participant, `/documents?runId=${firstAidRun.id}`, 'name'), [
    'Course handbook',
  ]);
});
