// Wording that the status command and the staff pages share.

export function formatChangeCounts({ counts, skippedRowCount }) {
  const sumCounts = (name) =>
    Object.values(counts).reduce((sum, entry) => sum + (entry[`${name}Count`] ?? 0), 0);
  return [
    ...['created', 'updated', 'deleted', 'unchanged'].map((name) => [sumCounts(name), name]),
    [skippedRowCount, 'skipped'],
  ]
    .filter(([count]) => count > 0)
    .map((entry) => entry.join(' '));
}

export function formatEmailStatus({ backlogCount, oldestAgeSeconds, stuckCount, expiredCount, lastError }) {
  return [
    `Waiting: ${backlogCount}`,
    backlogCount > 0 && `Longest wait: ${Math.floor(oldestAgeSeconds / 60)} min`,
    stuckCount > 0 && `Stuck: ${stuckCount}`,
    expiredCount > 0 && `Given up in the last 30 days: ${expiredCount}`,
    lastError && `Last error: ${lastError}`,
  ].filter(Boolean);
}
