import { renderCard, renderList, renderPager, renderRow } from './components.js';
import { renderSearchForm, renderSelect } from './forms.js';
import { renderStaffPage } from './layout.js';
import { buildOwnerPath } from './paths.js';
import { renderParticipantRow, renderRunRow } from './rows.js';
import { formatInstant, joinDetails } from './text.js';

const PERIOD_LABELS = { all: 'All, nearest first', upcoming: 'Upcoming', ended: 'Ended' };

function renderListCard(list, renderItem, emptyText, filters) {
  return renderCard({}, renderList(list.rows.map(renderItem), emptyText), renderPager(list, filters));
}

export function renderRunListPage(viewer, list, filters) {
  const isFiltered = filters.query || filters.period !== 'all';
  const emptyText = isFiltered
    ? 'No run matches. Try fewer words or another period.'
    : 'There are no runs yet. They arrive with an import.';
  return renderStaffPage(
    viewer,
    { title: 'Runs' },
    renderSearchForm(
      {
        label: 'Search runs',
        placeholder: 'Course, instructor, venue or id',
        value: filters.query,
        autofocus: !isFiltered,
      },
      renderSelect({
        name: 'period',
        label: 'Period',
        value: filters.period,
        options: Object.entries(PERIOD_LABELS),
      }),
    ),
    renderListCard(list, renderRunRow, emptyText, filters),
  );
}

export function renderParticipantListPage(viewer, list, filters) {
  const emptyText = filters.query
    ? 'Nobody matches. Try a part of the name or address.'
    : 'There are no participants yet. They arrive with an import.';
  return renderStaffPage(
    viewer,
    { title: 'Participants' },
    renderSearchForm({
      label: 'Search participants',
      placeholder: 'Name, e-mail address or id',
      value: filters.query,
      autofocus: !filters.query,
    }),
    renderListCard(list, renderParticipantRow, emptyText, filters),
  );
}

export function renderActivityPage(viewer, list) {
  const renderAction = ({ summary, staffEmail, createdAt, runId, courseTitle, participantId, fullName }) =>
    renderRow({
      title: summary,
      url: buildOwnerPath({ participantId, runId }),
      details: [
        joinDetails(fullName, courseTitle, runId),
        joinDetails(
          staffEmail ?? 'An erased person',
          formatInstant(createdAt, viewer.config.providerTimeZone),
        ),
      ],
    });
  return renderStaffPage(
    viewer,
    { title: 'Activity', subtitle: 'Every change made on these pages, and who made it.' },
    renderListCard(list, renderAction, 'Nothing has been changed here yet.'),
  );
}
