import fc from 'fast-check';

const MAX_REQUEST_INDEX = 10;
const JSON_VALUE = /(?<=":)(?:"(?:[^"\\]|\\.)*"|\d+|true|false|null)/g;
const FRAGMENTS = [
  '<',
  '</div>',
  '"',
  ']',
  '\0',
  '\u001b[2J',
  '&#0;',
  '&#xD800;',
  '\\u0000',
  '\\ud800',
  '\n',
];

const position = fc.nat(50_000);

const spliceText = fc
  .tuple(position, fc.nat(200), fc.constantFrom(...FRAGMENTS))
  .map(([offset, length, fragment]) => (body) => {
    const start = offset % body.length;
    return body.slice(0, start) + fragment + body.slice(start + length);
  });

const replaceJsonValue = fc
  .tuple(position, fc.json({ maxDepth: 1 }))
  .map(([offset, json]) => (body) => {
    const matches = [...body.matchAll(JSON_VALUE)];
    const match = matches[offset % matches.length];
    return match
      ? body.slice(0, match.index) + json + body.slice(match.index + match[0].length)
      : json;
  });

/** Generates { requestIndex, mutateBody }: which response of a read to corrupt, and how. */
export const bodyMutation = fc.record({
  requestIndex: fc.nat(MAX_REQUEST_INDEX),
  mutateBody: fc.oneof(spliceText, replaceJsonValue),
});

/** Returns a client that replays a loopback site from `responseCache`, with one response mutated. */
export function createMutatingClient(responseCache, { requestIndex, mutateBody }) {
  let requestCount = 0;
  async function fetchText(href) {
    const isMutated = requestCount === requestIndex;
    requestCount += 1;
    if (!responseCache.has(href)) {
      const response = await fetch(href);
      responseCache.set(href, { status: response.status, body: await response.text() });
    }
    const { status, body } = responseCache.get(href);
    return { url: new URL(href), status, body: isMutated ? mutateBody(body) : body };
  }
  return { startSession: () => ({ fetchText }) };
}
