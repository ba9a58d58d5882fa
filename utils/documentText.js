import { RENEWAL_PERIOD_DAYS } from './domain/limits';
import { countDaysUntil, formatDay } from './scheduleText';

export const DOWNLOAD_FAILURE_MESSAGE = 'Could not get this document. Check your connection and free space.';
export const OUTDATED_FILE_MESSAGE = 'This is an earlier version. Go online to get the new one.';

const FILE_TYPES = [
  { pattern: /^(docx?|odt|rtf)$/, icon: 'document-text-outline', label: 'Word' },
  { pattern: /^(pptx?|odp)$/, icon: 'easel-outline', label: 'PowerPoint' },
  { pattern: /^(xlsx?|ods)$/, icon: 'grid-outline', label: 'Excel' },
  { pattern: /^(png|jpe?g|gif|webp|svg)$/, icon: 'image-outline' },
  { pattern: /^(mp4|mov|webm|mp3|m4a)$/, icon: 'play-circle-outline' },
];

export function describeFileType({ fileExtension }) {
  const extension = fileExtension.slice(1);
  const fileType = FILE_TYPES.find(({ pattern }) => pattern.test(extension));
  return {
    icon: fileType?.icon ?? 'document-text-outline',
    label: fileType?.label ?? (extension.toUpperCase() || 'File'),
  };
}

export function formatFileSize(sizeBytes) {
  if (sizeBytes <= 999_000) return `${Math.ceil(sizeBytes / 1e3)} kB`;
  const [size, unit] = sizeBytes < 999_500_000 ? [sizeBytes / 1e6, 'MB'] : [sizeBytes / 1e9, 'GB'];
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`;
}

/** Returns the `text` and `color` for a certificate that expires at `expiresAt`, a day in `timeZone`. */
export function describeExpiry(expiresAt, nowMs, timeZone) {
  const day = formatDay(expiresAt, nowMs, { timeZone, omittedYear: null });
  if (Date.parse(expiresAt) < nowMs) return { text: `Expired ${day}`, color: 'error' };
  const dayCount = countDaysUntil(expiresAt, nowMs, timeZone);
  if (dayCount > RENEWAL_PERIOD_DAYS) return { text: `Valid until ${day}`, color: 'textSecondary' };
  return { text: `Expires ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}`, color: 'warning' };
}
