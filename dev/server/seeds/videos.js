import { networkInterfaces } from 'node:os';
import { runInTransaction } from '../../../backend/models/database.js';
import { importVideos } from '../../../backend/services/videos/importVideos.js';

const SOURCE_NAME = 'Sample';
const CLIP_SECONDS = 12;
const SAMPLE_ROUNDS = [
  ['Harbourlight Open 2025', 'Semifinals', 'Harbourlight 2025: the first semifinal'],
  ['Harbourlight Open 2025', 'Grand Final', 'Harbourlight 2025: the final, with adjudication'],
  ['Meridian World Universities Cup 2023', 'Grand Final', 'Meridian 2023 open final'],
  ['Compass Rose World Schools Championship 2025', 'Octofinals', 'Compass Rose: deep-sea mining'],
  ['Snowshoe Parliamentary Classic 2025', 'Semifinals', 'Snowshoe 2025: top room semifinal'],
  ['Glasshouse Science and Ethics Open 2026', 'Grand Final', 'Glasshouse 2026: the inventor final'],
];

// The LAN address reaches the stand-in from this computer and from a phone on the same network.
function getVideoOrigin({ host, port }) {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${host ?? lanInterface?.address ?? 'localhost'}:${port}`;
}

export async function seedVideos({ pool }, options) {
  const records = SAMPLE_ROUNDS.map(([tournament, round, title], index) => ({
    address: `${getVideoOrigin(options)}/dev/videos/sample-${index + 1}.mp4`,
    tournament: `${tournament} (sample)`,
    round,
    title,
    duration: CLIP_SECONDS,
  }));
  await runInTransaction(pool, (client) =>
    importVideos(client, { sourceName: SOURCE_NAME, records }),
  );
}

/** The computer's address and the port can change between runs. */
export async function updateSampleVideoOrigin({ pool }, options) {
  await pool.query(
    `UPDATE videos SET stream_url = regexp_replace(stream_url, '^http://[^/]+(?=/dev/videos/)', $1)
     WHERE source_name = $2`,
    [getVideoOrigin(options), SOURCE_NAME],
  );
}
