import { requireRecord } from '../errors.js';
import { anonymiseStaffActions } from '../queries/staffActions.js';
import { deleteStaffMember } from '../queries/staffMembers.js';
import { deleteAllUploads, deleteStaffMemberUploads } from '../queries/stagedUploads.js';
import { createStaffLinkLimits } from './staffSignIn.js';
import { discardUploads, releaseFiles } from './stagedUploads.js';

/** Withdraws the access of `email`, with their links, cookies and uploads. Their recorded actions stay. */
export function removeStaffMember(storage, email) {
  return discardUploads(storage, async (transaction) => {
    requireRecord(await deleteStaffMember(transaction, email), `${email} is not a staff member.`);
    return deleteStaffMemberUploads(transaction, email);
  });
}

/** Deletes what the staff pages hold of an erased participant, who may also be a staff member under `email`. */
export async function eraseStaffRecords(transaction, files, email) {
  // Any staged file or report can name the participant, in any spelling.
  await releaseFiles(files, await deleteAllUploads(transaction));
  if (!email) return;
  await deleteStaffMember(transaction, email);
  await anonymiseStaffActions(transaction, email);
  await createStaffLinkLimits(transaction).clearRequests(email);
}
