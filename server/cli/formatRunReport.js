import { joinTerminalLines } from './terminalText.js';

const BAR_LENGTH = 30;

function formatBarChart(counts) {
  const labelWidth = Math.max(...counts.map(({ answer }) => String(answer).length));
  const totalCount = Math.max(
    counts.reduce((sum, { count }) => sum + count, 0),
    1,
  );
  return counts.map(({ answer, count }) => {
    const bar = '█'.repeat(Math.ceil((count / totalCount) * BAR_LENGTH)).padEnd(BAR_LENGTH, '░');
    return `  ${String(answer).padEnd(labelWidth)} ${bar} ${count}`;
  });
}

function formatQuestion({ label, average, counts, answers }) {
  const heading = average === undefined ? label : `${label} (average ${average.toFixed(1)})`;
  return ['', heading, ...(counts ? formatBarChart(counts) : answers.map((answer) => `  - ${answer}`))];
}

function formatEvaluation({ id, responseCount, eligibleCount, responseRate, questions }) {
  const heading = `Evaluation ${id}: ${responseCount} of ${eligibleCount} answered (${Math.round(responseRate * 100)}%)`;
  return ['', heading, ...questions.flatMap(formatQuestion)];
}

export function formatRunReport({ course, runDate, instructor, evaluations, messages }) {
  return joinTerminalLines([
    [course, runDate, instructor].filter(Boolean).join(', '),
    ...(evaluations.length > 0 ? evaluations.flatMap(formatEvaluation) : ['', 'No evaluation']),
    '',
    messages.length > 0 ? 'Messages' : 'No messages',
    ...messages.map(
      ({ title, readCount, recipientCount }) => `  ${title}: read by ${readCount} of ${recipientCount}`,
    ),
  ]);
}
