import { formatRoom } from '../../utils/domain/venues.js';
import { formatRemainingSessions, formatTime, formatVenue } from './sessionText.js';

/** Returns the variant of `groupKey` for the whole course or for the course session of `change`. */
function describeInScope(i18n, { current, isShared }, groupKey, parameters) {
  return isShared
    ? i18n.t(`${groupKey}.course`, parameters)
    : i18n.t(`${groupKey}.session`, { ...parameters, time: formatTime(i18n, current) });
}

function describeVenueChange(i18n, change) {
  const [venue, previousVenue] = [change.current, change.previous].map(formatVenue);
  if (!venue) return describeInScope(i18n, change, 'scheduleNotices.toOnline', { previousVenue });
  const groupKey = previousVenue ? 'scheduleNotices.venue' : 'scheduleNotices.fromOnline';
  return describeInScope(i18n, change, groupKey, { venue, previousVenue });
}

function describeRoomChange(i18n, change) {
  const [room, previousRoom] = [change.current, change.previous].map(
    (summary) => summary.room && formatRoom(i18n, summary.room),
  );
  if (!room) return describeInScope(i18n, change, 'scheduleNotices.roomRemoved', { previousRoom });
  const groupKey = previousRoom ? 'scheduleNotices.roomChanged' : 'scheduleNotices.roomSet';
  return describeInScope(i18n, change, groupKey, { room, previousRoom });
}

// The previous link is left out, so that nobody opens it by mistake.
function describeLinkChange(i18n, change) {
  const { link } = change.current;
  if (!link) return describeInScope(i18n, change, 'scheduleNotices.linkRemoved');
  const groupKey = change.previous.link ? 'scheduleNotices.linkChanged' : 'scheduleNotices.linkSet';
  return describeInScope(i18n, change, groupKey, { link });
}

function describePracticalInfoChange({ t }, { text }) {
  if (text === null) return t('scheduleNotices.infoInApp');
  return text ? t('scheduleNotices.info', { text }) : t('scheduleNotices.infoRemoved');
}

const defineTimeChange = (titleKey, textKey) => ({
  titleKey,
  describe: (i18n, { previous, current }) =>
    i18n.t(textKey, {
      time: current && formatTime(i18n, current),
      previousTime: previous && formatTime(i18n, previous),
    }),
});

const CHANGE_TYPES = {
  time: defineTimeChange('scheduleNotices.timeTitle', 'scheduleNotices.time'),
  added: defineTimeChange('scheduleNotices.addedTitle', 'scheduleNotices.added'),
  cancelled: defineTimeChange('scheduleNotices.cancelledTitle', 'scheduleNotices.cancelled'),
  replaced: defineTimeChange('scheduleNotices.timeTitle', 'scheduleNotices.replaced'),
  sessionsRemoved: defineTimeChange('scheduleNotices.title', 'scheduleNotices.sessionsRemoved'),
  venue: { titleKey: 'scheduleNotices.venueTitle', describe: describeVenueChange },
  room: { titleKey: 'scheduleNotices.roomTitle', describe: describeRoomChange },
  link: { titleKey: 'scheduleNotices.linkTitle', describe: describeLinkChange },
  practicalInfo: { titleKey: 'scheduleNotices.infoTitle', describe: describePracticalInfoChange },
};

export function renderScheduleNotice(i18n, { courseTitle, changes, changeCount, ...remaining }) {
  const { t } = i18n;
  const titleKeys = new Set(changes.map(({ type }) => CHANGE_TYPES[type].titleKey));
  const paragraphs = [
    changes.every(({ type }) => type === 'practicalInfo')
      ? t('scheduleNotices.infoIntroduction', { course: courseTitle })
      : t('scheduleNotices.introduction', { course: courseTitle }),
    ...changes.map((change) => CHANGE_TYPES[change.type].describe(i18n, change)),
    ...(changeCount > changes.length ? [t('scheduleNotices.laterChanges')] : []),
    formatRemainingSessions(i18n, remaining),
  ];
  const titleKey = titleKeys.size === 1 ? [...titleKeys][0] : 'scheduleNotices.title';
  return { title: t(titleKey), body: paragraphs.join('\n\n') };
}
