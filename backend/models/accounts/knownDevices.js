export async function insertKnownDevice(database, { userId, deviceKey }) {
  await database.query(
    'INSERT INTO known_devices (user_id, device_key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, deviceKey],
  );
}

export async function isKnownDevice(database, deviceKey) {
  const { rowCount } = await database.query('SELECT FROM known_devices WHERE device_key = $1', [
    deviceKey,
  ]);
  return rowCount > 0;
}

export async function deleteKnownDevices(database, userId) {
  await database.query('DELETE FROM known_devices WHERE user_id = $1', [userId]);
}
