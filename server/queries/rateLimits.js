export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limit WHERE expire < $1', [Date.now()]);
}
