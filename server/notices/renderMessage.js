import { LINK_PATTERN_SOURCE } from '../../utils/domain/venues.js';
import { NOTICE_KINDS } from './noticeKinds.js';

// Includes the rest of the line, where a passcode is written.
const LINK_PATTERN = new RegExp(`${LINK_PATTERN_SOURCE}.*`, 'g');

/**
 * Replaces the MESSAGE_TEXT_FIELDS of `row` with `title`, `body` and `sessionIds`. A notice loses its links once
 * its recipient's enrolment is cancelled or deleted.
 */
export function renderMessage({ notice, hidesLinks, ...row }) {
  const { title, body } = notice?.kind ? NOTICE_KINDS[notice.kind].render(notice.parameters) : row;
  return {
    ...row,
    title,
    body: hidesLinks || notice?.hidesLinks ? body.replace(LINK_PATTERN, '(link removed)') : body,
    sessionIds: notice?.parameters?.sessionIds ?? [],
  };
}
