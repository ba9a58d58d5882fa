import { createPermissionStandIn } from './createPhone';

const CALENDAR_ID = 'default';

export function createCalendarStandIn(phone) {
  const changeEvents = (getEvents) =>
    phone.setState({ calendarEvents: getEvents(phone.getState().calendarEvents) });

  const addOperations = (event) => ({
    ...event,
    calendarId: CALENDAR_ID,
    updateEvent: async (fields) =>
      changeEvents((events) => events.map((other) => (other === event ? { ...event, ...fields } : other))),
    deleteEvent: async () => changeEvents((events) => events.filter((other) => other !== event)),
  });

  return {
    ...createPermissionStandIn(phone, 'calendarPermission'),
    findEvents: async () => ({
      events: phone.getState().calendarEvents.map(addOperations),
      skippedCalendarIds: [],
    }),
    async createEvent(details) {
      changeEvents((events) => [...events, details]);
      return CALENDAR_ID;
    },
  };
}
