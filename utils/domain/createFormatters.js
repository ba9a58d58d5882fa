// Every `wallClock` here is a result of getWallClock. Hermes has no formatRange and no reliable formatToParts.

const AFTERNOON_WALL_CLOCK = new Date(Date.UTC(2000, 0, 1, 13));

/** Returns a function that calls `createValue` once per argument. Creating an Intl object is slow. */
function memoise(createValue) {
  const valuesByKey = new Map();
  return (key) => valuesByKey.get(key) ?? valuesByKey.set(key, createValue(key)).get(key);
}

function resolveFormatLocale(language, region) {
  const locale = region ? `${language}-${region}` : language;
  if (language !== 'en') return locale;
  // Intl treats English without a region that it knows as American. Most other regions put the day first.
  return /^en-[A-Z\d]/.test(new Intl.DateTimeFormat(locale).resolvedOptions().locale) ? locale : 'en-GB';
}

// ICU versions differ in "Thursday, 9 Sept" and "Thursday 9 Sep", so a phone and the server would too.
const normaliseEnglishDate = (text) => text.replace(/day, (?=\d)/, 'day ').replace(/\bSept\b/, 'Sep');

/** Creates the functions that format and sort for a result of parseLocale. `hourCycle` overrides the region's clock. */
export function createFormatters({ language, region, hourCycle }) {
  const getLocale = memoise(() => resolveFormatLocale(language, region));
  const createDateFormat = (options) => new Intl.DateTimeFormat(getLocale(), { ...options, timeZone: 'UTC' });
  const getDateFormat = memoise((fields) => {
    const [weekday, day, month, year] = fields.split(',').map((field) => field || undefined);
    return createDateFormat({ weekday, day, month, year });
  });
  const getClockFormat = memoise(() => {
    const has24Hours = hourCycle
      ? hourCycle === 'h23'
      : createDateFormat({ hour: 'numeric' }).format(AFTERNOON_WALL_CLOCK).includes('13');
    return createDateFormat({
      ...(has24Hours ? { hour: '2-digit', hourCycle: 'h23' } : { hour: 'numeric', hourCycle: 'h12' }),
      minute: '2-digit',
    });
  });
  const getNumberFormat = memoise(() => new Intl.NumberFormat(getLocale()));
  const getCollator = memoise(() => new Intl.Collator(getLocale(), { numeric: true }));

  function formatFields(wallClock, { weekday, day, month, year }) {
    const text = getDateFormat([weekday, day, month, year].join()).format(wallClock);
    return language === 'en' ? normaliseEnglishDate(text) : text;
  }

  /** Formats `wallClock` as "9 March 2027". The year is left out when it equals `omittedYear`. */
  function formatDate(wallClock, { omittedYear, hasWeekday = false, isShort = false } = {}) {
    return formatFields(wallClock, {
      weekday: hasWeekday ? 'long' : undefined,
      day: 'numeric',
      month: isShort ? 'short' : 'long',
      year: wallClock.getUTCFullYear() === omittedYear ? undefined : 'numeric',
    });
  }

  /** Formats the days from `first` to `last` as "9–11 March" or "March 9–11", with the `options` of formatDate. */
  function formatDateRange(first, last, options = {}) {
    const lastText = formatDate(last, options);
    if (first.getUTCFullYear() !== last.getUTCFullYear()) {
      return `${formatDate(first, options)} – ${lastText}`;
    }
    if (first.getUTCMonth() === last.getUTCMonth()) {
      if (first.getUTCDate() === last.getUTCDate()) return lastText;
      // The group repeats an ordinal's full stop, as in "9.–11. März".
      const lastDayPattern = new RegExp(`\\b0?${last.getUTCDate()}\\b(\\.?)`);
      if (!options.hasWeekday) return lastText.replace(lastDayPattern, `${first.getUTCDate()}$1–$&`);
    }
    return `${formatDate(first, { ...options, omittedYear: first.getUTCFullYear() })} – ${lastText}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatShortMonth: (wallClock) => formatFields(wallClock, { month: 'short' }),
    // Some engines write midnight as hour 24.
    formatClock: (wallClock) => getClockFormat().format(wallClock).replace(/^24/, '00'),
    formatNumber: (number) => getNumberFormat().format(number),
    /** Compares alphabetically, with "Module 2" before "Module 10". */
    compareTexts: (left, right) => getCollator().compare(left, right),
  };
}
