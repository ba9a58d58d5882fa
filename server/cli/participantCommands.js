import { canonicaliseEmail } from '../emailAddresses.js';
import { requireRecord } from '../errors.js';
import { inspectParticipant } from '../queries/inspection.js';
import { setMarketingConsent } from '../queries/marketingConsents.js';
import { findAccountByEmail, findAccountByExternalId } from '../queries/participants.js';
import { setAccessStatus } from '../services/authSessions.js';
import { eraseParticipant } from '../services/erasure.js';
import { mergeParticipants } from '../services/merges.js';

async function requireAccount(database, emailOrId) {
  const account =
    (await findAccountByEmail(database, canonicaliseEmail(emailOrId))) ??
    (await findAccountByExternalId(database, emailOrId));
  return requireRecord(account, `No participant has the e-mail address or id ${emailOrId}.`);
}

const PARTICIPANT_COMMANDS = [
  {
    name: 'opt-out',
    description: 'record a withdrawal of marketing consent that reached staff',
    execute: ({ database }, { id }) =>
      setMarketingConsent(database, id, { isOptedIn: false, source: 'staff' }),
    formatResult: (emailOrId) => `Marketing is off for ${emailOrId}.`,
  },
  {
    name: 'revoke',
    description: 'withdraw access; every device is signed out at its next request',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'revoked'),
    formatResult: (emailOrId) => `Access withdrawn for ${emailOrId}.`,
  },
  {
    name: 'reinstate',
    description: 'restore access; the participant signs in again with the same password',
    execute: ({ database }, { id }) => setAccessStatus(database, id, 'active'),
    formatResult: (emailOrId) => `Access restored for ${emailOrId}.`,
  },
  {
    name: 'inspect',
    description: 'print everything stored about a participant, as JSON',
    execute: ({ database }, { id }) => inspectParticipant(database, id),
    formatResult: (emailOrId, inspection) => JSON.stringify(inspection, null, 2),
  },
  {
    name: 'erase',
    description: 'delete a participant and their files permanently',
    execute: ({ storage }, account) => eraseParticipant(storage, account),
    formatResult: (emailOrId) => `Erased ${emailOrId}. Imports now skip this participant's id.`,
  },
];

async function runMerge({ database, storage }, id, otherId) {
  await mergeParticipants(storage, id, otherId);
  const { email } = await findAccountByExternalId(database, id);
  console.log(
    `${id} and ${otherId} are one participant, with ${email ? `the address ${email}` : 'no address'}.`,
  );
}

export function addParticipantCommands(program, createAction) {
  for (const { name, description, execute, formatResult } of PARTICIPANT_COMMANDS) {
    const action = createAction(async (dependencies, emailOrId) => {
      const result = await execute(dependencies, await requireAccount(dependencies.database, emailOrId));
      console.log(formatResult(emailOrId, result));
    });
    program
      .command(name)
      .description(description)
      .argument('<participant>', "an e-mail address, or the participant's id")
      .action(action);
  }
  program
    .command('merge')
    .description('join two records of one person')
    .argument('<id>', 'the record whose name, address and password are superseded')
    .argument('<otherId>', 'the record whose name, address and password remain')
    .action(createAction(runMerge));
}
