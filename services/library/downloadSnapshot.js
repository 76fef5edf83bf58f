import { splitIntoChunks } from './splitIntoChunks';

const STALL_TIMEOUT_MS = 30_000;

/** Resolves to the download's size on the wire, in bytes. */
export async function fetchDownloadSize(api) {
  const response = await fetch(`${api.baseUrl}/library`, { method: 'HEAD' });
  if (!response.ok) throw new Error(`HEAD /library answered status ${response.status}`);
  return Number(response.headers.get('Content-Length'));
}

/**
 * Resolves to { chunks, etag, byteCount }, or to null while `etag` is current. It uses
 * XMLHttpRequest because React Native's fetch reports no progress.
 */
export function downloadSnapshot(api, { etag, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new globalThis.XMLHttpRequest();
    const getByteCount = () => Number(request.getResponseHeader('X-Decoded-Length'));
    let stallTimeout;
    function restartStallTimeout() {
      clearTimeout(stallTimeout);
      stallTimeout = setTimeout(() => request.abort(), STALL_TIMEOUT_MS);
    }

    request.addEventListener('progress', ({ loaded }) => {
      restartStallTimeout();
      if (request.status !== 200) return;
      // On Android, React Native never advances `loaded` for a text response.
      const receivedLength = loaded > 0 ? loaded : request.responseText.length;
      onProgress(receivedLength / getByteCount());
    });
    request.addEventListener('load', () => {
      if (request.status === 304) resolve(null);
      if (request.status !== 200) return;
      onProgress(1);
      resolve({
        chunks: splitIntoChunks(request.responseText),
        etag: request.getResponseHeader('ETag'),
        byteCount: getByteCount(),
      });
    });
    request.addEventListener('loadend', () => {
      clearTimeout(stallTimeout);
      reject(new Error(`GET /library ended with status ${request.status} and no complete body`));
    });

    request.open('GET', `${api.baseUrl}/library`);
    if (etag) request.setRequestHeader('If-None-Match', etag);
    request.send();
    restartStallTimeout();
  });
}
