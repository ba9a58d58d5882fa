import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { BRAND } from '@/brand';
import { getDeviceTimeZone } from '@/utils/domain/deviceTimeZone';
import { DAY_MS, MINUTE_MS } from '@/utils/domain/durations';
import { getInstant } from '@/utils/domain/localTime';

// iOS silently shortens a search of more than four years.
const MAX_SEARCH_SPAN_MS = 3 * 365 * DAY_MS;
// How far a course session may have moved while the app was not installed.
const SEARCH_MARGIN_MS = 365 * DAY_MS;

const unsearchableCalendarIds = new Set();

async function listWritableCalendars() {
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android lists no events of a hidden calendar, so events there could not be found again.
  return calendars.filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false);
}

function findDefaultCalendarId(calendars) {
  if (Platform.OS === 'android') return calendars.find((calendar) => calendar.isPrimary)?.id;
  try {
    return getDefaultCalendarSync().id;
  } catch {
    return undefined;
  }
}

function createOwnCalendar() {
  const name = BRAND.appName;
  const androidDetails = {
    name,
    ownerAccount: name,
    accessLevel: CalendarAccessLevel.OWNER,
    source: { name, isLocalAccount: true },
  };
  return createCalendar({
    title: name,
    color: BRAND.light.primary,
    ...(Platform.OS === 'android' ? androidDetails : { entityType: EntityTypes.EVENT }),
  });
}

// Android stores an all-day event in UTC with an exclusive end; iOS in local time with an inclusive one.
function convertToNativeDetails({ startsAt, endsAt, firstDay, lastDay, ...texts }) {
  if (!startsAt) return texts;
  if (!firstDay) {
    const timeZone = getDeviceTimeZone();
    return { ...texts, allDay: false, startDate: new Date(startsAt), endDate: new Date(endsAt), timeZone };
  }
  const [firstMidnight, lastMidnight] = [new Date(firstDay), new Date(Date.parse(lastDay) + DAY_MS)];
  const dates =
    Platform.OS === 'android'
      ? { startDate: firstMidnight, endDate: lastMidnight, timeZone: 'UTC' }
      : { startDate: getInstant(firstMidnight), endDate: new Date(getInstant(lastMidnight) - 1000) };
  return { ...texts, allDay: true, ...dates };
}

function convertFromNativeEvent(event) {
  return {
    calendarId: event.calendarId,
    title: event.title,
    location: event.location ?? '',
    notes: event.notes,
    startsAt: new Date(event.startDate).toJSON(),
    endsAt: new Date(event.endDate).toJSON(),
    updateEvent: (fields) => event.update(convertToNativeDetails(fields)),
    deleteEvent: () => event.delete(),
  };
}

function listWideRanges(intervals) {
  const instants = [Date.now(), ...intervals.map(({ startsAt }) => Date.parse(startsAt))];
  const [startMs, endMs] = [
    Math.min(...instants) - SEARCH_MARGIN_MS,
    Math.max(...instants) + SEARCH_MARGIN_MS,
  ];
  return Array.from({ length: Math.ceil((endMs - startMs) / MAX_SEARCH_SPAN_MS) }, (_, index) => {
    const fromMs = startMs + index * MAX_SEARCH_SPAN_MS;
    return [fromMs, Math.min(fromMs + MAX_SEARCH_SPAN_MS, endMs)];
  });
}

function listMidpointRanges(intervals) {
  const midpoints = intervals.map(({ startsAt, endsAt }) => (Date.parse(startsAt) + Date.parse(endsAt)) / 2);
  return [...new Set(midpoints)].map((midpointMs) => [midpointMs, midpointMs + MINUTE_MS]);
}

async function searchRanges(calendar, ranges) {
  // The module's own listEvents returns objects whose update() does not convert dates.
  const results = await Promise.allSettled(
    ranges.map(([startMs, endMs]) => calendar.listEvents(new Date(startMs), new Date(endMs))),
  );
  return {
    events: results.flatMap((result) => result.value ?? []),
    isComplete: results.every((result) => result.status === 'fulfilled'),
  };
}

// On Android a search fails when any event in its range has a recurrence rule such as "FREQ=WEEKLY;". That
// calendar gets no new events, and those that it has are looked up at their own times.
async function searchCalendar(calendar, intervals) {
  const search = await searchRanges(calendar, listWideRanges(intervals));
  if (search.isComplete) return search;
  unsearchableCalendarIds.add(calendar.id);
  return searchRanges(calendar, listMidpointRanges(intervals));
}

/** Event `details` are `{ title, location, notes, startsAt, endsAt }`, with `firstDay` and `lastDay` if all-day. */
export const Calendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,

  /**
   * Resolves with the `events` that have notes, within a year of now and of `intervals`: their details, with
   * `calendarId`, `updateEvent(fields)` and `deleteEvent()`. Some of those in `skippedCalendarIds` may be missing.
   */
  async findEvents(intervals) {
    unsearchableCalendarIds.clear();
    const calendars = await listWritableCalendars();
    const searches = await Promise.all(calendars.map((calendar) => searchCalendar(calendar, intervals)));
    const events = searches.flatMap((search) => search.events).filter((event) => event.notes);
    return {
      events: [...new Map(events.map((event) => [event.id, event])).values()].map(convertFromNativeEvent),
      skippedCalendarIds: calendars.filter((_, index) => !searches[index].isComplete).map(({ id }) => id),
    };
  },

  /** Creates an event in a calendar that the latest findEvents could search, and resolves with that calendar's id. */
  async createEvent(details) {
    const calendars = (await listWritableCalendars()).filter(({ id }) => !unsearchableCalendarIds.has(id));
    const defaultId = findDefaultCalendarId(calendars);
    const calendar =
      calendars.find(({ id }) => id === defaultId) ?? calendars[0] ?? (await createOwnCalendar());
    await calendar.createEvent(convertToNativeDetails(details));
    return calendar.id;
  },
};
