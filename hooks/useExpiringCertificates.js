import { RENEWAL_PERIOD_DAYS } from '@/utils/domain/limits';
import { countDaysUntil } from '@/utils/scheduleText';
import { useDocuments } from './useDocuments';
import { useNow } from './useNow';
import { useResource } from './useResource';

/** Returns one `{ certificate, run }` for each course that is due for renewal, earliest expiry first. */
export function useExpiringCertificates() {
  const nowMs = useNow();
  const enrolments = useResource('enrolments').data?.items ?? [];
  const certificates = useDocuments(({ expiresAt, renewal }) => expiresAt && renewal === null).data ?? [];

  return certificates
    .map((certificate) => ({
      certificate,
      run: enrolments.find(({ runId }) => runId === certificate.runId)?.run,
    }))
    .filter(
      ({ certificate: { expiresAt }, run }) =>
        run &&
        Date.parse(expiresAt) >= nowMs &&
        countDaysUntil(expiresAt, nowMs, run.venue.timeZone) <= RENEWAL_PERIOD_DAYS,
    )
    .sort((left, right) => Date.parse(left.certificate.expiresAt) - Date.parse(right.certificate.expiresAt))
    .filter(
      ({ run }, index, items) => items.findIndex((item) => item.run.courseId === run.courseId) === index,
    );
}
