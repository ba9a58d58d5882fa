import { normaliseEmail } from '../../utils/domain/credentials.js';
import { OperatorError } from '../errors.js';
import { findAccountByEmail } from '../queries/participants.js';
import { setAccessStatus } from '../services/authSessions.js';

async function findParticipantId(database, email) {
  const account = await findAccountByEmail(database, normaliseEmail(email));
  if (!account) throw new OperatorError(`No participant has the e-mail address ${email}.`);
  return account.id;
}

const PARTICIPANT_COMMANDS = [
  {
    name: 'revoke',
    description: 'withdraw access; every device is signed out at its next request',
    execute: ({ database }, participantId) => setAccessStatus(database, participantId, 'revoked'),
    formatResult: (email) => `Access withdrawn for ${email}.`,
  },
  {
    name: 'reinstate',
    description: 'restore access; the participant signs in again with the same password',
    execute: ({ database }, participantId) => setAccessStatus(database, participantId, 'active'),
    formatResult: (email) => `Access restored for ${email}.`,
  },
];

export function addParticipantCommands(program, createAction) {
  for (const { name, description, execute, formatResult } of PARTICIPANT_COMMANDS) {
    const action = createAction(async (dependencies, email) => {
      const result = await execute(dependencies, await findParticipantId(dependencies.database, email));
      console.log(formatResult(email, result));
    });
    program.command(name).description(description).argument('<email>').action(action);
  }
}
