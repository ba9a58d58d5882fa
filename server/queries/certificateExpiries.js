import { RENEWAL_PERIOD_DAYS } from '../../utils/domain/limits.js';

const FINAL_NOTICE_DAYS = 14;

/**
 * Records, and returns, the visible certificates without a renewal that have entered a notice period. Only the
 * shortest period that has begun counts, so a certificate that is first seen late gets one notice.
 * `participantIds` restricts it to their certificates.
 */
export function claimExpiringCertificates(transaction, participantIds = null) {
  return transaction.queryRows(
    `WITH due AS MATERIALIZED (
       SELECT id, expires_at, CASE WHEN expires_at <= now() + make_interval(days => $2) THEN $2 ELSE $1 END
       FROM visible_document
       WHERE kind = 'certificate' AND expires_at > now() AND expires_at <= now() + make_interval(days => $1)
         AND ($3::uuid[] IS NULL OR participant_id = ANY($3))
       EXCEPT
       SELECT * FROM sent_expiry_notice
       WHERE $3 IS NULL OR document_id = ANY(ARRAY(SELECT id FROM document WHERE participant_id = ANY($3)))
     ),
     pruned AS (DELETE FROM sent_expiry_notice WHERE $3 IS NULL AND expires_at <= now()),
     claimed AS (INSERT INTO sent_expiry_notice SELECT * FROM due WHERE get_renewal(id) IS NULL RETURNING document_id)
     SELECT DISTINCT participant_id AS "participantId", run_id AS "runId", format_instant(expires_at) AS "expiresAt",
            time_zone AS "timeZone"
     FROM claimed JOIN document ON document.id = document_id
     JOIN course_run ON course_run.id = run_id JOIN venue ON venue.id = venue_id`,
    [RENEWAL_PERIOD_DAYS, FINAL_NOTICE_DAYS, participantIds],
  );
}
