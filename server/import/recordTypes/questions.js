import { z } from 'zod';
import { QUESTION_TYPES } from '../../../utils/domain/evaluations.js';
import { insertForms } from '../../queries/questions.js';
import {
  createEnumerationType,
  FLAG,
  IDENTIFIER,
  MEDIUM_TEXT,
  NAME,
  SHORT_TEXT,
} from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';
import { reviewForms, UNASSIGNED_SORT_ORDER } from './questionForms.js';

function splitOptions(cell) {
  return (Array.isArray(cell) ? cell : String(cell).split('|'))
    .map((option) => option.trim())
    .filter(Boolean);
}

const OPTION_LIST = {
  schema: z.preprocess(
    splitOptions,
    z
      .array(SHORT_TEXT.schema)
      .max(100, 'must have at most 100 options')
      .refine((options) => new Set(options).size === options.length, 'must not repeat an option'),
  ),
};

export const questions = defineRecordType({
  name: 'questions',
  table: 'question',
  keyColumns: ['formId', 'id'],
  formatKey: ({ formId, id }) => `${id} of ${formId}`,
  columns: {
    formId: { type: IDENTIFIER },
    // Drafts on phones are keyed by this id, so it keeps a leading apostrophe, as it did in version 1.0.0.
    id: { type: { schema: IDENTIFIER.schema } },
    type: { type: createEnumerationType(QUESTION_TYPES, { singlechoice: 'choice', freetext: 'text' }) },
    label: { type: MEDIUM_TEXT },
    required: { type: FLAG, isOptional: true, defaultValue: false },
    options: { type: OPTION_LIST, isOptional: true },
    lowLabel: { type: NAME, isOptional: true },
    highLabel: { type: NAME, isOptional: true },
  },
  derivedFields: ['sortOrder'],
  requiresEveryRow: true,

  completeRecord({ record, rows }) {
    record.sortOrder = UNASSIGNED_SORT_ORDER;
    record.isPartial = !rows.some(({ cells }) => cells.type && cells.label);
    record.options = (record.type === 'choice' && record.options) || [];
  },

  validateRecord({ record }) {
    const lacksOptions = record.type === 'choice' && record.options.length < 2;
    return lacksOptions && { column: 'options', message: 'must list at least two choices, separated by |' };
  },

  defersChange: () => true,
  reviewChanges: reviewForms,
  beforeWrite: (changes, { transaction }) =>
    insertForms(
      transaction,
      changes.map(({ record }) => record.formId),
    ),
});
