ALTER TABLE course
  -- Sanitised HTML, of which description is the plain text.
  ADD description_html text,
  -- When its rows in course_listing must be rebuilt: at its next start, or at once after a change.
  ADD listings_expire_at timestamptz NOT NULL DEFAULT '-infinity',
  DROP next_start,
  DROP next_start_time_zone;
CREATE INDEX ON course (listings_expire_at);

-- The catalogue as it is served: one row per course and city, derived by services/catalogue.js.
CREATE TABLE course_listing (
  course_id uuid REFERENCES course ON DELETE CASCADE,
  -- Orders the course's cities by next_start. Row 0 represents the course when no city is selected.
  city_index integer,
  bookable boolean NOT NULL,
  next_start timestamptz,
  next_start_time_zone text,
  title text NOT NULL,
  category text NOT NULL,
  city text NOT NULL,
  -- Hashes of category and city without case.
  category_key uuid NOT NULL,
  city_key uuid NOT NULL,
  -- The title's words, each between spaces.
  search_title text NOT NULL,
  -- The words of the course and of its cities up to this one. Its first previous_search_length characters are the
  -- previous row's search_text, so a row can tell without a join whether it is the course's first match.
  search_text text NOT NULL,
  previous_search_length integer NOT NULL,
  description text,
  PRIMARY KEY (course_id, city_index)
);
CREATE INDEX ON course_listing (coalesce(next_start, 'infinity'), title, course_id) WHERE bookable;
CREATE INDEX ON course_listing (category_key, coalesce(next_start, 'infinity'), title, course_id) WHERE bookable;
CREATE INDEX ON course_listing (city_key, coalesce(next_start, 'infinity'), title, course_id) WHERE bookable;
CREATE INDEX ON course_listing (city_key, category_key, coalesce(next_start, 'infinity'), title, course_id)
  WHERE bookable;
CREATE INDEX ON course_listing (category) WHERE bookable;
CREATE INDEX ON course_listing (city) WHERE bookable;
CREATE INDEX ON course_listing USING gin (search_title gin_trgm_ops) WITH (fastupdate = off) WHERE bookable;
CREATE INDEX ON course_listing USING gin (search_text gin_trgm_ops) WITH (fastupdate = off) WHERE bookable;

CREATE FUNCTION expire_listings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  course_ids uuid[];
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'course' THEN course_ids = ARRAY[NEW.id];
    WHEN 'course_run' THEN course_ids = ARRAY[OLD.course_id, NEW.course_id];
    WHEN 'venue' THEN course_ids = ARRAY(
      SELECT course_id FROM course_run WHERE venue_id = NEW.id AND served_ends_at >= now() - interval '1 day'
    );
  END CASE;
  UPDATE course SET listings_expire_at = '-infinity' WHERE id = ANY(course_ids) AND listings_expire_at <> '-infinity';
  RETURN NULL;
END
$$;
CREATE INDEX ON course_run (venue_id, served_ends_at);

CREATE TRIGGER expire_listings AFTER UPDATE OF title, description, category, city, bookable, announced_start ON course
FOR EACH ROW EXECUTE FUNCTION expire_listings();
CREATE TRIGGER expire_listings AFTER INSERT OR UPDATE OR DELETE ON course_run
FOR EACH ROW EXECUTE FUNCTION expire_listings();
CREATE TRIGGER expire_listings AFTER UPDATE ON venue
FOR EACH ROW WHEN ((OLD.city, OLD.time_zone) IS DISTINCT FROM (NEW.city, NEW.time_zone))
EXECUTE FUNCTION expire_listings();
