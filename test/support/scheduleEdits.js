// A model is `{ timeZone, room, joinUrl, sessions }`, with each session's times in hours from now.
import fc from 'fast-check';
import { generateId } from './fixtures.js';

const replaceSession = (model, index, buildReplacements) => ({
  ...model,
  sessions: model.sessions.flatMap((courseSession, otherIndex) =>
    otherIndex === index % model.sessions.length ? buildReplacements(courseSession) : courseSession,
  ),
});

const shiftSession = (courseSession, hourCount) => ({
  ...courseSession,
  startHour: courseSession.startHour + hourCount,
  endHour: courseSession.endHour + hourCount,
});

const EDITS = {
  shiftOne: (model, { index, hourCount }) =>
    replaceSession(model, index, (courseSession) => shiftSession(courseSession, hourCount)),
  shiftAll: (model, { hourCount }) => ({
    ...model,
    sessions: model.sessions.map((courseSession) => shiftSession(courseSession, hourCount)),
  }),
  split: (model, { index }) =>
    replaceSession(model, index, (courseSession) => {
      const middleHour = (courseSession.startHour + courseSession.endHour) / 2;
      return [
        { ...courseSession, endHour: middleHour },
        { ...courseSession, id: generateId(), startHour: middleHour },
      ];
    }),
  merge(model, { index }) {
    const [first, second] = model.sessions.slice(index % model.sessions.length);
    if (!second) return model;
    const sessions = model.sessions.filter((courseSession) => ![first, second].includes(courseSession));
    return {
      ...model,
      sessions: [...sessions, { ...first, endHour: Math.max(first.endHour, second.endHour) }],
    };
  },
  renumber: (model) => ({
    ...model,
    sessions: model.sessions.map((courseSession, index) => ({
      ...courseSession,
      id: model.sessions[index + 1]?.id ?? generateId(),
    })),
  }),
  moveOne: (model, { index, location }) =>
    replaceSession(model, index, (courseSession) => ({ ...courseSession, ...location })),
  moveRun: (model, { location: { room, joinUrl } }) => ({ ...model, room, joinUrl }),
  changeZone: (model, { timeZone }) => ({ ...model, timeZone }),
  remove: (model, { index }) => replaceSession(model, index, () => []),
};

export const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(5),
  hourCount: fc.constantFrom(24, 1, -2, -24, -96, 168),
  timeZone: fc.constantFrom('Europe/Oslo', 'Europe/Paris', 'America/New_York', 'Europe/London'),
  location: fc.record({
    venueId: fc.constantFrom('', 'yard', 'call'),
    room: fc.constantFrom('', 'Hall', 'Studio'),
    joinUrl: fc.constantFrom('', 'https://meet.example.com/a', 'https://meet.example.com/b'),
  }),
});

/** Returns `model` after `edit`, unless that would start or end a session within an hour of now. */
export function applyEdit(model, edit) {
  const editedModel = EDITS[edit.name](model, edit);
  const sessions = editedModel.sessions.toSorted((left, right) => left.startHour - right.startHour);
  const isNearNow = sessions.some(
    ({ startHour, endHour }) => Math.min(Math.abs(startHour), Math.abs(endHour)) < 1,
  );
  return isNearNow ? model : { ...editedModel, sessions };
}
