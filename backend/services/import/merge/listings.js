import { groupItems } from '../../../../domain/multimap.js';
import { extractTerms } from '../../../../domain/text/terms.js';
import { parseTournamentName } from '../../../importers/records/tournamentNames.js';
import { createRecordKey, createSignatures } from './fingerprints.js';

export function hasFirstRound(motions) {
  return motions.some(({ roundLabel }) => roundLabel === 'Round 1');
}

// Rows dated on several days are one event, until a later day starts again from Round 1.
function splitIntoEvents(entries) {
  const days = groupItems(entries, ({ date }) => date).sort(([left], [right]) =>
    (left.date ?? '').localeCompare(right.date ?? ''),
  );
  const events = [[]];
  let hasEventStarted = false;
  for (const dayEntries of days) {
    const startsEvent = hasFirstRound(dayEntries);
    if (startsEvent && hasEventStarted) events.push([]);
    hasEventStarted ||= startsEvent;
    events.at(-1).push(dayEntries);
  }
  return events.map((eventDays) => eventDays.flat());
}

/** Returns one motion for each distinct text and round, with the `entries` that repeat it. */
function collectMotions(entries) {
  const motionsByKey = new Map();
  for (const entry of entries) {
    const { text, roundLabel } = entry;
    const terms = extractTerms(text);
    const recordKey = createRecordKey(roundLabel, terms);
    if (motionsByKey.has(recordKey)) {
      motionsByKey.get(recordKey).entries.push(entry);
    } else {
      const signatures = createSignatures(terms);
      motionsByKey.set(recordKey, { text, roundLabel, recordKey, signatures, entries: [entry] });
    }
  }
  return [...motionsByKey.values()];
}

// A date may fall in the year before the name's, as when a championship starts in December.
function findStartDate(entries, year) {
  return entries.find(({ date }) => date && Math.abs(parseInt(date) - year) <= 1)?.date ?? null;
}

function createListing(entries) {
  const [{ tournament, year }] = entries;
  const motions = collectMotions(entries);
  return {
    name: tournament.name,
    nameKey: tournament.nameKey,
    year,
    heldOn: findStartDate(entries, year),
    entries,
    motions,
    signatures: motions.flatMap((motion) => motion.signatures),
  };
}

/** Returns the listing of a tournament whose motions are not public. */
export function createEmptyListing({ name, year, heldOn }) {
  return { ...parseTournamentName(name), year, heldOn, entries: [], motions: [], signatures: [] };
}

/** Groups normalised entries into listings. A listing is one source's account of one tournament. */
export function createListings(entries) {
  return groupItems(entries, ({ tournament, year }) => `${year} ${tournament.nameKey}`)
    .flatMap(splitIntoEvents)
    .map(createListing);
}
