import { canonicaliseEmail } from '../emailAddresses.js';
import { OperatorError, requireRecord } from '../errors.js';
import { EXCLUSION_DESCRIPTIONS } from '../outbox/recipients.js';
import { findAccountByEmail } from '../queries/participants.js';
import { inviteAccounts, inviteRun } from '../services/invitations.js';

async function inviteAddresses(dependencies, emails) {
  const accounts = [];
  for (const email of new Set(emails.map(canonicaliseEmail))) {
    const account = await findAccountByEmail(dependencies.database, email);
    accounts.push(requireRecord(account, `No participant has the e-mail address ${email}.`));
  }
  await inviteAccounts(dependencies, accounts);
  return [`Invitation queued for ${emails.join(', ')}. The running server sends it.`];
}

function formatRunResult({ invitationCount, skipped }) {
  const skippedLines = skipped.map(
    ({ id, fullName, reason }) => `Not invited: ${fullName} (${id}), ${EXCLUSION_DESCRIPTIONS[reason]}.`,
  );
  if (invitationCount === 0 && skipped.length === 0) return ['Nobody in this run is without a password.'];
  return [`Invitations queued: ${invitationCount}. The running server sends them.`, ...skippedLines];
}

async function runInvite(dependencies, emails, { run }) {
  if (emails.length > 0 === (run !== undefined)) {
    throw new OperatorError('Give either e-mail addresses or --run <runId>.');
  }
  const lines =
    run === undefined
      ? await inviteAddresses(dependencies, emails)
      : formatRunResult(await inviteRun(dependencies, run));
  console.log(lines.join('\n'));
}

export function addInviteCommand(program, createAction) {
  program
    .command('invite')
    .description('send invitations now')
    .argument('[email...]')
    .option('--run <runId>', 'invite those in this run who have no password')
    .action(createAction(runInvite));
}
