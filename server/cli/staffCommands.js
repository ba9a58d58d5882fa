import { canonicaliseEmail } from '../emailAddresses.js';
import { OperatorError } from '../errors.js';
import { EMAIL } from '../import/cells/columnTypes.js';
import { insertStaffMember } from '../queries/staffMembers.js';
import { removeStaffMember } from '../services/staffMembers.js';

async function runAddStaff({ config, database }, address) {
  const { data: email, error } = EMAIL.schema.safeParse(address);
  if (error) throw new OperatorError(`${JSON.stringify(address)} ${error.issues[0].message}.`);
  const isNew = await insertStaffMember(database, email);
  console.log(`${email} can ${isNew ? 'now' : 'already'} sign in at ${config.publicUrl}/staff`);
}

async function runRemoveStaff({ storage }, address) {
  const email = canonicaliseEmail(address);
  await removeStaffMember(storage, email);
  console.log(`${email} is signed out and can no longer open the staff pages.`);
}

export function addStaffCommands(program, createAction) {
  program.command('add-staff <email>').description('give access to /staff').action(createAction(runAddStaff));
  program
    .command('remove-staff <email>')
    .description('withdraw access to /staff at once')
    .action(createAction(runRemoveStaff));
}
