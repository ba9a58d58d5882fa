-- Marks the latest write to the data of one participant, of one run or of everyone. A writer inserts a row and deletes
-- the older ones that it can lock, so writers never wait for each other and every commit changes the visible set.
CREATE TABLE data_revision (
  scope_key integer,
  revision bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (scope_key, revision)
);

-- NULL stands for everyone. Hashing bounds the table and keeps ids out of it; a collision only costs a cache miss.
CREATE FUNCTION get_scope_key(scope_id uuid) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(uuid_hash(scope_id) & 1048575, -1)
$$;

CREATE FUNCTION record_revision() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- A statement that changes more rows counts as a change for everyone, which keeps large imports fast.
  max_row_count CONSTANT integer = 100;
  changed_rows jsonb[] = ARRAY(SELECT to_jsonb(changed_row) FROM changed_row LIMIT max_row_count + 1);
  fields jsonb;
  scope_ids uuid[];
BEGIN
  IF cardinality(changed_rows) = 0 THEN RETURN NULL; END IF;

  FOREACH fields IN ARRAY changed_rows LOOP
    scope_ids = scope_ids || CASE
      WHEN cardinality(changed_rows) > max_row_count OR fields ->> 'audience' IN ('all', 'marketing') THEN ARRAY[NULL]
      WHEN TG_TABLE_NAME = 'participant' THEN ARRAY[fields ->> 'id']
      WHEN TG_TABLE_NAME = 'enrolment' THEN ARRAY[fields ->> 'participant_id', fields ->> 'run_id']
      ELSE ARRAY[coalesce(fields ->> 'participant_id', fields ->> 'run_id', fields ->> 'auth_session_id')]
    END::uuid[];
  END LOOP;
  PERFORM insert_revisions(scope_ids);
  RETURN NULL;
END
$$;

CREATE FUNCTION insert_revisions(scope_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  scope_keys integer[] = ARRAY(SELECT DISTINCT get_scope_key(scope_id) FROM unnest(scope_ids) scope_id);
BEGIN
  DELETE FROM data_revision
  WHERE ctid = ANY(ARRAY(SELECT ctid FROM data_revision WHERE scope_key = ANY(scope_keys) FOR UPDATE SKIP LOCKED));
  INSERT INTO data_revision SELECT unnest(scope_keys);
END
$$;

-- Every table that a synced resource reads. A trigger with a transition table can have only one event.
DO $$
DECLARE
  statement text;
BEGIN
  FOR statement IN
    SELECT format(
      'CREATE TRIGGER record_revision_on_%1$s_%2$s AFTER %1$s ON %3$I REFERENCING %2$s TABLE AS changed_row
       EXECUTE FUNCTION record_revision()', event, transition, table_name
    )
    FROM (VALUES ('insert', 'new'), ('update', 'old'), ('update', 'new'), ('delete', 'old')) events (event, transition),
         unnest(ARRAY[
           'account', 'auth_session', 'course', 'course_listing', 'course_run', 'course_session', 'device_token',
           'document', 'enrolment', 'evaluation', 'evaluation_response', 'marketing_consent', 'message', 'message_read',
           'participant', 'question', 'venue', 'wishlist_item'
         ]) table_name
  LOOP
    EXECUTE statement;
  END LOOP;
END
$$;

-- An evaluation's isSmallGroup counts the members of its run who have a password.
CREATE FUNCTION record_run_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM insert_revisions(ARRAY(SELECT run_id FROM enrolment WHERE participant_id = NEW.participant_id));
  RETURN NULL;
END
$$;

CREATE TRIGGER record_run_revisions AFTER UPDATE OF password_hash ON account
FOR EACH ROW WHEN ((OLD.password_hash IS NULL) <> (NEW.password_hash IS NULL)) EXECUTE FUNCTION record_run_revisions();

CREATE INDEX ON course_run (served_starts_at);
