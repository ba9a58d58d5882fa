import { createPermissionStandIn } from './createPhone';

export function createCalendarStandIn(phone) {
  const changeEvents = (getEvents) =>
    phone.setState({ calendarEvents: getEvents(phone.getState().calendarEvents) });

  return {
    ...createPermissionStandIn(phone, 'calendarPermission'),
    listEvents: async (startMs, endMs) =>
      phone
        .getState()
        .calendarEvents.filter(
          ({ startsAt, endsAt }) => Date.parse(endsAt) >= startMs && Date.parse(startsAt) <= endMs,
        )
        .map((event) => ({
          notes: event.notes,
          updateEvent: async (details) =>
            changeEvents((events) => events.map((other) => (other === event ? details : other))),
          deleteEvent: async () => changeEvents((events) => events.filter((other) => other !== event)),
        })),
    createEvent: async (details) => changeEvents((events) => [...events, details]),
  };
}
