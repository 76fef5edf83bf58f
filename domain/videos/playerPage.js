export const PLAYBACK_ERROR_MESSAGE = 'playback-error';

// The sandbox forbids pop-ups and top-level navigation. YouTube refuses to play without a Referer.
export const EMBED_ATTRIBUTES = {
  sandbox: 'allow-scripts allow-same-origin allow-presentation',
  allow: 'fullscreen; encrypted-media; picture-in-picture',
  referrerPolicy: 'strict-origin-when-cross-origin',
};

function escapeAttribute(value) {
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildVideoElement(playerUrl) {
  return `<video src="${escapeAttribute(playerUrl)}" controls playsinline preload="metadata"
    controlslist="nodownload"
    onerror="window.ReactNativeWebView.postMessage('${PLAYBACK_ERROR_MESSAGE}')"></video>`;
}

function buildFrameElement(playerUrl, title) {
  const attributes = Object.entries({ src: playerUrl, title, ...EMBED_ATTRIBUTES }).map(
    ([name, value]) => `${name}="${escapeAttribute(value)}"`,
  );
  return `<iframe ${attributes.join(' ')} allowfullscreen></iframe>`;
}

/** Returns a WebView's { html, baseUrl } for an `address` from parseVideoAddress. */
export function buildPlayerPage({ provider, playerUrl }, { title, applicationId }) {
  const isFile = provider === 'File';
  const { origin } = new URL(playerUrl);
  const html = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="frame-src ${isFile ? "'none'" : origin}">
<style>
  html, body, video, iframe {
    display: block; width: 100%; height: 100%; margin: 0; border: 0; background: #000;
  }
</style>
${isFile ? buildVideoElement(playerUrl) : buildFrameElement(playerUrl, title)}`;
  // baseUrl becomes the Referer, for which YouTube requires the application's id.
  // A file's own origin keeps an http: file from counting as mixed content.
  return { html, baseUrl: isFile ? `${origin}/` : `https://${applicationId.toLowerCase()}/` };
}

/** Whether a WebView may load `url`: only its own page and the video's embedded player. */
export function isPlayerRequest(url, { baseUrl, playerUrl }) {
  const removeQuery = (address) => address.split(/[?#]/)[0];
  return ['about:blank', 'about:srcdoc', baseUrl, removeQuery(playerUrl)].includes(
    removeQuery(url),
  );
}
