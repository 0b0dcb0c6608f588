import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `predicate` until it returns a truthy value. */
export async function waitUntil(predicate: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
