import { normaliseEmail } from '../../utils/domain/credentials.js';
import { requireRecord } from '../errors.js';
import { inspectParticipant } from '../queries/inspection.js';
import { setMarketingConsent } from '../queries/marketingConsents.js';
import { findAccountByEmail } from '../queries/participants.js';
import { setAccessStatus } from '../services/authSessions.js';
import { eraseParticipant } from '../services/erasure.js';
import { inviteParticipants } from '../services/invitations.js';

async function requireAccount(database, email) {
  const account = await findAccountByEmail(database, normaliseEmail(email));
  return requireRecord(account, `No participant has the e-mail address ${email}.`);
}

const PARTICIPANT_COMMANDS = [
  {
    name: 'opt-out',
    description: 'record a withdrawal of marketing consent that reached staff',
    execute: ({ database }, { id }) =>
      setMarketingConsent(database, id, { isOptedIn: false, source: 'staff' }),
    formatResult: (email) => `Marketing is off for ${email}.`,
  },
  {
    name: 'revoke',
    description: 'withdraw access; every device is signed out at its next request',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'revoked'),
    formatResult: (email) => `Access withdrawn for ${email}.`,
  },
  {
    name: 'reinstate',
    description: 'restore access; the participant signs in again with the same password',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'active'),
    formatResult: (email) => `Access restored for ${email}.`,
  },
  {
    name: 'inspect',
    description: 'print everything stored about a participant, as JSON',
    execute: ({ database }, { id }) => inspectParticipant(database, id),
    formatResult: (email, inspection) => JSON.stringify(inspection, null, 2),
  },
  {
    name: 'erase',
    description: 'delete a participant and their files permanently',
    execute: ({ storage }, account) => eraseParticipant(storage, account),
    formatResult: (email) => `Erased ${email}. Imports now skip this participant's id.`,
  },
];

async function runInvite({ database }, emails) {
  await inviteParticipants(
    database,
    await Promise.all(emails.map((email) => requireAccount(database, email))),
  );
  console.log(`Invitation queued for ${emails.join(', ')}. The running server sends it.`);
}

export function addParticipantCommands(program, createAction) {
  program
    .command('invite')
    .description('send an invitation now')
    .argument('<email...>')
    .action(createAction(runInvite));
  for (const { name, description, execute, formatResult } of PARTICIPANT_COMMANDS) {
    const action = createAction(async (dependencies, email) => {
      const result = await execute(dependencies, await requireAccount(dependencies.database, email));
      console.log(formatResult(email, result));
    });
    program.command(name).description(description).argument('<email>').action(action);
  }
}
