const TIMEOUT_MS = 10_000;

export type Fetch = (url: string, init: { signal: AbortSignal }) => Promise<Response>;

/** One try, abandoned after 10 s. The timer runs until the whole body is read. */
export async function getJson(
  fetch: Fetch,
  address: string,
  query: Record<string, string>,
  controller: AbortController = new AbortController(),
): Promise<unknown> {
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const url = `${address}?${new URLSearchParams(query)}`;
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`${address} answered ${response.status}`);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}
