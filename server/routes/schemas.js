import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../utils/domain/credentials.js';
import { canonicaliseEmail } from '../emailAddresses.js';
import { createTextSchema } from '../textSchema.js';

export const idSchema = z.guid();
export const idParamsSchema = z.object({ id: idSchema });
export const runFilterSchema = idSchema.optional();
// PostgreSQL has no year 0.
export const instantSchema = z.iso.datetime().refine((instant) => !instant.startsWith('0000'));
export const tokenSchema = createTextSchema(200).min(1);
export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).overwrite(canonicaliseEmail).min(1);

export const participantSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  avatarUrl: z.string().nullable(),
  marketingOptIn: z.boolean(),
  locale: z.string().nullable().describe('The locale that the app has sent, or else the imported one'),
  accessStatus: z.enum(['active', 'revoked']),
  updatedAt: instantSchema,
});

export const courseSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string().nullable(),
  category: z.string(),
  bookable: z.boolean(),
  city: z.string(),
  nextStart: instantSchema.nullable(),
  nextStartTimeZone: z.string().nullable(),
});

/** Documents the file of a multipart body. The upload parser checks it and leaves it out of the body. */
export const fileFieldSchema = z.string().meta({ format: 'binary', description: 'Required' }).optional();

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema) });
}
