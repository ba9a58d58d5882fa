/** Returns one row per wishlist item whose course has got a date since the last call. */
export function claimNewlyDatedWishlistItems(transaction) {
  return transaction.queryRows(
    `WITH listing AS (
       SELECT course_id, next_start, next_start_time_zone, city FROM course_listing
       WHERE bookable AND city_index = 0 AND next_start IS NOT NULL
     ),
     undated AS (DELETE FROM dated_course WHERE NOT EXISTS (SELECT FROM listing WHERE course_id = dated_course.course_id)),
     dated AS (INSERT INTO dated_course SELECT course_id FROM listing EXCEPT TABLE dated_course RETURNING course_id)
     SELECT participant_id AS "participantId", course_id AS "courseId", format_instant(next_start) AS "startsAt",
            next_start_time_zone AS "timeZone", city
     FROM dated JOIN listing USING (course_id) JOIN wishlist_item USING (course_id)`,
  );
}
