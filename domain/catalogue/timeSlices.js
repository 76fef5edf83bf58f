// Browsers and phones pause for 4 to 16 ms between tasks, so shorter slices waste much of the time.
const DEFAULT_SLICE_DURATION_MS = 40;
// Reading the clock costs more than a typical item does.
const DEFAULT_ITEMS_PER_CLOCK_READ = 32;

function waitForTimer() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Splits long work into tasks of about `sliceDurationMs`, so input and requests get a turn. */
export function createTimeSlicer({
  sliceDurationMs = DEFAULT_SLICE_DURATION_MS,
  waitForNextTask = waitForTimer,
} = {}) {
  let deadline = performance.now() + sliceDurationMs;

  async function yieldIfDue() {
    if (performance.now() < deadline) return;
    await waitForNextTask();
    deadline = performance.now() + sliceDurationMs;
  }

  /** Set `itemsPerClockRead` to 1 where a single one of `items` can take milliseconds. */
  async function forEach(
    items,
    callback,
    { itemsPerClockRead = DEFAULT_ITEMS_PER_CLOCK_READ } = {},
  ) {
    let index = 0;
    function visitUntilDeadline() {
      do {
        const end = Math.min(index + itemsPerClockRead, items.length);
        for (; index < end; index += 1) callback(items[index], index);
      } while (index < items.length && performance.now() < deadline);
    }

    while (index < items.length) {
      visitUntilDeadline();
      await yieldIfDue();
    }
  }

  return { forEach, yieldIfDue };
}
