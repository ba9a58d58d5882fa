import { deleteExpiredStaffTokens } from '../queries/staffMembers.js';
import { deleteExpiredUploads } from '../queries/stagedUploads.js';
import { discardUploads } from '../services/stagedUploads.js';

export function createStaffJobs({ database, storage }) {
  async function pruneStaffRecords() {
    await deleteExpiredStaffTokens(database);
    await discardUploads(storage, deleteExpiredUploads);
  }
  return { periodicTasks: { pruneStaffRecords } };
}
