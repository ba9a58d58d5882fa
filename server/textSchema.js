import { z } from 'zod';

/** Creates the schema of a string of up to `maxLength` characters that PostgreSQL can store. */
export function createTextSchema(maxLength) {
  return z
    .string('must be text')
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL characters or unpaired surrogates',
    );
}
