/** Returns `documents` by name, with "Module 2" before "Module 10". */
export function sortByName(i18n, documents) {
  return [...documents].sort((left, right) => i18n.compareTexts(left.name, right.name));
}

/** Returns `certificates` newest first, with those that have expired at `nowMs` or been renewed at the end. */
export function sortCertificates(i18n, certificates, nowMs) {
  const isSuperseded = ({ expiresAt, renewal }) => Date.parse(expiresAt) < nowMs || renewal === 'renewed';
  return [...certificates].sort(
    (left, right) =>
      isSuperseded(left) - isSuperseded(right) ||
      Date.parse(right.publishedAt) - Date.parse(left.publishedAt) ||
      i18n.compareTexts(left.name, right.name),
  );
}
