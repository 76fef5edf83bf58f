/** Waits for other library writers and blocks them until the transaction ends. */
export async function lockLibrary(client) {
  await client.query('SELECT version FROM library_version FOR UPDATE');
}

/** Returns the new version. Takes the same row lock as lockLibrary. */
export async function incrementLibraryVersion(client) {
  const { rows } = await client.query(
    'UPDATE library_version SET version = version + 1, updated_at = now() RETURNING version',
  );
  return rows[0].version;
}
