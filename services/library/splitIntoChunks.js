// Short enough that parsing, reading or writing one chunk never blocks the screen.
const MIN_CHUNK_LENGTH = 500_000;

/** Splits `text` after line ends only, so that no chunk ends inside a surrogate pair. */
export function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const lineEndIndex = text.indexOf('\n', start + MIN_CHUNK_LENGTH);
    const end = lineEndIndex === -1 ? text.length : lineEndIndex + 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
