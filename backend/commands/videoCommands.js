import { InvalidArgumentError } from 'commander';
import { formatNumber } from '../../domain/display.js';
import { NUMERIC_ID } from '../../domain/numbers.js';
import { completeVideoAddress, parseVideoAddress } from '../../domain/videos/videoAddress.js';
import { createStreamKey } from '../importers/videos/normalizeVideos.js';
import { listVideoSources } from '../models/videos/videos.js';
import { removeVideos } from '../services/videos/removeVideos.js';
import { createCommandAction } from './commandAction.js';

function parseVideoSelector(text) {
  if (NUMERIC_ID.test(text)) return { videoId: text };
  const playerUrl = parseVideoAddress(completeVideoAddress(text))?.playerUrl;
  if (playerUrl) return { streamKey: createStreamKey(playerUrl) };
  throw new InvalidArgumentError("Expected the video's address, or the id in its page's address.");
}

async function printVideoSources({ pool }) {
  console.log('   Videos     Linked  Source');
  for (const { name, videoCount, linkedCount } of await listVideoSources(pool)) {
    const counts = [videoCount, linkedCount].map((count) => formatNumber(count).padStart(9));
    console.log([...counts, name].join('  '));
  }
}

async function runRemoveVideos({ pool }, selector) {
  console.log(`Videos removed: ${formatNumber(await removeVideos(pool, selector))}`);
}

export function registerVideoCommands(adminCommand) {
  adminCommand
    .command('video-sources')
    .description('list the sources of videos')
    .action(createCommandAction(printVideoSources));
  adminCommand
    .command('remove-video')
    .description('remove one video')
    .argument('<video>', "the video's address in any form, or its id", parseVideoSelector)
    .action(createCommandAction(runRemoveVideos));
  adminCommand
    .command('remove-video-source')
    .description('remove the videos that a source added')
    .argument('<name>', 'the name that "video-sources" shows', (sourceName) => ({ sourceName }))
    .action(createCommandAction(runRemoveVideos));
}
