import { EXCLUSION_DESCRIPTIONS } from '../../outbox/recipients.js';
import { formatChannelCounts } from '../../services/providerMessages.js';
import {
  renderActions,
  renderBadge,
  renderCard,
  renderCollapsedList,
  renderDisclosure,
  renderLines,
  renderList,
  renderNote,
  renderRow,
} from './components.js';
import {
  renderButton,
  renderForm,
  renderInput,
  renderTextArea,
  renderWithdrawalForm,
  renderWithdrawButton,
} from './forms.js';
import { formatInstant } from './text.js';

const CHANNEL_TEXTS = { none: 'not reached', email: 'by e-mail', app: 'in the app' };

function renderReach(recipients) {
  if (recipients.length === 0) {
    return renderNote(
      'Reaches nobody now, only anyone who books later. To write to someone whose booking is cancelled, open their page.',
    );
  }
  const lines = Object.entries(CHANNEL_TEXTS).flatMap(([channel, text]) =>
    recipients
      .filter((recipient) => recipient.channel === channel)
      .map(
        ({ fullName, reason }) =>
          `${fullName}: ${text}${reason ? ` (${EXCLUSION_DESCRIPTIONS[reason]})` : ''}`,
      ),
  );
  return renderDisclosure(
    { label: `Reaches ${formatChannelCounts(recipients)}` },
    renderLines(lines),
    renderNote(
      'A message that is unread in the app after 15 minutes also goes by e-mail, unless that person has switched this off.',
    ),
  );
}

/** `pagePath` is that of the run or participant. `draft` has the entries and `errors` of a refused message. */
export function renderMessageFormCard(viewer, { pagePath, recipients, draft = { errors: [] } }) {
  const describeField = (name, label) => {
    const error = draft.errors.find(({ field }) => field === name);
    return { name, label, value: draft[name], required: true, error: error && `${label} ${error.message}.` };
  };
  return renderCard(
    { id: 'messages', title: 'Send a message' },
    renderForm(
      viewer,
      { action: `${pagePath}/messages` },
      renderInput({ ...describeField('title', 'Title'), maxlength: 200 }),
      renderTextArea({ ...describeField('body', 'Message'), maxlength: 10_000, rows: 4 }),
      renderReach(recipients),
      renderActions(renderButton('Send message')),
    ),
  );
}

function renderMessageRow(
  { config },
  { id, title, body, fullName, sentAt, isScheduled, readCount, recipientCount },
) {
  return renderRow({
    title,
    details: [formatInstant(sentAt, config.providerTimeZone), id && fullName && `Only to ${fullName}`],
    trailing: [
      isScheduled
        ? renderBadge('Scheduled')
        : renderBadge(`Read by ${readCount} of ${recipientCount}`, readCount > 0 ? 'primary' : 'neutral'),
      id &&
        renderWithdrawButton({
          externalId: id,
          subject: `“${title}”`,
          consequence: 'It disappears from the app. E-mails that have gone out cannot be recalled.',
        }),
    ],
    // The copies of an automatic notice can differ in their text.
    typedText: id && body,
  });
}

/** `messages` are latest first. One without an `id` is an automatic notice. */
export function renderSentMessageCard(viewer, { pagePath, messages }) {
  const renderRows = (hasId) =>
    messages.filter(({ id }) => Boolean(id) === hasId).map((message) => renderMessageRow(viewer, message));
  const [messageRows, noticeRows] = [true, false].map(renderRows);
  return renderCard(
    { title: 'Sent messages', count: messageRows.length },
    renderWithdrawalForm(
      viewer,
      { action: '/staff/messages/withdraw', returnPath: pagePath },
      renderCollapsedList(messageRows, 'No message has been sent yet.'),
    ),
    noticeRows.length > 0 &&
      renderDisclosure({ label: 'Automatic notices', count: noticeRows.length }, renderList(noticeRows)),
  );
}
