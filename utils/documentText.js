import { RENEWAL_PERIOD_DAYS } from './domain/limits';
import { countDaysUntil, formatDay } from './scheduleText';

const FILE_TYPES = [
  { pattern: /^(docx?|odt|rtf)$/, icon: 'document-text-outline', labelKey: 'documents.textDocument' },
  { pattern: /^(pptx?|odp)$/, icon: 'easel-outline', labelKey: 'documents.presentation' },
  { pattern: /^(xlsx?|ods)$/, icon: 'grid-outline', labelKey: 'documents.spreadsheet' },
  { pattern: /^(png|jpe?g|gif|webp|svg)$/, icon: 'image-outline' },
  { pattern: /^(mp4|mov|webm|mp3|m4a)$/, icon: 'play-circle-outline' },
];

export function describeFileType({ t }, { fileExtension }) {
  const extension = fileExtension.slice(1);
  const fileType = FILE_TYPES.find(({ pattern }) => pattern.test(extension));
  return {
    icon: fileType?.icon ?? 'document-text-outline',
    label: fileType?.labelKey ? t(fileType.labelKey) : extension.toUpperCase() || t('documents.file'),
  };
}

/** Returns the `text` and `color` for a certificate that expires at `expiresAt`, a day in `timeZone`. */
export function describeExpiry(i18n, expiresAt, nowMs, timeZone) {
  const { t } = i18n;
  const day = formatDay(i18n, expiresAt, nowMs, { timeZone, omittedYear: null });
  if (Date.parse(expiresAt) < nowMs) return { text: t('certificates.expired', { day }), color: 'error' };
  const dayCount = countDaysUntil(expiresAt, nowMs, timeZone);
  if (dayCount > RENEWAL_PERIOD_DAYS) {
    return { text: t('certificates.validUntil', { day }), color: 'textSecondary' };
  }
  const dayKey = ['certificates.expiresToday', 'certificates.expiresTomorrow'][dayCount];
  return { text: t(dayKey ?? 'certificates.expiresInDays', { count: dayCount }), color: 'warning' };
}
