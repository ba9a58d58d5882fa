import { createPermissionStandIn } from './createPhone';

export function createCalendarStandIn(phone) {
  const changeEvents = (getEvents) =>
    phone.setState({ calendarEvents: getEvents(phone.getState().calendarEvents) });

  const addOperations = (event) => ({
    ...event,
    updateEvent: async (fields) =>
      changeEvents((events) => events.map((other) => (other === event ? { ...event, ...fields } : other))),
    deleteEvent: async () => changeEvents((events) => events.filter((other) => other !== event)),
  });

  return {
    ...createPermissionStandIn(phone, 'calendarPermission'),
    findEvents: async () => ({
      events: phone.getState().calendarEvents.map(addOperations),
      isComplete: true,
    }),
    createEvent: async (details) => changeEvents((events) => [...events, details]),
  };
}
