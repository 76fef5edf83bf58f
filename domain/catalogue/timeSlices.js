// Browsers and phones pause for 4 to 16 ms between tasks, so shorter slices waste much of the time.
const DEFAULT_SLICE_DURATION_MS = 40;
// Reading the clock costs more than a typical item does.
const ITEMS_PER_CLOCK_READ = 32;

function visitBatch(items, start, callback) {
  const end = Math.min(start + ITEMS_PER_CLOCK_READ, items.length);
  for (let index = start; index < end; index += 1) callback(items[index], index);
}

/** Splits long work into tasks of about `sliceDurationMs`, so input and requests get a turn. */
export function createTimeSlicer(sliceDurationMs = DEFAULT_SLICE_DURATION_MS) {
  let deadline = performance.now() + sliceDurationMs;

  async function yieldIfDue() {
    if (performance.now() < deadline) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = performance.now() + sliceDurationMs;
  }

  /** For `items` that take microseconds each. After a slower step, await yieldIfDue. */
  async function forEach(items, callback) {
    for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_READ) {
      visitBatch(items, start, callback);
      await yieldIfDue();
    }
  }

  return { forEach, yieldIfDue };
}
