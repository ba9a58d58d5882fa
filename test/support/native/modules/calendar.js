import { createCodedError, createPermission, SharedObject } from '../nativeObjects.js';

/** expo-calendar on `calendars` and `events`. A calendar with `isUnreadable` fails to list, as on a malformed rule. */
export function createCalendarStub({ platform }) {
  const permission = createPermission();
  let eventCount = 0;

  function requirePermission() {
    if (permission.status !== 'granted') throw createCodedError('ERR_MISSING_PERMISSIONS');
  }

  class CalendarObject extends SharedObject {
    constructor(fields) {
      super();
      Object.assign(this, fields);
    }
  }

  class ExpoCalendarEvent extends CalendarObject {
    async update(details) {
      Object.assign(
        stub.events.find(({ id }) => id === this.id),
        details,
      );
    }

    async delete() {
      stub.events = stub.events.filter(({ id }) => id !== this.id);
    }
  }

  class ExpoCalendar extends CalendarObject {
    async createEvent(details) {
      if (!this.allowsModifications) throw createCodedError('ERR_CALENDAR_READ_ONLY');
      const event = { id: String(++eventCount), calendarId: this.id, ...details };
      stub.events.push(event);
      return new ExpoCalendarEvent(event);
    }

    async listEvents(startDate, endDate) {
      if (this.isUnreadable) throw createCodedError('ERR_EVENTS_NOT_FOUND');
      return stub.events
        .filter(
          (event) => event.calendarId === this.id && event.endDate >= startDate && event.startDate <= endDate,
        )
        .map((event) => new ExpoCalendarEvent(event));
    }
  }

  function getDefaultCalendarSync() {
    const defaultCalendar = stub.calendars.find(({ isPrimary }) => isPrimary);
    if (!defaultCalendar) throw createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
    return new ExpoCalendar(defaultCalendar);
  }

  const CalendarNext = {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: CalendarObject,
    ExpoCalendarReminder: CalendarObject,
    getCalendarPermissions: permission.getPermission,
    requestCalendarPermissions: permission.requestPermission,
    ...(platform === 'ios' && { getDefaultCalendarSync }),
    async getCalendars() {
      requirePermission();
      return stub.calendars.map((calendar) => new ExpoCalendar(calendar));
    },
    async createCalendar(details) {
      const requiredNames =
        platform === 'ios' ? ['entityType'] : ['name', 'source', 'accessLevel', 'ownerAccount'];
      if (!requiredNames.every((name) => details[name])) throw createCodedError('ERR_CALENDAR_NOT_SAVED');
      stub.calendars.push({ ...details, id: details.title, allowsModifications: true });
      return new ExpoCalendar(stub.calendars.at(-1));
    },
  };

  const stub = {
    permission,
    calendars: [
      { id: 'holidays', allowsModifications: false },
      { id: 'family', allowsModifications: true },
      { id: 'personal', allowsModifications: true, isPrimary: true },
    ],
    events: [],
    createModules: () => ({ expoModules: { CalendarNext, ExpoCalendar: {} } }),
  };
  return stub;
}
