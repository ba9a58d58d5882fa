import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

async function insertWishlistItem(courseFields) {
  const participant = await server.insertParticipant();
  const course = await server.insertCourse(courseFields);
  await participant.api.put(`/wishlist/${course.uuid}`).expect(204);
  return { participant, course };
}

test('the first date of a wishlisted course gives one inbox notice that links to the course', async () => {
  const { participant, course } = await insertWishlistItem();
  for (const day of ['2099-03-09', '2099-02-02']) {
    await server.insertRun({ courseId: course.id, startsAt: `${day} 09:00`, endsAt: `${day} 16:00` });
  }
  const messages = await listItems(participant, '/messages');
  assert.deepEqual(
    messages.map(({ body, catalogueCourseId }) => [body, catalogueCourseId]),
    [['First Aid starts on 9 March 2099 (Bristol). Contact us to book it.', course.uuid]],
  );
  assert.equal(await server.database.queryRow('SELECT FROM outbox_email'), undefined);
});

test('there is no notice for a course that had a date, or from an import with notify=false', async () => {
  for (const [nextStart, options] of [
    ['2099-05-01', {}],
    [undefined, { notify: false }],
  ]) {
    const { participant, course } = await insertWishlistItem({ nextStart });
    await server.importRows({ courses: [{ ...course, nextStart: '2099-04-01' }] }, options);
    await server.runPeriodicTask('deliverScheduledMessages');
    assert.deepEqual(await listItems(participant, '/messages'), []);
  }
});
