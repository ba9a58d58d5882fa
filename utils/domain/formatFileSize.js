export function formatFileSize({ formatNumber, t }, sizeBytes) {
  if (sizeBytes <= 999_000) {
    return t('documents.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / 1e3)) });
  }
  const [size, unitKey] =
    sizeBytes < 999_500_000
      ? [sizeBytes / 1e6, 'documents.megabytes']
      : [sizeBytes / 1e9, 'documents.gigabytes'];
  return t(unitKey, { size: formatNumber(Number(size.toFixed(size < 10 ? 1 : 0))) });
}
