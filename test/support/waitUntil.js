import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `readValue` until it returns a truthy value. `timeoutMs` only bounds a failing test. */
export async function waitUntil(readValue, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${readValue}`);
}
