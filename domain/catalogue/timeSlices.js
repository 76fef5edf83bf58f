// Browsers and phones pause for 4 to 16 ms between tasks, so shorter slices waste much of the time.
const DEFAULT_SLICE_DURATION_MS = 40;

/** Splits long work into tasks of about `sliceDurationMs`, so input and requests get a turn. */
export function createTimeSlicer(sliceDurationMs = DEFAULT_SLICE_DURATION_MS) {
  let deadline = performance.now() + sliceDurationMs;

  return {
    async forEach(items, callback) {
      let index = 0;
      for (const item of items) {
        callback(item, index);
        index += 1;
        if (performance.now() > deadline) {
          await new Promise((resolve) => setTimeout(resolve, 0));
          deadline = performance.now() + sliceDurationMs;
        }
      }
    },
  };
}
