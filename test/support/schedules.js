import { listItems } from './assertions.js';

/** Builds `{ startsAt, endsAt }` as import cells on `day` of March 2091, whose 5th is a Monday. */
export function buildMarchInterval(day, startTime = '09:00', endTime = '15:00') {
  const date = `2091-03-${String(day).padStart(2, '0')}`;
  return { startsAt: `${date} ${startTime}`, endsAt: `${date} ${endTime}` };
}

/** The fields of a run on Monday 5 and Tuesday 6 March 2091. */
export const TWO_DAY_RUN = {
  startsAt: '2091-03-05 09:00',
  endsAt: '2091-03-06 15:00',
  sessions: [buildMarchInterval(5), buildMarchInterval(6)],
};

export async function getServedRun(participant) {
  return (await listItems(participant, '/me/enrolments', 'run'))[0];
}
