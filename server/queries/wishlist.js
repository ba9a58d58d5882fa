import { buildCourseQuery } from './courses.js';
import { queryJsonList } from './jsonLists.js';

export const LIST_WISHLIST = {
  name: 'list_wishlist',
  text: `
    SELECT course_id AS "courseId", format_instant(added_at) AS "addedAt",
           (SELECT fields FROM (${buildCourseQuery('wishlist_item.course_id')}) fields) AS course
    FROM wishlist_item WHERE participant_id = $1 ORDER BY added_at DESC, course_id`,
};

export function listWishlistAsJson(database, participantId) {
  return queryJsonList(database, LIST_WISHLIST, [participantId]);
}

export async function insertWishlistItem(database, participantId, courseId) {
  const text = 'INSERT INTO wishlist_item (participant_id, course_id) VALUES ($1, $2) ON CONFLICT DO NOTHING';
  await database.query({ name: 'insert_wishlist_item', text }, [participantId, courseId]);
}

export async function deleteWishlistItem(database, participantId, courseId) {
  const text = `
    WITH removed AS (
      DELETE FROM wishlist_item WHERE participant_id = $1 AND course_id = $2
      RETURNING participant_id, course_id, added_at
    )
    INSERT INTO wishlist_removal SELECT * FROM removed
    ON CONFLICT (participant_id) DO UPDATE SET course_id = excluded.course_id, added_at = excluded.added_at`;
  await database.query({ name: 'delete_wishlist_item', text }, [participantId, courseId]);
}

/** Undoes the latest removal by `participantId`, if that was of `courseId`. */
export async function restoreWishlistItem(database, participantId, courseId) {
  const text = `
    WITH restored AS (DELETE FROM wishlist_removal WHERE participant_id = $1 AND course_id = $2 RETURNING *)
    INSERT INTO wishlist_item (participant_id, course_id, added_at) SELECT * FROM restored ON CONFLICT DO NOTHING`;
  await database.query({ name: 'restore_wishlist_item', text }, [participantId, courseId]);
}
