import { z } from 'zod';

/** Creates the schema of a string of up to `maxLength` characters that PostgreSQL can store. */
export function createTextSchema(maxLength) {
  return z
    .string('must be text')
    .max(maxLength, { error: `must have at most ${maxLength} characters`, abort: true })
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL characters or unpaired surrogates',
    );
}
