import QuickLru from 'quick-lru';
import { LINK_PATTERN_SOURCE } from '../../utils/domain/venues.js';
import { STAFF_I18N } from '../i18n.js';
import { NOTICE_KINDS } from './noticeKinds.js';

// What follows a link in its paragraph goes with it, since that is where a passcode is written.
const LINK_PATTERN = new RegExp(`${LINK_PATTERN_SOURCE}.*(?:\n.+)*`, 'g');

// Every read of an inbox renders its notices again, and a whole class has the same ones.
const renderedNotices = new QuickLru({ maxSize: 2000 });

const removeLinks = ({ t }, text) => text.replace(LINK_PATTERN, () => t('notices.linkRemoved'));

// A course title such as "Node.js/React" only looks like a link.
function removeParameterLinks(i18n, parameters) {
  return JSON.parse(JSON.stringify(parameters), (name, value) =>
    typeof value === 'string' && name !== 'courseTitle' ? removeLinks(i18n, value) : value,
  );
}

function renderText(i18n, { title, body }, notice, hidesLinks) {
  if (!notice?.kind) return { title, body: hidesLinks ? removeLinks(i18n, body) : body };
  const parameters = hidesLinks ? removeParameterLinks(i18n, notice.parameters) : notice.parameters;
  const cacheKey = JSON.stringify([i18n.locale, notice.kind, parameters]);
  if (!renderedNotices.has(cacheKey)) {
    renderedNotices.set(cacheKey, NOTICE_KINDS[notice.kind].render(i18n, parameters));
  }
  return renderedNotices.get(cacheKey);
}

/**
 * Replaces the MESSAGE_TEXT_FIELDS of `row` with `title`, `body` and `sessionIds`. A notice loses its links once
 * its recipient's enrolment is cancelled or deleted, and so does any message whose row has `hidesLinks` set.
 */
export function renderMessage({ notice, hidesLinks, ...row }, i18n = STAFF_I18N) {
  const text = renderText(i18n, row, notice, hidesLinks || notice?.hidesLinks);
  return Object.assign(row, text, { sessionIds: notice?.parameters?.sessionIds ?? [] });
}
