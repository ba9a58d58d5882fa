export const TEST_QUESTIONS = [
  { id: 'useful', type: 'rating', label: 'How useful was it?', required: true, options: [] },
  { id: 'pace', type: 'choice', label: 'How was the pace?', required: false, options: ['Slow', 'Fast'] },
  { id: 'comment', type: 'text', label: 'Any comments?', required: false, options: [] },
].map((question) => ({ ...question, lowLabel: null, highLabel: null }));
