import { DAY_MS } from '../../../utils/domain/durations.js';
import { hasEnded } from '../../../utils/domain/schedule.js';
import { isSameText } from '../../foldText.js';
import { listNoticeRecipients, listRunIdsAtVenues } from '../../queries/schedules.js';
import { convertToPlainText } from '../cells/convertToPlainText.js';
import { compareSchedules } from './compareSchedules.js';
import { isActivation } from './listBookingNotices.js';
import { loadRunVersions } from './loadRunVersions.js';
import { MAX_LISTED_COUNT, summariseCourseSession, summariseRemainingSessions } from './noticeParameters.js';

const PRACTICAL_INFO_PERIOD_MS = 7 * DAY_MS;
const MAX_QUOTED_INFO_LENGTH = 2000;
const LOCATION_CHANGE_TYPES = ['venue', 'room', 'link'];

async function listChangedRunIds(transaction, { venues, runs, sessions }) {
  const venueIds = venues.filter((change) => change.before).map((change) => change.id);
  const runIds = new Set(await listRunIdsAtVenues(transaction, venueIds));
  for (const { before, after } of sessions) {
    if (before) runIds.add(before.runId);
    if (after) runIds.add(after.runId);
  }
  for (const { id, before } of runs) {
    if (before) runIds.add(id);
    else runIds.delete(id);
  }
  return [...runIds];
}

function summariseChange({ type, previous, current }, providerTimeZone) {
  // When the zone itself changes, both times name theirs.
  const unnamedZone = previous && current && previous.timeZone !== current.timeZone ? null : providerTimeZone;
  const summarise = (courseSession) => courseSession && summariseCourseSession(courseSession, unnamedZone);
  return { type, previous: summarise(previous), current: summarise(current) };
}

/** Replaces a change of venue, room or link that all `sessionCount` remaining course sessions share with one. */
function mergeSharedChanges(changes, sessionCount) {
  const sharedChanges = LOCATION_CHANGE_TYPES.flatMap((type) => {
    const typeChanges = changes.filter((change) => change.type === type);
    const values = new Set(
      typeChanges.map(({ previous, current }) => JSON.stringify([previous[type], current[type]])),
    );
    return typeChanges.length === sessionCount && values.size === 1
      ? [{ ...typeChanges[0], isShared: true }]
      : [];
  });
  return [
    ...sharedChanges,
    ...changes.filter(({ type }) => !sharedChanges.some((shared) => shared.type === type)),
  ];
}

function listPracticalInfoChanges({ previous, current }, nowMs) {
  const isImminent = (courseSession) =>
    !hasEnded(courseSession, nowMs) && Date.parse(courseSession.startsAt) <= nowMs + PRACTICAL_INFO_PERIOD_MS;
  if (previous.practicalInfo === current.practicalInfo || !current.schedule.some(isImminent)) return [];
  const [previousText, text] = [previous, current].map((run) =>
    convertToPlainText(`<div>${run.practicalInfo ?? ''}</div>`),
  );
  if (isSameText(previousText, text)) return [];
  return [{ type: 'practicalInfo', text: text.length <= MAX_QUOTED_INFO_LENGTH ? text : null }];
}

/** Returns the parameters of the notice about two `versions` of a run, or null when none is due. */
function buildParameters(versions, context) {
  const nowMs = context.now.getTime();
  const { schedule } = versions.current;
  const sessionChanges = compareSchedules(versions.previous.schedule, schedule, nowMs);
  const infoChanges = listPracticalInfoChanges(versions, nowMs);
  if (sessionChanges.length + infoChanges.length === 0) return null;

  const remaining = summariseRemainingSessions(schedule, context);
  const summaries = sessionChanges.map((change) => summariseChange(change, context.config.providerTimeZone));
  const changes = mergeSharedChanges(summaries, remaining.sessionCount);
  const changedSessions = sessionChanges
    .flatMap(({ previous, current }) => current ?? (previous.isWholeRun ? schedule : []))
    .filter((courseSession) => !hasEnded(courseSession, nowMs));
  return {
    changes: [...changes.slice(0, MAX_LISTED_COUNT), ...infoChanges],
    changeCount: changes.length + infoChanges.length,
    sessionIds: [...new Set(changedSessions.map((courseSession) => courseSession.id))],
    ...remaining,
  };
}

/** Returns a notice per run whose schedule `changeSet` changes and participant who was already booked on it. */
export async function listScheduleNotices(changeSet, context) {
  const { transaction } = context;
  const runIds = await listChangedRunIds(transaction, changeSet);
  const parametersByRunId = new Map(
    [...(await loadRunVersions(transaction, changeSet, runIds))]
      .map(([runId, versions]) => [runId, buildParameters(versions, context)])
      .filter(([, parameters]) => parameters),
  );
  const activatedIds = new Set(
    changeSet.enrolments
      .filter((change) => isActivation(change) && parametersByRunId.has(change.after.runId))
      .map((change) => change.id),
  );
  return (await listNoticeRecipients(transaction, [...parametersByRunId.keys()]))
    .filter(({ id }) => !activatedIds.has(id))
    .map(({ participantId, runId }) => ({
      participantId,
      runId,
      kind: 'scheduleChanged',
      parameters: parametersByRunId.get(runId),
    }));
}
