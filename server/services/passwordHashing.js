import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// One argon2id computation at a time per process: concurrent ones starve the CPU that serves reads.
const runExclusively = pLimit(1);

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
