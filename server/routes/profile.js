import { findParticipant } from '../queries/participants.js';
import { participantSchema } from './schemas.js';

export function createProfileRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in participant',
      access: 'participant',
      responses: { 200: participantSchema },
      async handle({ auth }, response) {
        response.json(await findParticipant(database, auth.participantId));
      },
    },
  ];
}
