import { z } from 'zod';

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** Encodes the sort key of a page's last item; null stays null. */
export function encodeCursor(sortKey) {
  return sortKey && Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Creates the query schema of a paged list whose sort key has the elements `sortKeySchemas`. */
export function createPageQuerySchema(sortKeySchemas) {
  const sortKeySchema = z.tuple(sortKeySchemas, 'must be the nextCursor of a previous page');
  return z.object({
    cursor: z.string().transform(decodeCursor).pipe(sortKeySchema).optional(),
    limit: z.coerce.number().int().min(1).max(200).default(50),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
