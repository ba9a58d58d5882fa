import { useMemo } from 'react';
import { findNextCourseSession, partitionEnrolments } from '@/utils/domain/enrolments';
import { useNow } from './useNow';
import { useResource } from './useResource';

export function useEnrolments() {
  const enrolmentsQuery = useResource('enrolments');
  const nowMs = useNow();
  const overview = useMemo(() => {
    const { upcoming, history } = partitionEnrolments(enrolmentsQuery.data?.items ?? [], nowMs);
    return { upcoming, history, nextCourseSession: findNextCourseSession(upcoming, nowMs) };
  }, [enrolmentsQuery.data, nowMs]);
  return { enrolmentsQuery, ...overview };
}

/** Returns the query whose data is the enrolment in `runId`, or null when there is none. */
export function useEnrolment(runId) {
  return useResource('enrolments', ({ items }) => items.find(({ run }) => run.id === runId) ?? null);
}

/** Returns the course title of `runId`, or undefined when the participant is not enrolled in it. */
export function useCourseTitle(runId) {
  return useEnrolment(runId).data?.run.course.title;
}
