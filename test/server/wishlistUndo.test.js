import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

test('restoring a removed course keeps its position, also when it is no longer bookable', async () => {
  const participant = await server.insertParticipant();
  const courses = [await server.insertCourse(), await server.insertCourse(), await server.insertCourse()];
  for (const { uuid } of courses) await participant.api.put(`/wishlist/${uuid}`).expect(204);
  await server.importRows({ courses: [{ ...courses[1], bookable: false }] });
  const expectedItems = (await participant.api.get('/wishlist')).body.items;
  const itemPath = `/wishlist/${courses[1].uuid}`;

  await participant.api.delete(itemPath).expect(204);
  await participant.api.delete(itemPath).expect(204);
  assert.deepEqual(await listItems(participant, '/wishlist', 'courseId'), [courses[2].uuid, courses[0].uuid]);
  await participant.api.put(`${itemPath}?restore=true`).expect(204);
  await participant.api.put(`${itemPath}?restore=true`).expect(204);
  assert.deepEqual((await participant.api.get('/wishlist')).body.items, expectedItems);
});

test('restore saves a bookable course, but not a hidden one that someone else removed', async () => {
  const [participant, otherParticipant] = [
    await server.insertParticipant(),
    await server.insertParticipant(),
  ];
  const [bookableCourse, hiddenCourse] = [await server.insertCourse(), await server.insertCourse()];
  await otherParticipant.api.put(`/wishlist/${hiddenCourse.uuid}`).expect(204);
  await otherParticipant.api.delete(`/wishlist/${hiddenCourse.uuid}`).expect(204);
  await server.importRows({ courses: [{ ...hiddenCourse, bookable: false }] });

  await participant.api.put(`/wishlist/${hiddenCourse.uuid}?restore=true`).expect(404);
  await participant.api.put(`/wishlist/${bookableCourse.uuid}?restore=true`).expect(204);
  assert.deepEqual(await listItems(participant, '/wishlist', 'courseId'), [bookableCourse.uuid]);
});
