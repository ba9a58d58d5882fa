-- For a certificate that expires: 'renewed' when its participant has a newer one for the course, 'booked' when they
-- have an upcoming or just attended booking for the course, and otherwise NULL.
CREATE FUNCTION get_renewal(certificate_id uuid) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT CASE
      WHEN EXISTS (
        SELECT FROM visible_document other JOIN course_run other_run ON other_run.id = other.run_id
        WHERE other.viewer_id = certificate.participant_id AND other.participant_id = certificate.participant_id
          AND other.kind = 'certificate' AND other_run.course_id = run.course_id
          AND coalesce(other.expires_at, 'infinity') > certificate.expires_at
          -- One run can issue certificates for different qualifications, of which none renews another.
          AND CASE WHEN other_run.id = run.id
            THEN regexp_replace(other.name, '[\W\d]', '', 'g') = regexp_replace(certificate.name, '[\W\d]', '', 'g')
              OR other.published_at > certificate.published_at + interval '30 days'
            ELSE other_run.served_starts_at >= run.served_starts_at
          END
      ) THEN 'renewed'
      WHEN EXISTS (
        SELECT FROM enrolment JOIN course_run booked_run ON booked_run.id = enrolment.run_id
        WHERE enrolment.participant_id = certificate.participant_id AND booked_run.course_id = run.course_id
          AND (status IN ('confirmed', 'attending') AND booked_run.served_ends_at >= now()
            -- A later run still counts while its certificate is being issued.
            OR status IN ('confirmed', 'attending', 'completed') AND booked_run.served_starts_at > certificate.published_at
              AND booked_run.served_ends_at >= now() - interval '14 days' AND booked_run.id <> run.id)
      ) THEN 'booked'
    END
    FROM document certificate JOIN course_run run ON run.id = certificate.run_id
    WHERE certificate.id = certificate_id AND certificate.kind = 'certificate' AND certificate.expires_at IS NOT NULL
  );
END
$$;

CREATE INDEX ON document (expires_at) WHERE kind = 'certificate';

-- A notice that was sent when at most lead_days remained until expires_at.
CREATE TABLE sent_expiry_notice (
  document_id uuid REFERENCES document ON DELETE CASCADE,
  expires_at timestamptz,
  lead_days integer,
  PRIMARY KEY (document_id, expires_at, lead_days)
);
