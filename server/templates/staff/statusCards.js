import { html } from '../html.js';
import { formatChangeCounts, formatEmailStatus } from '../statusText.js';
import {
  renderBadge,
  renderCard,
  renderDisclosure,
  renderLines,
  renderList,
  renderNote,
  renderRow,
} from './components.js';
import { buildOwnerPath, buildParticipantPath } from './paths.js';
import { describeAddress } from './rows.js';
import { capitaliseText, formatInstant, formatNumber, joinDetails } from './text.js';

const ORIGIN_LABELS = { command: 'Command line', http: 'Booking system', staff: 'Staff pages' };
const OUTCOME_BADGES = {
  running: ['Running', 'primary'],
  applied: ['Applied', 'success'],
  skipped_rows: ['Rows skipped', 'warning'],
  rejected: ['Rejected', 'error'],
  failed: ['Failed', 'error'],
  interrupted: ['Interrupted', 'error'],
};

export function renderImportHistoryCard({ config }, title, attempts) {
  const renderAttempt = (attempt) =>
    renderRow({
      title: formatInstant(attempt.startedAt, config.providerTimeZone),
      details: [
        joinDetails(ORIGIN_LABELS[attempt.origin], attempt.isSnapshot && 'complete export'),
        formatChangeCounts(attempt).join(', '),
      ],
      trailing: attempt.isDryRun ? renderBadge('Dry run') : renderBadge(...OUTCOME_BADGES[attempt.outcome]),
    });
  return renderCard({ title }, renderList(attempts.map(renderAttempt), 'No import has been recorded.'));
}

export function renderEmailCard(emailStatus) {
  const action =
    emailStatus.stuckCount > 0 ? renderBadge('Stuck', 'error') : renderBadge('Working', 'success');
  return renderCard({ title: 'E-mail', action }, renderLines(formatEmailStatus(emailStatus)));
}

const renderLinkedRow = (title, participantId, detail) =>
  renderRow({ title, url: participantId && buildParticipantPath(participantId), details: [detail] });

/** Only an evaluation that follows from its course has no `description`. */
function renderUnreachedRow({ id, reason }, description = { title: `Evaluation ${id}` }) {
  const { title, fullName, courseTitle } = description;
  return renderRow({
    title,
    url: buildOwnerPath(description),
    details: [joinDetails(fullName, courseTitle), capitaliseText(reason)],
  });
}

function listAttentionGroups({
  undeliverableAddresses,
  participantsWithoutAddress,
  duplicateParticipants,
  unreachedRecords,
  recordDescriptions,
}) {
  return [
    {
      label: 'Addresses that fail',
      rows: undeliverableAddresses.map(({ email, participantId, reason }) =>
        renderLinkedRow(email, participantId, reason),
      ),
    },
    {
      label: 'People who cannot sign in',
      count: participantsWithoutAddress.count,
      rows: participantsWithoutAddress.records.map((record) =>
        renderLinkedRow(record.fullName, record.id, describeAddress(record)),
      ),
    },
    {
      label: 'One name under two ids',
      rows: duplicateParticipants.map(({ id, otherId, fullName, runIds }) =>
        renderLinkedRow(
          fullName,
          otherId,
          `${id} and ${otherId} in ${runIds.join(', ')}. If this is one person, ask whoever runs the server to merge them.`,
        ),
      ),
    },
    ...unreachedRecords.map(({ type, count, records }) => ({
      label: `${capitaliseText(type)} that reach nobody`,
      count,
      rows: records.map((record) =>
        renderUnreachedRow(
          record,
          recordDescriptions.find((other) => other.type === type && other.id === record.id),
        ),
      ),
    })),
  ].filter(({ rows }) => rows.length > 0);
}

export function renderAttentionCard(status) {
  const disclosures = listAttentionGroups(status).map(({ label, rows, count = rows.length }) =>
    renderDisclosure(
      { label, count, tone: 'warning', isOpen: count <= 3 },
      renderList(rows),
      count > rows.length && renderNote(`and ${formatNumber(count - rows.length)} more`),
    ),
  );
  return renderCard(
    { title: 'Needs attention' },
    disclosures.length > 0
      ? html`<div>${disclosures}</div>`
      : renderNote('Nothing. No address fails, and everything published reaches someone.'),
  );
}
