import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../errors.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';

function createTypeMappingSchema({ columns }) {
  const columnNameSchema = z.enum(columns.map((column) => column.name));
  const headerSchema = z.string().min(1);
  return z
    .strictObject({
      file: z.string(),
      encoding: z.string().transform((label) => new TextDecoder(label).encoding),
      columns: z.partialRecord(columnNameSchema, z.union([headerSchema, z.array(headerSchema).min(1)])),
      values: z.partialRecord(
        columnNameSchema,
        z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
      ),
    })
    .partial();
}

const mappingSchema = z
  .strictObject(
    Object.fromEntries(
      RECORD_TYPES.map((recordType) => [recordType.name, createTypeMappingSchema(recordType)]),
    ),
  )
  .partial();

export async function readMapping(mappingPath) {
  try {
    return mappingSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(mappingPath))));
  } catch (error) {
    throw new OperatorError(
      `${mappingPath} is not a valid mapping, such as { "participants": { "columns": { "id": "Customer no" } } }:\n` +
        (error instanceof z.ZodError ? z.prettifyError(error) : error.message),
    );
  }
}
