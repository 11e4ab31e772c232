const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Calls callback after delayMs. Returns the function that cancels the timer. */
export type StartTimer = (callback: () => void, delayMs: number) => () => void;

export const startTimeout: StartTimer = (callback, delayMs) => {
  const timeoutId = setTimeout(callback, delayMs);
  return () => clearTimeout(timeoutId);
};

/** Doubles with failureCount. The jitter keeps clients from returning together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
