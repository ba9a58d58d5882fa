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
import { DAY_MS } from '@/utils/domain/durations';

// iOS silently shortens a search of more than four years.
const MAX_SEARCH_SPAN_MS = 3 * 365 * DAY_MS;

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
  if (!firstDay) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { ...texts, allDay: false, startDate: new Date(startsAt), endDate: new Date(endsAt), timeZone };
  }
  const dates =
    Platform.OS === 'android'
      ? { startDate: new Date(firstDay), endDate: new Date(Date.parse(lastDay) + DAY_MS), timeZone: 'UTC' }
      : { startDate: new Date(`${firstDay}T00:00:00`), endDate: new Date(`${lastDay}T23:59:59`) };
  return { ...texts, allDay: true, ...dates };
}

/** Event `details` are `{ title, location, notes, startsAt, endsAt }`, with `firstDay` and `lastDay` if all-day. */
export const Calendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,

  /** Resolves with `{ notes, updateEvent, deleteEvent }` for each event from `startMs` to `endMs`. */
  async listEvents(startMs, endMs) {
    const eventsById = new Map();
    for (const calendar of await listWritableCalendars()) {
      for (let fromMs = startMs; fromMs < endMs; fromMs += MAX_SEARCH_SPAN_MS) {
        // The module's own listEvents returns objects whose update() does not convert dates.
        const events = await calendar.listEvents(
          new Date(fromMs),
          new Date(Math.min(fromMs + MAX_SEARCH_SPAN_MS, endMs)),
        );
        for (const event of events) eventsById.set(event.id, event);
      }
    }
    return [...eventsById.values()].map((event) => ({
      notes: event.notes ?? '',
      updateEvent: (details) => event.update(convertToNativeDetails(details)),
      deleteEvent: () => event.delete(),
    }));
  },

  async createEvent(details) {
    const calendars = await listWritableCalendars();
    const defaultId = findDefaultCalendarId(calendars);
    const calendar =
      calendars.find(({ id }) => id === defaultId) ?? calendars[0] ?? (await createOwnCalendar());
    await calendar.createEvent(convertToNativeDetails(details));
  },
};
