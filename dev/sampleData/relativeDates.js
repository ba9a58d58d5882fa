import { DateTime } from 'luxon';
import { SAMPLE_PROVIDER_SETTINGS } from '../backend/settings.js';

/** Formats the day `dayOffset` days from today as an import cell, with the local `time` when one is given. */
export function formatRelativeDate(dayOffset, time) {
  const date = DateTime.now()
    .setZone(SAMPLE_PROVIDER_SETTINGS.PROVIDER_TIME_ZONE)
    .plus({ days: dayOffset })
    .toISODate();
  return time ? `${date}T${time}` : date;
}
