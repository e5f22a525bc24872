import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and returns its first truthy result. `description` names the condition in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined | false>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout of ${timeoutMs} ms while waiting until ${description}.`);
}
