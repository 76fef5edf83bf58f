import { unescape as decodeUrlComponent } from 'node:querystring';
import { assertFileSize, findKindByMediaType, findKindByName, findKindByUrl } from './fileKinds.js';
import { UnreadableFileError } from './unreadableFileError.js';

const REQUEST_OPTIONS = {
  headers: { 'user-agent': 'Crossbench motion importer' },
  timeout: { connect: 15_000, socket: 60_000, request: 600_000 },
  retry: { limit: 0 },
  maxRedirects: 5,
};

/** Returns a name for `url` without its credentials, directories or query, which may be secret. */
export function getUrlDisplayName(url) {
  const fileName = decodeUrlComponent(url.pathname.split('/').at(-1));
  return findKindByName(fileName) ? `${url.hostname}/${fileName}` : url.hostname;
}

// got's own messages quote the whole URL.
function describeRequestFailure(error) {
  return error.name === 'HTTPError'
    ? `the server answered with HTTP status ${error.response.statusCode}.`
    : `the download failed (${error.code}).`;
}

/** Returns the file at an operator's `url`, as loadFile does. Private addresses are allowed. */
export async function downloadFile(url) {
  // Loaded on demand to keep the command's start-up short.
  const { got, RequestError } = await import('got');
  const stream = got.stream(url.href, REQUEST_OPTIONS);
  const chunks = [];
  let byteCount = 0;
  try {
    for await (const chunk of stream) {
      byteCount += chunk.length;
      assertFileSize(Math.max(byteCount, stream.downloadProgress.total ?? 0));
      chunks.push(chunk);
    }
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    throw new UnreadableFileError(describeRequestFailure(error));
  }
  return {
    name: getUrlDisplayName(url),
    location: url.origin + url.pathname + url.search,
    kind:
      findKindByUrl(url) ?? findKindByMediaType(stream.response.headers['content-type']) ?? 'text',
    bytes: Buffer.concat(chunks),
  };
}
