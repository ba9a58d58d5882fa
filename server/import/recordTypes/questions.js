import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { QUESTION_TYPES } from '../../../utils/domain/evaluations.js';
import { insertForms, listAnsweredQuestionIds, listFormQuestions } from '../../queries/questions.js';
import { suspendSubmissions } from '../../services/evaluations.js';
import { createEnumerationType, FLAG, IDENTIFIER, MEDIUM_TEXT, SHORT_TEXT } from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';

const MAX_QUESTION_COUNT = 100;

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

/** A form's rows replace it whole. An absent question is deleted, or only hidden when it has answers. */
async function replaceForms(changes, { transaction, questionCountsByForm = new Map() }, plan) {
  const absentQuestions = (await listFormQuestions(transaction, [...questionCountsByForm.keys()])).filter(
    ({ formId, externalId }) =>
      ![plan.hasRow, plan.matchesRejectedRow].some((matchesKey) => matchesKey({ formId, id: externalId })),
  );
  const updates = changes.filter((change) => change.stored);
  const affectedIds = [...absentQuestions, ...updates.map((change) => change.stored)].map(({ id }) => id);
  if (affectedIds.length > 0) await suspendSubmissions(transaction);
  const answeredIds = await listAnsweredQuestionIds(transaction, affectedIds);

  for (const change of updates.filter(({ stored }) => answeredIds.includes(stored.id))) {
    const column = ['type', 'options'].find(
      (name) => !isDeepStrictEqual(change.record[name], change.stored[name]),
    );
    const message =
      'cannot replace the stored value, because the question has been answered. Give it a new id';
    if (column) plan.rejectChange(change, { column, message });
  }
  for (const change of changes.filter(
    ({ action, record }) => action !== 'reject' && plan.rejectedIds.has(record.formId),
  )) {
    plan.rejectChange(change, {
      column: 'formId',
      message: 'has another row that was skipped',
      isDependant: true,
    });
  }
  for (const stored of absentQuestions.filter(({ formId }) => !plan.rejectedIds.has(formId))) {
    changes.push({
      action: answeredIds.includes(stored.id) ? 'update' : 'delete',
      stored,
      record: { ...stored, sortOrder: null },
    });
  }
}

export const questions = defineRecordType({
  name: 'questions',
  table: 'question',
  keyColumns: ['formId', 'id'],
  columns: {
    formId: { type: IDENTIFIER },
    id: { type: IDENTIFIER },
    type: { type: createEnumerationType(QUESTION_TYPES, { singlechoice: 'choice', freetext: 'text' }) },
    label: { type: MEDIUM_TEXT },
    required: { type: FLAG, isOptional: true, defaultValue: false },
    options: { type: OPTION_LIST, isOptional: true },
  },
  derivedFields: ['sortOrder'],

  completeRecord({ record }, context) {
    context.questionCountsByForm ??= new Map();
    record.sortOrder = (context.questionCountsByForm.get(record.formId) ?? 0) + 1;
    context.questionCountsByForm.set(record.formId, record.sortOrder);
    record.options = (record.type === 'choice' && record.options) || [];
  },

  validateRecord({ record }) {
    if (record.sortOrder > MAX_QUESTION_COUNT) {
      return { column: 'formId', message: `has more than ${MAX_QUESTION_COUNT} questions` };
    }
    const lacksOptions = record.type === 'choice' && record.options.length < 2;
    return lacksOptions && { column: 'options', message: 'must list at least two choices, separated by |' };
  },

  reviewChanges: replaceForms,
  beforeWrite: (changes, { transaction }) =>
    insertForms(
      transaction,
      changes.map(({ record }) => record.formId),
    ),
});
