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
    rooms: ['2.14', '2.14', 'Hall B'],
    instructor: 'Sam Okafor',
    practicalInfo: FIRST_AID_INFORMATION,
  },
  {
    courseId: 'teams',
    venueId: 'northgate',
    status: 'confirmed',
    firstDay: 37,
    rooms: ['Boardroom', 'Boardroom'],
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
];

/** Builds one run per element of RUNS, identified by its courseId, with an enrolment of `participantId`. */
export function buildSampleSchedule(participantId) {
  const schedule = { runs: [], sessions: [], enrolments: [] };
  for (const { status, firstDay, lastDay, rooms = [], ...runFields } of RUNS) {
    const runId = runFields.courseId;
    // A run with a lastDay spans whole days.
    const startsAt = formatRelativeDate(firstDay, lastDay ? undefined : '09:00');
    const endsAt = lastDay
      ? formatRelativeDate(lastDay)
      : formatRelativeDate(firstDay + Math.max(rooms.length - 1, 0), '15:30');
    schedule.runs.push({ id: runId, startsAt, endsAt, ...runFields });
    schedule.enrolments.push({
      participantId,
      runId,
      status,
      completedAt: status === 'completed' ? endsAt : null,
    });
    schedule.sessions.push(
      ...rooms.map((room, index) => ({
        id: `${runId}-${index + 1}`,
        runId,
        room,
        startsAt: formatRelativeDate(firstDay + index, '09:00'),
        endsAt: formatRelativeDate(firstDay + index, '15:30'),
      })),
    );
  }
  return schedule;
}
