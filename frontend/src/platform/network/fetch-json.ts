import { OfflineError } from '../errors';

/** Throws `OfflineError` unless a JSON response, of any status, arrives within `timeoutMs`. */
export async function fetchJson(
  url: string,
  options: RequestInit,
  timeoutMs: number,
): Promise<{ status: number; json: unknown }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    return { status: response.status, json: await response.json() };
  } catch (cause) {
    throw new OfflineError('The request received no JSON response.', { cause });
  } finally {
    clearTimeout(timer);
  }
}
