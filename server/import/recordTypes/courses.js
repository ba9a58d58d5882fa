import { foldText } from '../../foldText.js';
import { FLAG, IDENTIFIER, LONG_TEXT, SHORT_TEXT, START_INSTANT } from '../cells/columnTypes.js';
import { defineRecordType } from './defineRecordType.js';

export const courses = defineRecordType({
  name: 'courses',
  table: 'course',
  columns: {
    id: { type: IDENTIFIER },
    title: { type: SHORT_TEXT },
    description: { type: LONG_TEXT, isOptional: true },
    category: { type: SHORT_TEXT },
    city: { type: SHORT_TEXT },
    bookable: { type: FLAG, isOptional: true, defaultValue: true },
    nextStart: { type: START_INSTANT, isOptional: true, field: 'announcedStart' },
  },
  derivedFields: ['searchText'],
  completeRecord({ record }) {
    record.searchText = foldText(`${record.title}\n${record.description ?? ''}`);
  },
});
