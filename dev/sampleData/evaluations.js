import { formatRelativeDate } from './relativeDates.js';

const formId = 'standard';

export const SAMPLE_QUESTIONS = [
  { formId, id: 'useful', type: 'rating', label: 'How useful was the course?', required: true },
  {
    formId,
    id: 'pace',
    type: 'choice',
    label: 'How was the pace?',
    required: true,
    options: 'Too slow|About right|Too fast',
  },
  { formId, id: 'change', type: 'text', label: 'What should we change?' },
];

export const SAMPLE_RESPONSE = {
  evaluationId: 'heights',
  answers: { useful: 5, pace: 'About right', change: 'A second rescue drill would help.' },
};

/** Builds an open evaluation, one for SAMPLE_RESPONSE and one that closed unanswered. */
export function buildSampleEvaluations() {
  return Object.entries({ 'fire-safety': -4, heights: -335, 'manual-handling': -800 }).map(
    ([runId, dayOffset]) => ({
      id: runId,
      runId,
      formId,
      opensAt: formatRelativeDate(dayOffset, '15:30'),
      closesAt: formatRelativeDate(dayOffset + 14),
    }),
  );
}
