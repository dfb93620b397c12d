import { setTimeout } from 'node:timers/promises';

/** Waits until `look` gives something, and gives that. */
export async function until(what, look, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await setTimeout(15);
  }
}
