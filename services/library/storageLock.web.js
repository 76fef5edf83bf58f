/** Runs `operation` while no other tab uses the stored copy. Plain HTTP pages have no Web Locks. */
export function runWithStorageLock(operation) {
  return navigator.locks ? navigator.locks.request('crossbench-library', operation) : operation();
}
