import { canonicaliseEmail } from '../emailAddresses.js';
import { OperatorError, requireRecord } from '../errors.js';
import { EXCLUSION_DESCRIPTIONS, listMessageChannels } from '../outbox/recipients.js';
import { findAccountByEmail } from '../queries/participants.js';
import { formatChannelCounts, sendProviderMessage } from '../services/providerMessages.js';
import { requireRunSummary } from '../services/runDocuments.js';
import { joinTerminalLines } from './terminalText.js';

async function resolveAudience(database, { run, to }) {
  if ((run === undefined) === (to === undefined)) {
    throw new OperatorError('Give either --run <runId> or --to <email>.');
  }
  if (run !== undefined) return { runId: (await requireRunSummary(database, run)).id };
  const account = await findAccountByEmail(database, canonicaliseEmail(to));
  return { participantId: requireRecord(account, `No participant has the e-mail address ${to}.`).id };
}

async function runMessage(dependencies, { run, to, title, body }) {
  const recipients = await listMessageChannels(
    dependencies,
    await resolveAudience(dependencies.database, { run, to }),
  );
  const audience = run ? { runExternalId: run } : { participantExternalId: recipients[0].externalId };
  await sendProviderMessage(dependencies, { ...audience, title, body });

  const unreachedLines = recipients
    .filter(({ reason }) => reason)
    .map(
      ({ fullName, externalId, reason }) =>
        `Not reached: ${fullName} (${externalId}), ${EXCLUSION_DESCRIPTIONS[reason]}.`,
    );
  console.log(joinTerminalLines([`Message sent: ${formatChannelCounts(recipients)}.`, ...unreachedLines]));
}

export function addMessageCommand(program, createAction) {
  program
    .command('message')
    .description('send a message now, to a run or to one participant')
    .option('--run <runId>', 'everyone who is booked on this run')
    .option('--to <email>', 'one participant')
    .requiredOption('--title <text>', 'plain text')
    .requiredOption('--body <text>', 'plain text')
    .action(createAction(runMessage));
}
