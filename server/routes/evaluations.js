import { z } from 'zod';
import { MAX_TEXT_ANSWER_LENGTH, QUESTION_TYPES } from '../../utils/domain/evaluations.js';
import { listEvaluationsAsJson } from '../queries/evaluations.js';
import { submitEvaluationResponse } from '../services/evaluations.js';
import { createTextSchema } from '../textSchema.js';
import { createListSchema, idParamsSchema, idSchema, instantSchema } from './schemas.js';
import { sendJsonList } from './sendJsonList.js';

const answersSchema = z.record(z.string(), z.union([z.number(), createTextSchema(MAX_TEXT_ANSWER_LENGTH)]));

const responseSchema = z.object({
  id: idSchema,
  evaluationId: idSchema,
  participantId: idSchema,
  answers: answersSchema,
  submittedAt: instantSchema,
});

const questionSchema = z.object({
  id: z.string(),
  type: z.enum(QUESTION_TYPES),
  label: z.string(),
  required: z.boolean(),
  options: z.array(z.string()),
  lowLabel: z.string().nullable().describe('The meaning of rating 1; null reads "Lowest"'),
  highLabel: z.string().nullable().describe('The meaning of rating 5; null reads "Highest"'),
});

const evaluationSchema = z.object({
  id: idSchema,
  runId: idSchema,
  title: z.string().nullable(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  isSmallGroup: z
    .boolean()
    .nullable()
    .describe('Whether too few people can answer to hide who did; null once answered or closed'),
  questions: z.array(questionSchema),
  response: responseSchema.nullable(),
});

export function createEvaluationRoutes({ database }) {
  return [
    {
      method: 'get',
      path: '/evaluations',
      summary: "List the evaluations of attended and completed runs, with the participant's own responses",
      access: 'participant',
      responses: { 200: createListSchema(evaluationSchema) },
      async handle({ auth }, response) {
        sendJsonList(response, await listEvaluationsAsJson(database, auth.participantId));
      },
    },
    {
      method: 'post',
      path: '/evaluations/:id/response',
      summary: 'Submit the one response to an open evaluation',
      access: 'participant',
      params: idParamsSchema,
      body: z.object({ answers: answersSchema }),
      responses: { 201: responseSchema },
      async handle({ auth: { participantId }, params, body }, response) {
        const submission = { participantId, evaluationId: params.id, answers: body.answers };
        response.status(201).json(await submitEvaluationResponse(database, submission));
      },
    },
  ];
}
