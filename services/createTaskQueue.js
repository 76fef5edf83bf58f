/** Returns `enqueueTask(task)`, which runs tasks one at a time and settles as `task()` does. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastResult.then(() => task());
    lastResult = result.catch(() => {});
    return result;
  };
}
