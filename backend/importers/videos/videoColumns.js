import { buildAliases } from '../files/columns.js';

// Best header first. Motion files have `link` columns too, so videoTable.js looks at their cells.
const HEADERS_BY_FIELD = {
  video: `stream url, video url, video link, video, videos, recording url, recording link,
    recording, stream, watch url`,
  youtube: 'youtube id, youtube url, youtube link, youtube video id, youtube, yt id, video id',
  vimeo: 'vimeo id, vimeo url, vimeo link, vimeo',
  link: 'url, link, address, href, src',
  title: 'title, video title, video name, name',
  duration: `duration, duration seconds, duration s, duration h:mm:ss, video length, running time,
    runtime, length, seconds`,
  motion: 'motion, motion text, debate motion, resolution, moot, topic',
  infoslide: 'infoslide, infoslide text, information slide',
  tournament: 'tournament, tournament name, competition, competition name, event, event name',
  round: 'round, round name, round label, stage',
  year: 'year, tournament year, event year',
};

/** The fields of --column that only videos have. */
export const VIDEO_FIELDS = ['video', 'title', 'duration'];

export function buildVideoAliases(columns) {
  return buildAliases(HEADERS_BY_FIELD, columns);
}
