-- Imports report their changes themselves, so nothing reads when an enrolment became active.
CREATE OR REPLACE FUNCTION set_active_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.active_until = CASE
    WHEN NEW.status <> 'cancelled' THEN 'infinity'
    WHEN TG_OP = 'INSERT' THEN '-infinity'
    ELSE now()
  END;
  RETURN NEW;
END
$$;

ALTER TABLE enrolment DROP active_since;

-- The catalogue keeps its own search text, which imports no longer write.
ALTER TABLE course DROP search_text;
