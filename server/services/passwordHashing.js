import { setTimeout as sleep } from 'node:timers/promises';
import { hash, verify } from '@node-rs/argon2';
import { createWorkQueue } from '../workQueue.js';

const runQueued = createWorkQueue({ name: 'password', concurrency: 1, maxPendingCount: 1000 });

/**
 * Runs one argon2id `computation` at a time, because concurrent ones starve the CPU that serves reads. While
 * more are waiting, each is followed by a pause as long as the event loop was busy during it.
 */
function runExclusively(computation, signal) {
  return runQueued(async ({ getPendingCount }) => {
    const startUtilisation = performance.eventLoopUtilization();
    const result = await computation();
    if (getPendingCount() > 0) await sleep(performance.eventLoopUtilization(startUtilisation).active);
    return result;
  }, signal);
}

export function hashPassword(password, signal) {
  // Keyboards differ in whether they send composed or decomposed accented characters.
  return runExclusively(() => hash(password.normalize('NFKC')), signal);
}

/** Compares `password` with `passwordHash`. An absent hash takes equally long and never matches. */
export async function verifyPassword(passwordHash, password, signal) {
  if (passwordHash) return runExclusively(() => verify(passwordHash, password.normalize('NFKC')), signal);
  await hashPassword(password, signal);
  return false;
}
