import { DESCRIPTION, FLAG, IDENTIFIER, NAME, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';
import { questions } from './questions.js';

export const courses = defineRecordType({
  name: 'courses',
  table: 'course',
  columns: {
    id: { type: IDENTIFIER },
    title: { type: NAME },
    description: { type: DESCRIPTION, isOptional: true },
    category: { type: NAME },
    city: { type: NAME },
    bookable: { type: FLAG, isOptional: true, defaultValue: true },
    nextStart: { type: START_INSTANT, isOptional: true, field: 'announcedStart' },
    evaluationFormId: { type: IDENTIFIER, references: questions, isOptional: true },
  },
  derivedFields: ['descriptionHtml'],
  completeRecord({ record }) {
    // A parsed description is `{ text, html }`; a string is the stored one.
    if (typeof record.description !== 'string') {
      record.descriptionHtml = record.description?.html ?? null;
      record.description = record.description?.text ?? null;
    }
  },
});
