// Small enough for a socket's send buffer, so that sending a batch does not wait for the server.
const BATCH_SIZE = 400;

/** Writes `items` in order. `createRow` converts one batch while PostgreSQL writes the one before. */
export async function writeInBatches(items, writeRows, createRow = (item) => item) {
  let pendingWrite;
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const rows = items.slice(start, start + BATCH_SIZE).map(createRow);
    await pendingWrite;
    pendingWrite = writeRows(rows);
  }
  await pendingWrite;
}
