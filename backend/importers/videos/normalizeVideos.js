import { hash } from 'node:crypto';
import { parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { parseVideoAddress } from '../../../domain/videos/videoAddress.js';
import { parseDuration } from '../../../domain/videos/videoDuration.js';
import { findYear } from '../records/dates.js';
import { createFieldParser } from '../records/fieldParser.js';
import { MAX_MOTION_LENGTH } from '../records/normalizeRecords.js';
import { cleanField, cleanMotionText, isPlaceholder } from '../records/text.js';
import { MAX_TOURNAMENT_NAME_LENGTH, parseTournamentName } from '../records/tournamentNames.js';

const MAX_LENGTHS = Object.entries({
  address: 2000,
  title: 300,
  tournament: MAX_TOURNAMENT_NAME_LENGTH,
  motion: MAX_MOTION_LENGTH,
  duration: 30,
});

export function createStreamKey(playerUrl) {
  return hash('sha256', playerUrl, 'base64url');
}

function cleanRecord(record, defaults) {
  const address = cleanField(record.address);
  const motion = cleanMotionText(record.motion);
  return {
    address,
    parsedAddress: parseVideoAddress(address),
    title: cleanField(record.title),
    tournament: cleanField(record.tournament) || cleanField(defaults.tournament),
    year: cleanField(record.year) || cleanField(defaults.year),
    round: record.round,
    motion: isPlaceholder(motion) ? '' : motion,
    duration: cleanField(record.duration),
  };
}

function findAddressProblem({ address, parsedAddress }) {
  if (!address) return 'the address is empty';
  if (!parsedAddress) return 'the address is not http(s)';
  if (!parsedAddress.playerUrl) return `the ${parsedAddress.provider} link is not to one video`;
  const { username, password } = new URL(address);
  return username || password ? 'the address holds a login, which every user would see' : null;
}

function findSkipReason(record) {
  for (const [field, maxLength] of MAX_LENGTHS) {
    if (record[field].length > maxLength) return `the ${field} has over ${maxLength} characters`;
  }
  if (record.duration && parseDuration(record.duration) === null) {
    return `the duration "${record.duration}" is not seconds or h:mm:ss, up to 24 hours`;
  }
  return findAddressProblem(record);
}

function createEntry(record, { getTournament, getRound }) {
  const { address, parsedAddress, title, tournament, year, round, motion, duration } = record;
  const tournamentName = tournament ? getTournament(tournament) : null;
  return {
    streamKey: createStreamKey(parsedAddress.playerUrl),
    streamUrl: new URL(address).href,
    title: title || null,
    durationSeconds: parseDuration(duration) || null,
    tournamentName: tournament || null,
    tournamentKey: tournamentName?.nameKey ?? null,
    year: tournamentName?.year ?? findYear(year),
    roundLabel: getRound(round).label || null,
    motionText: motion || null,
  };
}

/** Returns { entries, skipped: [{ row, reason }] }. What an entry lacks is null. */
export function normalizeVideoRecords(records, defaults) {
  const parsers = {
    getTournament: createFieldParser(parseTournamentName),
    getRound: createFieldParser(parseRoundLabel),
  };
  const entries = [];
  const skipped = [];
  for (const record of records) {
    const cleanedRecord = cleanRecord(record, defaults);
    const reason = record.skipReason ?? findSkipReason(cleanedRecord);
    if (reason) skipped.push({ row: record.row, reason });
    else entries.push(createEntry(cleanedRecord, parsers));
  }
  return { entries, skipped };
}
