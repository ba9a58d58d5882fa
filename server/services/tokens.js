import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

// Tokens have 256 random bits, so an unsalted fast hash is sufficient.
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
