import { setTimeout as sleep } from 'node:timers/promises';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

const limitConcurrency = pLimit(1);

/**
 * Runs one argon2id `computation` at a time, because concurrent ones starve the CPU that serves reads. While
 * more are waiting, each is followed by a pause as long as the event loop was busy during it.
 */
function runExclusively(computation) {
  return limitConcurrency(async () => {
    const startUtilisation = performance.eventLoopUtilization();
    const result = await computation();
    if (limitConcurrency.pendingCount > 0) {
      await sleep(performance.eventLoopUtilization(startUtilisation).active);
    }
    return result;
  });
}

export function hashPassword(password) {
  // Keyboards differ in whether they send composed or decomposed accented characters.
  return runExclusively(() => hash(password.normalize('NFKC')));
}

/** Compares `password` with `passwordHash`. An absent hash takes equally long and never matches. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return runExclusively(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
