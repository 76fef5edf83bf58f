export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}
