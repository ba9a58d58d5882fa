import { requireRecord } from '../../server/errors.js';

/** Returns the fake server's handlers for `server.courses` and the wishlist of `account`. */
export function createCatalogueHandlers(server, account) {
  const findCourse = (courseId) => requireRecord(server.courses.find(({ id }) => id === courseId));
  const findItem = (id) => account.wishlist.find(({ courseId }) => courseId === id);
  const omitDetails = ({ descriptionHtml, runs, ...course }) => course;
  const listValues = (fieldName) => [...new Set(server.courses.map((course) => course[fieldName]))];

  return {
    'GET /courses': ({ query }) => ({
      items: server.courses.filter(({ title }) => title.includes(query.get('query') ?? '')).map(omitDetails),
      nextCursor: null,
    }),
    'GET /courses/filters': () => ({ categories: listValues('category'), cities: listValues('city') }),
    'GET /courses/:id': ({ id }) => ({ descriptionHtml: null, runs: [], ...findCourse(id) }),
    'GET /wishlist': () => ({ items: account.wishlist }),
    'PUT /wishlist/:id'({ id, query }) {
      if (findItem(id)) return;
      const item =
        query.has('restore') && account.removedItem?.courseId === id
          ? account.removedItem
          : { courseId: id, addedAt: new Date().toISOString(), course: omitDetails(findCourse(id)) };
      account.wishlist = [item, ...account.wishlist].sort((left, right) =>
        right.addedAt.localeCompare(left.addedAt),
      );
    },
    'DELETE /wishlist/:id'({ id }) {
      account.removedItem = findItem(id) ?? account.removedItem;
      account.wishlist = account.wishlist.filter(({ courseId }) => courseId !== id);
    },
  };
}
