import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../../utils/domain/limits.js';
import { IDENTIFIER } from '../../import/cells/columnTypes.js';
import { createTextSchema } from '../../textSchema.js';

const PAGE_SIZE = 50;

export const externalIdParamsSchema = z.object({ id: IDENTIFIER.schema });

export const listQuerySchema = z.object({
  query: createTextSchema(MAX_SEARCH_LENGTH).default(''),
  page: z.coerce.number().int().min(1).max(100_000).catch(1),
});

/** Returns `{ rows, pageNumber, hasNextPage }` from `listRows({ limit, offset })`. */
export async function loadListPage(pageNumber, listRows) {
  const rows = await listRows({ limit: PAGE_SIZE + 1, offset: (pageNumber - 1) * PAGE_SIZE });
  return { rows: rows.slice(0, PAGE_SIZE), pageNumber, hasNextPage: rows.length > PAGE_SIZE };
}
