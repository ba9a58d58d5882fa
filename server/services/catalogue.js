import { DateTime } from 'luxon';
import { listFilterSpellings } from '../queries/courses.js';
import { publishSyncRequired } from '../queries/events.js';
import { listExpiredCourses, replaceListings } from '../queries/listings.js';
import { buildFilterKey, buildSearchTitle, listSearchWords } from '../searchText.js';

const BATCH_SIZE = 1000;
const collator = new Intl.Collator('en');

/** Adds `expiresAt`, when a start stops being ahead. A date without a time is stored as midnight and lasts the day. */
function addExpiry({ startsAt, timeZone, city }) {
  const start = DateTime.fromJSDate(new Date(startsAt), { zone: timeZone });
  const isDateOnly = start.equals(start.startOf('day'));
  return { startsAt, timeZone, city, expiresAt: (isDateOnly ? start.endOf('day') : start).toJSDate() };
}

function listUpcomingStarts({ runStarts, announcedStart, city, now }, providerTimeZone) {
  const starts = runStarts.map(addExpiry).filter((start) => start.expiresAt > now);
  const announced =
    announcedStart && addExpiry({ startsAt: announcedStart, timeZone: providerTimeZone, city });
  // An imported nextStart that does not precede every run repeats one of them, without that run's city.
  const isFirst =
    announced?.expiresAt > now && starts.every((start) => announced.expiresAt < new Date(start.startsAt));
  return isFirst ? [announced, ...starts] : starts;
}

/** Returns the first of `values` for each key. */
function removeDuplicates(values, getKey) {
  const keys = new Set();
  return values.filter((value) => {
    const key = getKey(value);
    return !keys.has(key) && keys.add(key);
  });
}

function buildListings(course, providerTimeZone) {
  const { id, title, description, category, bookable } = course;
  const starts = removeDuplicates(listUpcomingStarts(course, providerTimeZone), ({ city }) =>
    buildFilterKey(city),
  );
  const listedStarts = starts.length > 0 ? starts : [{ city: course.city }];
  const cities = listedStarts.map((start) => start.city);
  const searchTexts = cities.map((_, index) =>
    listSearchWords([title, description, category, ...cities.slice(0, index + 1)].join(' ')).join(' '),
  );
  const listings = listedStarts.map(({ city, startsAt, timeZone }, index) => ({
    course_id: id,
    city_index: index,
    bookable,
    next_start: startsAt,
    next_start_time_zone: timeZone,
    title,
    description,
    category,
    city,
    category_key: buildFilterKey(category),
    city_key: buildFilterKey(city),
    search_title: buildSearchTitle(title),
    search_text: searchTexts[index],
    previous_search_length: [...(searchTexts[index - 1] ?? '')].length,
  }));
  const [expiresAt = null] = starts.map((start) => start.expiresAt).sort((left, right) => left - right);
  return { id, expiresAt, listings };
}

/** Rebuilds the listings of each course that has changed or started. `transaction` must hold the import lock. */
export async function refreshCatalogue(transaction, providerTimeZone) {
  const courses = await listExpiredCourses(transaction, BATCH_SIZE);
  if (courses.length === 0) return;
  await replaceListings(
    transaction,
    courses.map((course) => buildListings(course, providerTimeZone)),
  );
  await publishSyncRequired(transaction, { wishlistCourseIds: courses.map((course) => course.id) });
  if (courses.length === BATCH_SIZE) return refreshCatalogue(transaction, providerTimeZone);
}

const hasMixedCase = (name) => name !== name.toLowerCase() && name !== name.toUpperCase();

/** Returns the `categories` and `cities` of bookable courses in alphabetical order, each in one spelling. */
export async function listCourseFilters(database) {
  const listOptions = (spellings) =>
    removeDuplicates(
      spellings.sort((left, right) => hasMixedCase(right) - hasMixedCase(left)),
      buildFilterKey,
    ).sort(collator.compare);
  const { categories, cities } = await listFilterSpellings(database);
  return { categories: listOptions(categories), cities: listOptions(cities) };
}
