import { insertEvaluationResponse } from '../../server/queries/evaluations.js';

const CLASS_NAMES = [
  ...[
    'Amara Okafor',
    'Ben Whitlock',
    'Chloé Martin',
    'Dev Sharma',
    'Elin Søgaard',
    'Farah Haddad',
    'Gareth Pugh',
  ],
  ...[
    'Hye-jin Park',
    'Isla Munro',
    'Jonas Weiß',
    'Kofi Mensah',
    'Lucía Núñez',
    'Marek Kowal',
    'Niamh O’Dowd',
  ],
  ...['Owen Tate', 'Priya Nair', 'Quentin Roy', 'Rosa Lind', 'Sami Aalto', 'Tess van Dijk'],
];

export const CLASS_PARTICIPANTS = CLASS_NAMES.map((fullName, index) => ({
  id: `P-${1001 + index}`,
  fullName,
  email: `${
    fullName
      .normalize('NFD')
      .toLowerCase()
      .match(/[a-z]+/)[0]
  }@example.com`,
}));

/** Books the first `participantCount` of CLASS_PARTICIPANTS on `run`, and returns them. */
export async function enrolClass(server, run, participantCount, status = 'confirmed') {
  const participants = CLASS_PARTICIPANTS.slice(0, participantCount);
  const enrolments = participants.map(({ id }) => ({ participantId: id, runId: run.id, status }));
  await server.importRows({ participants, enrolments });
  return participants;
}

/** Stores each of `answerSets` as the response of another of CLASS_PARTICIPANTS. */
export async function insertClassResponses(server, evaluation, answerSets) {
  for (const [index, answers] of answerSets.entries()) {
    const participantId = await server.findUuid('participant', CLASS_PARTICIPANTS[index].id);
    await insertEvaluationResponse(server.database, {
      evaluationId: evaluation.uuid,
      participantId,
      answers,
    });
  }
}
