import { renderBadge, renderDateTile, renderRow } from './components.js';
import { buildParticipantPath, buildRunPath } from './paths.js';
import { formatCount, formatDateSpan, joinDetails } from './text.js';

const ENROLMENT_BADGES = {
  confirmed: ['Confirmed', 'neutral'],
  attending: ['Attending', 'neutral'],
  completed: ['Completed', 'primary'],
  cancelled: ['Cancelled', 'neutral'],
  no_show: ['Did not attend', 'warning'],
};

export const renderEnrolmentBadge = (status) => renderBadge(...ENROLMENT_BADGES[status]);

function renderAppBadge({ isRevoked, email, hasDevice, hasPassword, invitedAt }) {
  if (isRevoked) return renderBadge('Access revoked', 'error');
  if (hasDevice) return renderBadge('Has the app', 'success');
  if (!email) return renderBadge('Cannot sign in', 'warning');
  if (hasPassword) return renderBadge('Not signed in');
  return renderBadge(invitedAt ? 'Invited' : 'Not invited');
}

export function renderAccountBadges(participant) {
  return [renderAppBadge(participant), participant.isUndeliverable && renderBadge('Address fails', 'error')];
}

export function describeAddress({ email, sharedEmail }) {
  return email ?? (sharedEmail ? `Shares ${sharedEmail} with others` : 'No e-mail address');
}

/** In a run, `participant` has the `status` of their enrolment. */
export function renderParticipantRow(participant) {
  const { externalId, fullName, status } = participant;
  return renderRow({
    title: fullName,
    url: buildParticipantPath(externalId),
    details: [joinDetails(describeAddress(participant), !status && externalId)],
    trailing: [
      status && status !== 'confirmed' && renderEnrolmentBadge(status),
      status !== 'cancelled' && renderAccountBadges(participant),
    ],
  });
}

export function renderRunRow(run) {
  const {
    externalId,
    title,
    venueName,
    instructor,
    startsAt,
    nextStartsAt,
    timeZone,
    participantCount,
    isCancelled,
  } = run;
  return renderRow({
    title,
    url: buildRunPath(externalId),
    leading: renderDateTile(nextStartsAt ?? startsAt, timeZone),
    details: [joinDetails(formatDateSpan(run), venueName), joinDetails(instructor, externalId)],
    trailing: renderBadge(
      isCancelled ? 'Cancelled' : formatCount(participantCount, 'participant'),
      isCancelled ? 'warning' : 'neutral',
    ),
  });
}
