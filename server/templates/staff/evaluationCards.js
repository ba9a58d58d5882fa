import { html } from '../html.js';
import {
  renderBadge,
  renderBarChart,
  renderCard,
  renderCollapsedList,
  renderEmptyState,
  renderFigures,
  renderLinkButton,
} from './components.js';
import { buildQueryString } from './paths.js';
import { formatCount, formatNumber } from './text.js';

const formatPercentage = (fraction) => `${Math.round(fraction * 100)}%`;

function renderAnswerChart({ type, counts, lowLabel, highLabel }) {
  const totalCount = Math.max(
    counts.reduce((sum, { count }) => sum + count, 0),
    1,
  );
  const bars = counts.map(({ answer, count }) => ({
    label: answer,
    fraction: count / totalCount,
    value: formatNumber(count),
    note: formatPercentage(count / totalCount),
  }));
  if (type !== 'rating') return renderBarChart(bars);
  bars[0].label += ` · ${lowLabel ?? 'Lowest'}`;
  bars.at(-1).label += ` · ${highLabel ?? 'Highest'}`;
  return renderBarChart(bars.reverse());
}

function renderQuestion(question) {
  const { label, average, answers, isRemoved } = question;
  const renderAnswer = (answer) => html`<li class="row"><p class="typed">${answer}</p></li>`;
  return html`<div class="question">
    <header>
      <h3>${label}</h3>
      ${isRemoved && renderBadge('No longer asked')}
      ${average && renderBadge(`Average ${average.toFixed(1)}`, 'primary')}
      ${answers && renderBadge(formatCount(answers.length, 'answer'))}
    </header>
    ${answers ? renderCollapsedList(answers.map(renderAnswer)) : renderAnswerChart(question)}
  </div>`;
}

export function renderEvaluationCards(run, evaluations) {
  if (evaluations.length === 0) {
    return renderCard(
      { id: 'results', title: 'Evaluation results' },
      renderEmptyState('This run has no evaluation. Evaluations arrive with an import.'),
    );
  }
  const exportUrl = `/staff/exports/evaluations${buildQueryString({ runId: run.externalId })}`;
  return evaluations.map(({ title, responseCount, eligibleCount, responseRate, questions }, index) =>
    renderCard(
      {
        id: index === 0 && 'results',
        title: title ? `Results: ${title}` : 'Evaluation results',
        action: responseCount > 0 && renderLinkButton('Download CSV', exportUrl),
      },
      responseCount === 0
        ? renderEmptyState('Nobody has answered yet.')
        : [
            renderFigures([
              ['Answered', `${responseCount} of ${eligibleCount}`],
              ['Response rate', formatPercentage(responseRate)],
            ]),
            questions.map(renderQuestion),
          ],
    ),
  );
}
