const SLICE_DURATION_MS = 20;

/** Splits long work into tasks of about SLICE_DURATION_MS, so that input and requests get a turn. */
export function createTimeSlicer() {
  let deadline = performance.now() + SLICE_DURATION_MS;

  return {
    async forEach(items, callback) {
      let index = 0;
      for (const item of items) {
        callback(item, index);
        index += 1;
        if (performance.now() > deadline) {
          await new Promise((resolve) => setTimeout(resolve, 0));
          deadline = performance.now() + SLICE_DURATION_MS;
        }
      }
    },
  };
}
