import { DateTime } from 'luxon';

const DATE_FORMAT = 'ccc d LLL yyyy';
const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

const convertToLocalTime = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone, locale: 'en-US' });

export const formatNumber = (number) => numberFormat.format(number);
export const formatCount = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
export const capitaliseText = (text) => text[0].toUpperCase() + text.slice(1);
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const formatDate = (instant, timeZone, format = DATE_FORMAT) =>
  convertToLocalTime(instant, timeZone).toFormat(format);
export const formatInstant = (instant, timeZone) => formatDate(instant, timeZone, `${DATE_FORMAT}, HH:mm`);

export function formatDateSpan({ startsAt, endsAt, timeZone }) {
  // An interval that ends at midnight does not extend to that day.
  const [start, end] = [startsAt, new Date(endsAt) - 1].map((instant) =>
    convertToLocalTime(instant, timeZone),
  );
  if (start.toISODate() === end.toISODate()) return start.toFormat(DATE_FORMAT);
  return `${start.toFormat(start.year === end.year ? 'ccc d LLL' : DATE_FORMAT)} – ${end.toFormat(DATE_FORMAT)}`;
}

export function formatTimeSpan({ startsAt, endsAt, timeZone }) {
  const [startTime, endTime] = [startsAt, endsAt].map((instant) => formatDate(instant, timeZone, 'HH:mm'));
  if (startTime === '00:00' && endTime === '23:59') return formatDateSpan({ startsAt, endsAt, timeZone });
  const isSameDay = formatDate(startsAt, timeZone) === formatDate(endsAt, timeZone);
  const start = formatInstant(startsAt, timeZone);
  // The word joiner keeps both times on one line.
  return isSameDay ? `${start}–\u2060${endTime}` : `${start} – ${formatInstant(endsAt, timeZone)}`;
}
