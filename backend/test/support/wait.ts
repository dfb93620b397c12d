import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(description, getValue, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    await sleep(15);
  }
}
