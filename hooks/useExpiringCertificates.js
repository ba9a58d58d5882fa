import { useDocuments } from './useDocuments';
import { useNow } from './useNow';

/** Returns one certificate for each course that is due for renewal, earliest expiry first. */
export function useExpiringCertificates() {
  const nowMs = useNow();
  // The server lists nextRuns only within a certificate's renewal period.
  const isDue = ({ nextRuns, renewal, expiresAt }) => nextRuns && !renewal && Date.parse(expiresAt) >= nowMs;
  return [...(useDocuments(isDue).data ?? [])]
    .sort((left, right) => Date.parse(left.expiresAt) - Date.parse(right.expiresAt))
    .filter(({ courseId }, index, items) => items.findIndex((item) => item.courseId === courseId) === index);
}
