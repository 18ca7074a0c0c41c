import { DatasetError } from './dataset-error';

const DOWNLOAD_TIMEOUT_MS = 180_000;

export async function downloadFile<Content>(
  url: string,
  parseBody: (body: Buffer) => Content,
  appKey?: string
): Promise<Content> {
  // The error names `url`, so the key is added to a copy.
  const requestUrl = new URL(url);
  if (appKey) requestUrl.searchParams.set('app_key', appKey);
  try {
    const response = await fetch(requestUrl.href, {
      headers: { 'User-Agent': 'Liftline' },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return parseBody(Buffer.from(await response.arrayBuffer()));
  } catch (cause) {
    throw new DatasetError(`Cannot download ${url}: ${String(cause)}`, {
      cause,
    });
  }
}

export function downloadJson(url: string, appKey?: string): Promise<unknown> {
  return downloadFile(
    url,
    (body): unknown => JSON.parse(body.toString()),
    appKey
  );
}
