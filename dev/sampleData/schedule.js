import { formatRelativeDate } from './relativeDates.js';

const FIRST_AID_INFORMATION = `<p>Report to reception by <b>08:45</b> with photo ID. Wear clothes you can kneel in.</p>
<ul><li>Lunch is included.</li><li>Parking is free behind the building.</li></ul>
<p>Running late? Call <a href="tel:+441174960123">0117 496 0123</a>.</p>`;

const RUNS = [
  {
    courseId: 'first-aid',
    venueId: 'harbour',
    status: 'confirmed',
    firstDay: 1,
    room: '2.14',
    sessions: [{ day: 1 }, { day: 2 }, { day: 3, title: 'Practical assessment', room: 'Hall B' }],
    instructor: 'Sam Okafor',
    practicalInfo: FIRST_AID_INFORMATION,
  },
  {
    courseId: 'teams',
    venueId: 'northgate',
    status: 'confirmed',
    firstDay: 37,
    room: 'Boardroom',
    sessions: [
      { day: 37, title: 'Opening workshop' },
      {
        day: 44,
        title: 'Giving feedback',
        hours: ['14:00', '15:30'],
        joinUrl: 'https://meet.example.com/feedback',
      },
      // Overlaps the run of 'excel'.
      { day: 56, title: 'Group coaching', hours: ['10:00', '11:30'], venueId: 'video-call' },
      { day: 63, title: 'Closing day', venueId: 'harbour', room: 'Hall B' },
    ],
    instructor: 'Priya Nair',
    practicalInfo: 'Bring an example from your own team.\nCoffee is served from 08:30.',
  },
  { courseId: 'excel', venueId: 'online', status: 'confirmed', firstDay: 56, documentsEnabled: false },
  {
    courseId: 'privacy',
    venueId: 'online',
    status: 'confirmed',
    firstDay: 75,
    lastDay: 79,
    messagesEnabled: false,
  },
  {
    courseId: 'fire-safety',
    venueId: 'harbour',
    status: 'completed',
    firstDay: -4,
    instructor: 'Dana Whitlock',
  },
  { courseId: 'planning', venueId: 'northgate', status: 'cancelled', firstDay: -48 },
  {
    courseId: 'heights',
    venueId: 'riverside',
    status: 'completed',
    firstDay: -335,
    instructor: 'Rhys Bevan',
  },
  { courseId: 'risk', venueId: 'harbour', status: 'no_show', firstDay: -500 },
  { courseId: 'manual-handling', venueId: 'riverside', status: 'completed', firstDay: -800 },
  { id: 'heights-truro', courseId: 'heights', venueId: 'boatyard', firstDay: 12 },
  { id: 'heights-bristol', courseId: 'heights', venueId: 'harbour', firstDay: 24 },
  { id: 'heights-cardiff', courseId: 'heights', venueId: 'riverside', firstDay: 55 },
];

function buildSession(runId, { day, hours: [startTime, endTime] = ['09:00', '15:30'], ...fields }) {
  const [startsAt, endsAt] = [formatRelativeDate(day, startTime), formatRelativeDate(day, endTime)];
  return { id: `${runId}-${day}`, runId, startsAt, endsAt, ...fields };
}

/** Builds one run per element of RUNS, and an enrolment of `participantId` in each that has a status. */
export function buildSampleSchedule(participantId) {
  const schedule = { runs: [], sessions: [], enrolments: [] };
  for (const { status, firstDay, lastDay, sessions = [], ...runFields } of RUNS) {
    const runId = runFields.id ?? runFields.courseId;
    // A run with a lastDay spans whole days.
    const startsAt = formatRelativeDate(firstDay, lastDay ? undefined : '09:00');
    const endsAt = lastDay
      ? formatRelativeDate(lastDay)
      : formatRelativeDate(sessions.at(-1)?.day ?? firstDay, '15:30');
    schedule.runs.push({ id: runId, startsAt, endsAt, ...runFields });
    schedule.sessions.push(...sessions.map((fields) => buildSession(runId, fields)));
    if (status) {
      const completedAt = status === 'completed' ? endsAt : null;
      schedule.enrolments.push({ participantId, runId, status, completedAt });
    }
  }
  return schedule;
}

/** Builds the row that moves the second day of 'first-aid' by an hour. Importing it makes a notice. */
export function buildMovedSession() {
  return buildSession('first-aid', { day: 2, hours: ['10:00', '16:30'] });
}
