import { z } from 'zod';
import { ENROLMENT_STATUSES } from '../../utils/domain/enrolments.js';
import { listEnrolmentsAsJson } from '../queries/enrolments.js';
import { createListSchema, idSchema, instantSchema } from './schemas.js';
import { sendJsonList } from './sendJsonList.js';

const venueSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string().describe('May be empty for an online venue'),
  city: z.string().nullable(),
  online: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string(),
});

const courseSessionSchema = z.object({
  id: idSchema,
  runId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  title: z.string().nullable(),
  room: z.string().nullable(),
  joinUrl: z.string().nullable().describe("Its own link; otherwise the run's applies"),
  online: z
    .boolean()
    .describe('Whether it has a link of its own, also one that a cancelled enrolment is not given'),
  venueId: idSchema.nullable().describe("Its own venue; otherwise the run's applies, unless it is online"),
  venue: venueSchema.nullable().describe("Set when it differs from the run's"),
});

const runSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  venueId: idSchema,
  instructor: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  room: z.string().nullable(),
  joinUrl: z.string().nullable(),
  practicalInfo: z.string().nullable().describe('Sanitised HTML'),
  documentsEnabled: z.boolean(),
  evaluationEnabled: z.boolean(),
  messagesEnabled: z.boolean(),
  course: z.object({ id: idSchema, title: z.string(), category: z.string(), city: z.string() }),
  venue: venueSchema,
  sessions: z.array(courseSessionSchema),
});

const enrolmentSchema = z.object({
  id: idSchema,
  participantId: idSchema,
  runId: idSchema,
  status: z.enum(ENROLMENT_STATUSES),
  completedAt: instantSchema.nullable(),
  certificateId: idSchema.nullable(),
  run: runSchema,
});

export function createEnrolmentRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/me/enrolments',
      summary: "List the participant's enrolments with their runs, venues and sessions",
      access: 'participant',
      responses: { 200: createListSchema(enrolmentSchema) },
      async handle({ auth }, response) {
        sendJsonList(response, await listEnrolmentsAsJson(database, auth.participantId));
      },
    },
  ];
}
