-- Each participant's latest removal, from which Undo restores the position, and a course that is no longer bookable.
CREATE TABLE wishlist_removal (
  participant_id uuid PRIMARY KEY REFERENCES participant ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES course,
  added_at timestamptz NOT NULL
);
