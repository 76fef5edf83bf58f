import { parseDuration } from './videoDuration.js';

export const EMBED_ORIGINS = {
  YouTube: 'https://www.youtube-nocookie.com',
  Vimeo: 'https://player.vimeo.com',
};

const YOUTUBE_HOST = /^((www|m|music)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be)$/;
const YOUTUBE_PATH = /^\/(?:embed|live|shorts|v|watch)\/([^/]+)/;
// The two excluded names are pages of the embed player that happen to have eleven characters.
const YOUTUBE_ID = /^(?!videoseries|live_stream)[\w-]{11}$/;
const VIMEO_HOST = /^((www|player)\.)?vimeo\.com$/;
const VIMEO_PATH = /^\/(?:channels\/[^/]+\/|(?:[^/]+\/){0,2}videos?\/)?(\d+)(?:\/([\da-f]+))?\/?$/;

function parseHttpUrl(address) {
  try {
    return /^https?:\/\//i.test(address) ? new URL(address) : null;
  } catch {
    return null;
  }
}

function readStartSeconds({ searchParams, hash }) {
  const fragmentTime = new URLSearchParams(hash.slice(1)).get('t');
  return parseDuration(searchParams.get('t') ?? searchParams.get('start') ?? fragmentTime ?? '');
}

function buildYouTubeUrls(url) {
  const videoId = url.hostname.endsWith('youtu.be')
    ? url.pathname.split('/')[1]
    : (url.pathname.match(YOUTUBE_PATH)?.[1] ?? url.searchParams.get('v') ?? '');
  if (!YOUTUBE_ID.test(videoId)) return null;
  const startSeconds = readStartSeconds(url);
  const formatStart = (name) => (startSeconds ? `&${name}=${startSeconds}` : '');
  return {
    playerUrl: `${EMBED_ORIGINS.YouTube}/embed/${videoId}?playsinline=1&rel=0${formatStart('start')}`,
    // An embed address fails when it is opened on its own.
    sourceUrl: `https://www.youtube.com/watch?v=${videoId}${formatStart('t')}`,
  };
}

function buildVimeoUrls(url) {
  const [, videoId, unlistedHash = url.searchParams.get('h')] =
    url.pathname.match(VIMEO_PATH) ?? [];
  if (!videoId) return null;
  const startSeconds = readStartSeconds(url);
  const hashParameter = unlistedHash ? `&h=${encodeURIComponent(unlistedHash)}` : '';
  const startFragment = startSeconds ? `#t=${startSeconds}s` : '';
  return {
    playerUrl: `${EMBED_ORIGINS.Vimeo}/video/${videoId}?dnt=1${hashParameter}${startFragment}`,
    sourceUrl: url.href,
  };
}

/**
 * Returns { provider: 'YouTube' | 'Vimeo' | 'File', playerUrl, sourceUrl }, or null unless `address`
 * is http(s). `playerUrl` is equal for every form of one video's address. A channel or playlist has
 * neither URL.
 */
export function parseVideoAddress(address) {
  const url = parseHttpUrl(address);
  if (!url) return null;
  if (YOUTUBE_HOST.test(url.hostname)) return { provider: 'YouTube', ...buildYouTubeUrls(url) };
  if (VIMEO_HOST.test(url.hostname)) return { provider: 'Vimeo', ...buildVimeoUrls(url) };
  return { provider: 'File', playerUrl: url.href, sourceUrl: url.href };
}

/** Adds the scheme that a YouTube or Vimeo link copied from an address bar lacks. */
export function completeVideoAddress(address) {
  const [host] = address.toLowerCase().split('/');
  return YOUTUBE_HOST.test(host) || VIMEO_HOST.test(host) ? `https://${address}` : address;
}
