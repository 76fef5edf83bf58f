/**
 * Creates the clock that a round's timestamps refer to, in whole milliseconds that never decrease.
 *
 * In the foreground it follows monotonic time, which a change of the device's date cannot move.
 * Monotonic time stops while a device sleeps and restarts with the process, so in the background,
 * and since the `checkpoint` of an earlier launch, it follows wall time.
 */
export function createRoundClock({ readMonotonicTime, readWallTime }, checkpoint) {
  let readSourceTime = readWallTime;
  let lastSourceTime = checkpoint?.wallTime ?? readWallTime();
  let time = checkpoint?.time ?? 0;

  function readTime() {
    const sourceTime = readSourceTime();
    time += Math.max(sourceTime - lastSourceTime, 0);
    lastSourceTime = sourceTime;
    return Math.round(time);
  }

  function setForeground(isForeground) {
    readTime();
    readSourceTime = isForeground ? readMonotonicTime : readWallTime;
    lastSourceTime = readSourceTime();
  }

  function createCheckpoint() {
    return { time: readTime(), wallTime: readWallTime() };
  }

  return { readTime, setForeground, createCheckpoint };
}
