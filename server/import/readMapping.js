import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../errors.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { buildConstantCells } from './sources/cellReaders.js';

const headerSchema = z.string().min(1);
const valueSchema = z.union([z.string(), z.number(), z.boolean()]);

function listConstantErrors(recordType, typeMapping) {
  return Object.entries(buildConstantCells(recordType, typeMapping)).flatMap(([columnName, cell]) => {
    const { type } = recordType.columns.find(({ name }) => name === columnName);
    const message = typeMapping.columns?.[columnName]
      ? 'must not also be in "columns"'
      : cell && type.schema.safeParse(cell).error?.issues[0].message;
    return message ? { code: 'custom', path: ['constants', columnName], message } : [];
  });
}

function createTypeMappingSchema(recordType) {
  const columnNameSchema = z.enum(recordType.columns.map((column) => column.name));
  return z
    .strictObject({
      file: z.string(),
      encoding: z.string().transform((label) => new TextDecoder(label).encoding),
      columns: z.partialRecord(columnNameSchema, z.union([headerSchema, z.array(headerSchema).min(1)])),
      values: z.partialRecord(columnNameSchema, z.record(z.string(), valueSchema)),
      constants: z.partialRecord(columnNameSchema, valueSchema),
      skipRows: z.record(headerSchema, z.array(valueSchema)),
    })
    .partial()
    .superRefine((typeMapping, context) =>
      listConstantErrors(recordType, typeMapping).forEach((issue) => context.addIssue(issue)),
    );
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
