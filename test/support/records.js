// Builders of API records for the fake server. The contract suite checks them against the real schemas.
import { randomUUID } from 'node:crypto';
import { buildInterval, formatHoursFromNow } from './instants.js';
import { TEST_QUESTIONS } from './testQuestions.js';

export const PARTICIPANT_ID = '11111111-1111-4111-8111-111111111111';

export function buildCourse(fields) {
  const defaults = { title: 'Welding', description: null, category: 'Trades', bookable: true, city: 'York' };
  return { id: randomUUID(), ...defaults, nextStart: null, nextStartTimeZone: null, ...fields };
}

export function buildEnrolment({
  title = 'First Aid',
  status = 'confirmed',
  venue,
  sessions = [],
  ...runFields
} = {}) {
  const [runId, courseId, venueId] = [randomUUID(), randomUUID(), randomUUID()];
  const run = {
    id: runId,
    courseId,
    venueId,
    instructor: null,
    room: null,
    joinUrl: null,
    practicalInfo: null,
    ...buildInterval(72),
    documentsEnabled: true,
    evaluationEnabled: true,
    messagesEnabled: true,
    course: { id: courseId, title, category: 'Safety', city: 'Bristol' },
    venue: {
      id: venueId,
      name: 'Harbour',
      address: '12 Quay Street',
      city: null,
      online: false,
      lat: null,
      lng: null,
      timeZone: 'Europe/London',
      ...venue,
    },
    sessions: sessions.map((fields) => ({
      id: randomUUID(),
      runId,
      title: null,
      room: null,
      joinUrl: null,
      online: Boolean(fields.joinUrl),
      venueId: null,
      venue: null,
      ...fields,
    })),
    ...runFields,
  };
  return {
    id: randomUUID(),
    participantId: PARTICIPANT_ID,
    runId,
    status,
    completedAt: null,
    certificateId: null,
    run,
  };
}

export function buildDocument({ runId }, fields) {
  const file = {
    mimeType: 'application/pdf',
    fileExtension: '.pdf',
    sizeBytes: 2000,
    storageKey: randomUUID(),
  };
  const dates = { publishedAt: formatHoursFromNow(-1), expiresAt: null };
  return {
    id: randomUUID(),
    runId,
    participantId: null,
    kind: 'material',
    name: 'Handbook',
    courseId: null,
    renewal: null,
    nextRuns: null,
    ...file,
    ...dates,
    ...fields,
  };
}

export function buildEvaluation({ runId }, fields) {
  const dates = { opensAt: formatHoursFromNow(-1), closesAt: formatHoursFromNow(48) };
  return {
    id: randomUUID(),
    runId,
    title: null,
    ...dates,
    isSmallGroup: false,
    questions: TEST_QUESTIONS.map((question) => ({ lowLabel: null, highLabel: null, ...question })),
    response: null,
    ...fields,
  };
}

export function buildMessage(fields) {
  const defaults = {
    participantId: null,
    runId: null,
    catalogueCourseId: null,
    title: 'Welcome',
    body: 'Hello',
    sessionIds: [],
    editedAt: null,
    readAt: null,
  };
  return { id: randomUUID(), sentAt: formatHoursFromNow(0), ...defaults, ...fields };
}
