import { z } from 'zod';
import { MAX_NAMED_RECORD_COUNT, SUMMARY_LABELS } from '../../import/createSummary.js';
import { RECORD_TYPES } from '../../import/recordTypes/recordTypes.js';

const createPerTypeShape = (createSchema) =>
  Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType.name, createSchema(recordType).optional()]),
  );

export function createRowSchema({ columns }) {
  const entries = columns.map(({ name, type: { schema }, isOptional, allowsEmpty }) => [
    name,
    isOptional ? schema.nullish() : allowsEmpty ? schema.nullable() : schema,
  ]);
  return z.object(Object.fromEntries(entries));
}

export const rowsByTypeSchema = z.object(
  createPerTypeShape((recordType) =>
    z
      .array(createRowSchema(recordType))
      .describe('A stored record needs only its key and the columns that change'),
  ),
);

// "?dryRun" without a value means true.
const queryFlagSchema = z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] });

// Strict, because a misspelt dryRun must not import for real.
export const optionsSchema = z
  .strictObject({
    dryRun: queryFlagSchema,
    notify: queryFlagSchema,
    snapshot: queryFlagSchema,
    force: queryFlagSchema,
    forceAddresses: queryFlagSchema,
    forceLabels: queryFlagSchema,
    skipInvalid: queryFlagSchema,
    dateOrder: z.enum(['dmy', 'mdy']),
  })
  .partial();

const countsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  deletedCount: z.int().optional(),
});

const summarySubjects = Object.entries(SUMMARY_LABELS);
const recordNamesSchema = z.array(z.string());

export const reportSchema = z.object({
  ...createPerTypeShape(() => countsSchema),
  ...Object.fromEntries(
    summarySubjects.map(([subject, label]) => [`${subject}Count`, z.int().describe(label)]),
  ),
  records: z
    .object({
      ...createPerTypeShape(() =>
        z.object({ created: recordNamesSchema, updated: recordNamesSchema, deleted: recordNamesSchema }),
      ),
      ...Object.fromEntries(summarySubjects.map(([subject]) => [subject, recordNamesSchema.optional()])),
    })
    .describe(`The first ${MAX_NAMED_RECORD_COUNT} records behind each count`),
  addressChanges: z.array(
    z.object({
      id: z.string(),
      fullName: z.string(),
      previousEmail: z.string().nullable(),
      email: z.string().nullable(),
    }),
  ),
  errorCount: z.int(),
  skippedRowCount: z.int(),
  errors: z.array(z.looseObject({ file: z.string(), row: z.int(), message: z.string() })),
  ignoredColumns: z.array(z.object({ file: z.string(), columns: z.array(z.string()) })),
  outgoing: z.array(z.object({ email: z.string(), title: z.string() })).optional(),
});
