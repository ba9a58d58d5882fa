import { BRAND } from '../brand.js';

// The app's text in an event's notes is a one-line description, an empty line and a URL. The URL opens the course
// and is how the app recognises its own events, also after a reinstall. The user may write around that text.

const EVENT_URL_PATTERN = new RegExp(
  String.raw`(${BRAND.linkScheme}://courses/([\w-]+)\?event=([\w-]+)\.([\w-]+))(?:&(?:amp;)?v=(\w+))?(?:&(?:amp;)?n=(\d+))?`,
);
// Some calendars convert notes to HTML when they are edited.
const getLastLine = (text) =>
  text
    .replaceAll('<br>', '\n')
    .trimEnd()
    .split(/\n|<\/?\w[^<>]*>/)
    .at(-1);

/** Returns the part of an event's URL that identifies it. */
export function buildEventLink({ runId, participantId, courseSessionId }) {
  return `${BRAND.linkScheme}://courses/${runId}?event=${participantId}.${courseSessionId}`;
}

function computeChecksum(details) {
  const addCharacter = (checksum, character) => (checksum * 31 + character.codePointAt(0)) >>> 0;
  return [...JSON.stringify(details)].reduce(addCharacter, 0).toString(36);
}

/**
 * Returns the event details with their notes. The URL holds a checksum of the details, to detect an outdated
 * event, and the run's `eventCount`, to detect a deleted one.
 */
export function buildEventDetails({ title, location, description, eventLink, eventCount, times }) {
  const details = { title, location, notes: `${description}\n\n${eventLink}`, ...times };
  const countParameter = eventCount > 1 ? `&n=${eventCount}` : '';
  return { ...details, notes: `${details.notes}&v=${computeChecksum(details)}${countParameter}` };
}

/** Returns the parts of the app's text in `notes`, or null when they have none. */
export function parseEventNotes(notes) {
  const match = notes.match(EVENT_URL_PATTERN);
  if (!match) return null;
  const [url, eventLink, runId, participantId, courseSessionId, checksum, eventCount = 1] = match;
  const textBefore = notes.slice(0, match.index);
  return {
    url,
    eventLink,
    runId,
    participantId,
    courseSessionId,
    checksum,
    eventCount: Number(eventCount),
    description: getLastLine(textBefore),
    textBefore,
    textAfter: notes.slice(match.index + url.length),
  };
}

/** Replaces the app's `previousText` in `notes` with `currentText`, and keeps all that the user has written. */
export function replaceEventText(notes, previousText, currentText) {
  const { textBefore, textAfter } = parseEventNotes(notes);
  const previousDescription = parseEventNotes(previousText).description;
  const { description, url } = parseEventNotes(currentText);
  if (description === previousDescription) return textBefore + url + textAfter;

  const index = previousDescription ? textBefore.lastIndexOf(previousDescription) : -1;
  const updatedText =
    index < 0
      ? `${textBefore}${description}\n\n`
      : textBefore.slice(0, index) + description + textBefore.slice(index + previousDescription.length);
  return updatedText + url + textAfter;
}
