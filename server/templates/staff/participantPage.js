import {
  renderActions,
  renderBadge,
  renderCard,
  renderCollapsedList,
  renderColumns,
  renderDateTile,
  renderLines,
  renderList,
  renderRow,
} from './components.js';
import { renderDocumentWithdrawButton } from './documentCards.js';
import { renderButton, renderForm, renderWithdrawalForm } from './forms.js';
import { renderStaffPage } from './layout.js';
import { renderMessageFormCard, renderSentMessageCard } from './messageCards.js';
import { buildDocumentPath, buildParticipantPath, buildRunPath } from './paths.js';
import { describeAddress, renderAccountBadges, renderEnrolmentBadge } from './rows.js';
import { capitaliseText, formatDate, formatInstant, joinDetails } from './text.js';

// The other results of inspectParticipant need no rewording.
const VISIBILITY_TEXTS = {
  'hidden: publishedAt is in the future': 'Hidden: its publication date is in the future',
  'hidden: documentsEnabled is false for this run': 'Hidden: materials are switched off for this run',
  'hidden: the enrolment is no_show, not completed': 'Hidden: the participant did not attend',
};

function renderAccessCard(viewer, pagePath, participant) {
  const { fullName, email, isRevoked, isUndeliverable, invitedAt, lastSignInAt, undeliverableAddresses } =
    participant;
  const formatEvent = (instant) =>
    instant ? formatInstant(instant, viewer.config.providerTimeZone) : 'never';
  const renderAction = (name, label, options) =>
    renderForm(viewer, { action: `${pagePath}/${name}` }, renderButton(label, options));
  const lines = [
    `Invited: ${formatEvent(invitedAt)}`,
    `Last sign-in: ${formatEvent(lastSignInAt)}`,
    !email && 'Signing in needs an address of their own. Add one in your booking system and import it.',
    isUndeliverable &&
      `The mail server refused this address: ${undeliverableAddresses.find(({ address }) => address === email)?.reason}`,
  ];
  return renderCard(
    { title: 'Access', action: renderActions(renderAccountBadges(participant)) },
    renderLines(lines.filter(Boolean)),
    isRevoked
      ? renderActions(renderAction('reinstate', 'Reinstate access'))
      : renderActions(
          email && renderAction('invite', 'Invite', { variant: 'secondary' }),
          renderAction('revoke', 'Revoke access', {
            variant: 'text destructive',
            confirmation: `Revoke the access of ${fullName}? They are signed out on every phone until you reinstate it.`,
          }),
        ),
  );
}

function renderBookingCard(enrolments) {
  const renderBooking = ({ runId, course, startsAt, timeZone, status }) =>
    renderRow({
      title: course,
      url: buildRunPath(runId),
      leading: renderDateTile(startsAt, timeZone),
      details: [joinDetails(formatDate(startsAt, timeZone), runId)],
      trailing: renderEnrolmentBadge(status),
    });
  return renderCard(
    { title: 'Bookings', count: enrolments.length },
    renderCollapsedList(enrolments.toReversed().map(renderBooking), 'No booking has been imported.'),
  );
}

function renderParticipantDocumentCard(viewer, pagePath, { documents, enrolments }) {
  const courseTitlesByRunId = new Map(enrolments.map(({ runId, course }) => [runId, course]));
  function renderDocument({ id, runId, kind, name, visibility }) {
    const isVisible = visibility === 'visible';
    return renderRow({
      title: name,
      url: buildDocumentPath(id),
      details: [
        joinDetails(capitaliseText(kind), courseTitlesByRunId.get(runId), runId),
        !isVisible && (VISIBILITY_TEXTS[visibility] ?? capitaliseText(visibility)),
      ],
      trailing: [
        !isVisible && renderBadge('Hidden', 'warning'),
        kind === 'certificate' && renderDocumentWithdrawButton(id, `“${name}”`),
      ],
    });
  }
  return renderCard(
    { title: 'Documents', count: documents.length },
    renderWithdrawalForm(
      viewer,
      { action: '/staff/documents/withdraw', returnPath: pagePath },
      renderList(
        documents.toReversed().map(renderDocument),
        "No documents yet. Upload them on a run's page.",
      ),
    ),
  );
}

export function renderParticipantPage(viewer, { participant, recipients, messages, messageDraft }) {
  const { externalId, fullName, otherIds, enrolments } = participant;
  const pagePath = buildParticipantPath(externalId);
  return renderStaffPage(
    viewer,
    {
      title: fullName,
      section: 'Participants',
      subtitle: joinDetails(describeAddress(participant), externalId, ...otherIds),
    },
    renderColumns(
      'neither',
      [
        renderAccessCard(viewer, pagePath, participant),
        renderBookingCard(enrolments),
        renderParticipantDocumentCard(viewer, pagePath, participant),
      ],
      [
        renderMessageFormCard(viewer, { pagePath, recipients, draft: messageDraft }),
        renderSentMessageCard(viewer, { pagePath, messages }),
      ],
    ),
  );
}
