import { courses } from './courses.js';
import { courseSessions } from './courseSessions.js';
import { documents } from './documents.js';
import { enrolments } from './enrolments.js';
import { evaluations } from './evaluations.js';
import { messages } from './messages.js';
import { participants } from './participants.js';
import { questions } from './questions.js';
import { runs } from './runs.js';
import { venues } from './venues.js';

/** Every record type, each after the types that it references. */
export const RECORD_TYPES = [
  participants,
  venues,
  questions,
  courses,
  runs,
  courseSessions,
  enrolments,
  documents,
  messages,
  evaluations,
];
