-- Imports remove the apostrophe with which an export marks an id such as '007 as text. Version 1.0.0 stored it, so
-- the next import would otherwise duplicate those records.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY[
    'participant', 'venue', 'course', 'course_run', 'course_session', 'document', 'message', 'evaluation'
  ] LOOP
    EXECUTE format(
      'UPDATE %1$I marked SET external_id = substr(external_id, 2)
       WHERE external_id ~ %2$L AND NOT EXISTS (SELECT FROM %1$I WHERE external_id = substr(marked.external_id, 2))',
      table_name, '^''[0-9=+@-]'
    );
  END LOOP;
END $$;

WITH renamed AS (
  UPDATE evaluation_form marked SET id = substr(id, 2)
  WHERE id ~ '^''[0-9=+@-]' AND NOT EXISTS (SELECT FROM evaluation_form WHERE id = substr(marked.id, 2))
  RETURNING id
),
moved_question AS (UPDATE question SET form_id = renamed.id FROM renamed WHERE form_id = '''' || renamed.id)
UPDATE evaluation SET form_id = renamed.id FROM renamed WHERE form_id = '''' || renamed.id;

-- Later migrations run in this transaction, and cannot alter a table that has a pending constraint check.
SET CONSTRAINTS ALL IMMEDIATE;
