import { useMemo } from 'react';
import { ENDED_BADGE, ENROLMENT_BADGES } from '@/constants/enrolmentBadges';
import {
  ACTIVE_ENROLMENT_STATUSES,
  findNextCourseSession,
  isEnrolmentUpcoming,
  partitionEnrolments,
} from '@/utils/domain/enrolments';
import { buildSchedule, hasEnded } from '@/utils/domain/schedule';
import { findOverlaps } from '@/utils/overlaps';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useResource } from './useResource';
import { useStore } from './useStore';
import { useTranslation } from './useTranslation';

export function useEnrolments() {
  const enrolmentsQuery = useResource('enrolments');
  const nowMs = useNow();
  const overview = useMemo(() => {
    const { upcoming, history } = partitionEnrolments(enrolmentsQuery.data?.items ?? [], nowMs);
    return {
      upcoming,
      history,
      nextCourseSession: findNextCourseSession(upcoming, nowMs),
      overlapsByRunId: findOverlaps(upcoming, nowMs),
    };
  }, [enrolmentsQuery.data, nowMs]);
  return { enrolmentsQuery, ...overview };
}

/** Returns the result of findOverlaps for `run`, from only the runs whose dates meet its own. */
export function useOverlaps({ id, startsAt, endsAt }) {
  const nowMs = useNow();
  const concurrentEnrolments = (useResource('enrolments').data?.items ?? [])
    .filter(({ run }) => run.startsAt <= endsAt && run.endsAt >= startsAt)
    .filter((enrolment) => isEnrolmentUpcoming(enrolment, nowMs));
  return findOverlaps(concurrentEnrolments, nowMs)[id] ?? [];
}

/** Returns the query whose data is the enrolment in `runId`, or null when there is none. */
export function useEnrolment(runId) {
  return useResource('enrolments', ({ items }) => items.find(({ run }) => run.id === runId) ?? null);
}

/** Returns the course title of `runId`, or undefined when the participant is not enrolled in it. */
export function useCourseTitle(runId) {
  return useEnrolment(runId).data?.run.course.title;
}

/** Returns the `label` and `color` of the enrolment's badge. */
export function useEnrolmentBadge({ run, status }) {
  const { t } = useTranslation();
  const hasRunEnded = useStore(useAccount().clock.store, ({ nowMs }) => hasEnded(run, nowMs));
  const { labelKey, color } =
    hasRunEnded && ACTIVE_ENROLMENT_STATUSES.includes(status) ? ENDED_BADGE : ENROLMENT_BADGES[status];
  return { label: t(labelKey), color };
}

/**
 * Returns the enrolment's schedule. `isRemaining` is set on the course sessions that the participant can still
 * attend. A cancelled enrolment has no links, although a copy stored by version 1.0.0 may hold them.
 */
export function useSchedule({ run, status }) {
  const nowMs = useNow();
  return buildSchedule(run).map((courseSession) =>
    status === 'cancelled'
      ? { ...courseSession, joinUrl: null, isRemaining: false }
      : { ...courseSession, isRemaining: !hasEnded(courseSession, nowMs) },
  );
}

/** Returns the unread notices that name course sessions of `runId`, newest first. */
export function useUnreadNotices(runId) {
  const isUnreadNotice = (message) =>
    message.runId === runId && !message.readAt && message.sessionIds?.length > 0;
  return useResource('messages', ({ items }) => items.filter(isUnreadNotice)).data ?? [];
}
