import { html } from '../html.js';
import {
  renderActions,
  renderBanner,
  renderCard,
  renderCollapsedList,
  renderColumns,
  renderDateTile,
  renderLinkButton,
  renderList,
  renderRow,
} from './components.js';
import { renderDocumentCard } from './documentCards.js';
import { renderEvaluationCards } from './evaluationCards.js';
import { renderButton, renderForm } from './forms.js';
import { renderStaffPage } from './layout.js';
import { renderMessageFormCard, renderSentMessageCard } from './messageCards.js';
import { buildQueryString, buildRunPath } from './paths.js';
import { renderParticipantRow } from './rows.js';
import { capitaliseText, formatCount, formatDateSpan, formatTimeSpan, joinDetails } from './text.js';

const CARD_IDS = ['participants', 'messages', 'certificates', 'materials', 'results'];

function renderScheduleCard({ config }, schedule) {
  function renderCourseSession(courseSession) {
    const { title, startsAt, timeZone, venue, room, joinUrl, isOnline, hasDirections } = courseSession;
    return renderRow({
      title: formatTimeSpan(courseSession),
      leading: renderDateTile(startsAt, timeZone),
      details: [
        joinDetails(
          title,
          hasDirections && venue.name,
          room,
          timeZone !== config.providerTimeZone && `${timeZone} time`,
        ),
        isOnline && `Online: ${joinUrl ?? 'link follows'}`,
      ],
    });
  }
  return renderCard({ title: 'Schedule' }, renderCollapsedList(schedule.map(renderCourseSession)));
}

function renderParticipantCard(viewer, run, participants) {
  const inviteeCount = participants.filter(
    ({ status, hasPassword, email, isRevoked }) =>
      status !== 'cancelled' && email && !hasPassword && !isRevoked,
  ).length;
  const inviteButton = renderButton(`Invite ${inviteeCount} to the app`, {
    variant: 'secondary',
    confirmation: `E-mail an invitation to the ${formatCount(inviteeCount, 'participant')} without a password?`,
  });
  return renderCard(
    { id: 'participants', title: 'Participants', count: run.participantCount },
    renderList(
      participants.map(renderParticipantRow),
      'Nobody is booked yet. Bookings arrive with an import.',
    ),
    participants.length > 0 &&
      renderActions(
        inviteeCount > 0 &&
          renderForm(viewer, { action: `${buildRunPath(run.externalId)}/invitations` }, inviteButton),
        renderLinkButton(
          'Download list',
          `/staff/exports/participants${buildQueryString({ runId: run.externalId })}`,
        ),
      ),
  );
}

export function renderRunPage(
  viewer,
  { run, schedule, participants, recipients, messages, documents, evaluations, messageDraft },
) {
  const pagePath = buildRunPath(run.externalId);
  const cardLinks = CARD_IDS.map(
    (id) => html`<a class="button text" href="#${id}">${capitaliseText(id)}</a>`,
  );
  const resultCards = renderEvaluationCards(run, evaluations);
  const hasResponses = evaluations.some(({ responseCount }) => responseCount > 0);
  return renderStaffPage(
    viewer,
    {
      title: run.title,
      section: 'Runs',
      subtitle: joinDetails(formatDateSpan(run), run.venueName, run.instructor, run.externalId),
      actions: html`<nav aria-label="On this page">${cardLinks}</nav>`,
    },
    run.isCancelled && renderBanner('warning', 'This run is cancelled'),
    renderColumns(
      'right',
      [
        renderScheduleCard(viewer, schedule),
        hasResponses && resultCards,
        renderParticipantCard(viewer, run, participants),
        !hasResponses && resultCards,
      ],
      [
        renderMessageFormCard(viewer, { pagePath, recipients, draft: messageDraft }),
        renderSentMessageCard(viewer, { pagePath, messages: messages.toReversed() }),
        ['certificate', 'material'].map((kind) => renderDocumentCard(viewer, { run, kind, documents })),
      ],
    ),
  );
}
