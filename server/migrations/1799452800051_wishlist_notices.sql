-- The bookable courses that had a future date when wishlists were last checked.
CREATE TABLE dated_course (course_id uuid PRIMARY KEY REFERENCES course ON DELETE CASCADE);

INSERT INTO dated_course
SELECT id FROM course
WHERE bookable AND (
  announced_start > now() - interval '1 day' OR EXISTS (
    SELECT FROM course_run
    WHERE course_id = course.id AND course_run.bookable AND NOT cancelled AND served_starts_at > now() - interval '1 day'
  )
);

CREATE INDEX ON wishlist_item (course_id);
