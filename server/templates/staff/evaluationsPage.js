import { RATING_VALUES } from '../../../utils/domain/evaluations.js';
import { MAX_SEARCH_LENGTH } from '../../../utils/domain/limits.js';
import { EXPORT_NAMES } from '../../queries/exports.js';
import {
  renderActions,
  renderBarChart,
  renderCard,
  renderColumns,
  renderEmptyState,
  renderFigures,
  renderLinkButton,
  renderNote,
} from './components.js';
import { renderSearchForm, renderSelect } from './forms.js';
import { renderStaffPage } from './layout.js';
import { buildQueryString, buildRunPath } from './paths.js';
import { capitaliseText, formatCount, formatDate, formatNumber } from './text.js';

const MAX_RATING = RATING_VALUES.at(-1);
const PERIOD_OPTIONS = [
  ['', 'All time'],
  ...[3, 12, 24].map((monthCount) => [monthCount, `Last ${monthCount} months`]),
];

const compareAverages = (left, right) => right.average - left.average;

const CHARTS = {
  month: {
    direction: 'columns',
    selection: 'latest',
    compareGroups: (left, right) => left.month.localeCompare(right.month),
    describeGroup: ({ month }) => ({ label: formatDate(month, 'UTC', 'LLL yyyy') }),
  },
  course: {
    selection: 'most rated',
    compareGroups: compareAverages,
    describeGroup: ({ courseTitle }, filters) => ({
      label: courseTitle,
      url: buildFilterUrl(filters, courseTitle),
    }),
  },
  instructor: {
    selection: 'most rated',
    compareGroups: compareAverages,
    describeGroup: ({ instructor }, filters) => ({
      label: instructor ?? 'No instructor',
      url: instructor && buildFilterUrl(filters, instructor),
    }),
  },
  run: {
    selection: 'latest',
    compareGroups: (left, right) => right.runDate.localeCompare(left.runDate),
    describeGroup: ({ runId, courseTitle, runDate }) => ({
      label: `${courseTitle}, ${formatDate(runDate, 'UTC', 'd LLL yyyy')}`,
      url: `${buildRunPath(runId)}#results`,
    }),
  },
};

function buildFilterUrl(filters, searchText) {
  return buildQueryString({ ...filters, query: searchText.slice(0, MAX_SEARCH_LENGTH) });
}

function renderChartCard(dimension, allGroups, filters) {
  const { direction, selection, compareGroups, describeGroup } = CHARTS[dimension];
  const groups = allGroups.filter((group) => group.dimension === dimension).sort(compareGroups);
  const bars = groups.map((group) => ({
    ...describeGroup(group, filters),
    fraction: group.average / MAX_RATING,
    value: group.average.toFixed(1),
    note: formatCount(group.responseCount, 'response'),
  }));
  const [{ groupCount }] = groups;
  return renderCard(
    { title: `By ${dimension}` },
    renderBarChart(bars, direction),
    groupCount > groups.length &&
      renderNote(
        `The ${groups.length} ${selection} of ${formatCount(groupCount, dimension)}. The search and the CSV export reach the others.`,
      ),
  );
}

function renderCharts(groups, filters) {
  const findGroup = (dimension) => groups.find((group) => group.dimension === dimension);
  const { average, responseCount } = findGroup('total');
  const renderChart = (dimension) => renderChartCard(dimension, groups, filters);
  return [
    renderFigures([
      ['Average rating', `${average.toFixed(1)} of ${MAX_RATING}`],
      ['Responses', formatNumber(responseCount)],
      ['Runs', formatNumber(findGroup('run').groupCount)],
    ]),
    renderChart('month'),
    renderColumns('neither', renderChart('course'), renderChart('instructor')),
    renderChart('run'),
  ];
}

export function renderEvaluationsPage(viewer, { groups, filters, questionLabels }) {
  const questionOptions = [['', 'All ratings'], ...questionLabels.map((label) => [label, label])];
  const emptyText = Object.values(filters).some(Boolean)
    ? 'No ratings match. Try fewer words, another question or a longer period.'
    : 'No ratings yet. They appear here as soon as a participant answers an evaluation.';
  return renderStaffPage(
    viewer,
    {
      title: 'Evaluations',
      subtitle: `Average ratings from 1 to ${MAX_RATING}. A run counts in the month in which it started.`,
    },
    renderSearchForm(
      { label: 'Course or instructor', value: filters.query, buttonLabel: 'Show' },
      renderSelect({
        name: 'question',
        label: 'Question',
        value: filters.question,
        options: questionOptions,
      }),
      renderSelect({ name: 'months', label: 'Period', value: filters.months, options: PERIOD_OPTIONS }),
    ),
    groups.length > 0 ? renderCharts(groups, filters) : renderCard({}, renderEmptyState(emptyText)),
    renderCard(
      { title: 'CSV exports' },
      renderNote('Each file has all records, whatever the filters above. Evaluation answers carry no names.'),
      renderActions(
        EXPORT_NAMES.map((name) => renderLinkButton(`${capitaliseText(name)} CSV`, `/staff/exports/${name}`)),
      ),
    ),
  );
}
