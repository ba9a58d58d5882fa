import { z } from 'zod';
import { MAX_EMAIL_LENGTH, normaliseEmail } from '../../utils/domain/credentials.js';
import { createTextSchema } from '../textSchema.js';

export const idSchema = z.guid();
export const idParamsSchema = z.object({ id: idSchema });
export const runFilterSchema = idSchema.optional();
export const instantSchema = z.iso.datetime();
export const tokenSchema = createTextSchema(200).min(1);
export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH).overwrite(normaliseEmail).min(1);

export const participantSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  avatarUrl: z.string().nullable(),
  marketingOptIn: z.boolean(),
  accessStatus: z.enum(['active', 'revoked']),
  updatedAt: instantSchema,
});

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema) });
}
