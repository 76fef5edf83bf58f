// Small enough for a socket's send buffer, so that sending a batch does not wait for the server.
const BATCH_SIZE = 400;

export function* splitIntoBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
