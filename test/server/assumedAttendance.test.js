import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { buildInterval } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

for (const [setting, expectedStatus, expectedResponseStatus] of [
  ['true', 'attending', 201],
  ['', 'confirmed', 404],
]) {
  test(`with ASSUME_ATTENDANCE=${setting} a confirmed enrolment in a started run is ${expectedStatus}`, async (context) => {
    const server = await startTestServer({ settings: { ASSUME_ATTENDANCE: setting } });
    context.after(server.stop);
    const { participant, run } = await server.insertEnrolment(buildInterval(-2));
    await server.insertEnrolment({ participant, status: 'no_show', ...buildInterval(-1) });
    await server.insertEnrolment({ participant });
    const evaluation = await server.insertEvaluation(run);

    assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), [
      expectedStatus,
      'no_show',
      'confirmed',
    ]);
    await participant.api
      .post(`/evaluations/${evaluation.uuid}/response`)
      .send({ answers: { useful: 4 } })
      .expect(expectedResponseStatus);
  });
}
