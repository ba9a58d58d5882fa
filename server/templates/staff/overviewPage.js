import {
  renderBadge,
  renderBanner,
  renderCard,
  renderColumns,
  renderLinkButton,
  renderList,
  renderRow,
} from './components.js';
import { renderSearchForm } from './forms.js';
import { renderImportErrorCard } from './importReport.js';
import { renderStaffPage } from './layout.js';
import { buildUploadPath } from './paths.js';
import { renderRunRow } from './rows.js';
import { renderAttentionCard, renderEmailCard, renderImportHistoryCard } from './statusCards.js';
import { formatCount, formatDate, formatInstant, joinDetails } from './text.js';

const PROBLEM_TEXTS = {
  last_import_failed: ['The last import was not applied', 'Participants still see the data from before it.'],
  email_stuck: ['E-mail is not going out', 'It is kept and sent later. Tell whoever runs the server.'],
};

function renderUploadCard({ config }, uploads) {
  const renderUpload = ({ id, kind, state, files, runExternalId, createdAt }) =>
    renderRow({
      title: kind === 'import' ? files.map(({ name }) => name).join(', ') : formatCount(files.length, kind),
      url: buildUploadPath(id),
      details: [joinDetails(runExternalId, formatInstant(createdAt, config.providerTimeZone))],
      trailing: ['checking', 'applying'].includes(state)
        ? renderBadge('Running', 'primary')
        : renderBadge(kind === 'import' ? 'Not applied' : 'Not published', 'warning'),
    });
  return (
    uploads.length > 0 &&
    renderCard({ title: 'Your unfinished uploads' }, renderList(uploads.map(renderUpload)))
  );
}

function renderRunCard(title, period, runs, emptyText) {
  const action = runs.length > 0 && renderLinkButton(`All ${period}`, `/staff/runs?period=${period}`);
  return renderCard({ title, action }, renderList(runs.map(renderRunRow), emptyText));
}

export function renderOverviewPage(viewer, { status, upcomingRuns, endedRuns, uploads }) {
  const { providerTimeZone } = viewer.config;
  const { problems, lastImport, lastSnapshot } = status;
  const latestImports = [lastImport, lastSnapshot?.id !== lastImport?.id && lastSnapshot].filter(Boolean);
  const participantSearch = renderSearchForm({
    action: '/staff/participants',
    label: 'Find a participant',
    placeholder: 'Name or address',
  });
  return renderStaffPage(
    viewer,
    {
      title: 'Overview',
      subtitle: formatDate(Date.now(), providerTimeZone, 'cccc d LLLL yyyy'),
      actions: participantSearch,
    },
    problems.map((code) => renderBanner('error', ...PROBLEM_TEXTS[code])),
    renderColumns(
      'left',
      [
        renderRunCard(
          'Next runs',
          'upcoming',
          upcomingRuns,
          'No run is coming up. Runs arrive with an import.',
        ),
        renderRunCard('Recently ended', 'ended', endedRuns, 'No run has ended yet.'),
      ],
      [
        renderUploadCard(viewer, uploads),
        renderAttentionCard(status),
        renderImportHistoryCard(viewer, 'Latest import', latestImports),
        latestImports.map((attempt) =>
          renderImportErrorCard(
            attempt,
            `Errors of ${formatDate(attempt.startedAt, providerTimeZone, 'd LLL, HH:mm')}`,
          ),
        ),
        renderEmailCard(status.email),
      ],
    ),
  );
}
