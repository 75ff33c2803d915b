import { REQUEST_TIMEOUT_MS } from '@/constants/limits';

const PHOTO_TIMEOUT_MS = 120_000;

/** The SDK keeps only the message of a failed fetch, so this is how a timeout is recognised. */
export const TIMED_OUT = 'The request timed out';

/** `fetch` that gives up: quickly for data, and patiently for a photo on a slow connection. */
export const timedFetch: typeof fetch = async (input, init) => {
  const limit = String(input).includes('/storage/') ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), limit);
  try {
    return await fetch(input, { ...init, signal: controller.signal });
  } catch (error) {
    throw controller.signal.aborted ? new Error(TIMED_OUT) : error;
  } finally {
    clearTimeout(timer);
  }
};
