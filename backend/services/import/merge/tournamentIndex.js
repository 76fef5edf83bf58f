import { appendValue } from '../../../../domain/multimap.js';

// One motion typed alike gives two signatures.
export const MIN_SHARED_SIGNATURE_COUNT = 2;
// A signature that more tournaments share belongs to a stock motion and identifies none of them.
const MAX_TOURNAMENTS_PER_SIGNATURE = 32;
// Bounds the comparisons for a file that repeats one name on thousands of dates.
const MAX_TOURNAMENTS_PER_NAME = 400;

function createListingKey({ nameKey, year, heldOn }) {
  return `${year} ${heldOn} ${nameKey}`;
}

/** Indexes the `tournaments` that an import from `sourceId` might join, and those that it adds. */
export function createTournamentIndex(tournaments, sourceId) {
  const tournamentsByListingKey = new Map();
  const tournamentsByNameKey = new Map();
  const tournamentsBySignature = new Map();

  function addName(tournament, { nameKey }) {
    appendValue(tournamentsByNameKey, nameKey, tournament);
  }

  function addSignatures(tournament, signatures) {
    for (const signature of signatures) {
      if (tournamentsBySignature.get(signature)?.at(-1) === tournament) continue;
      appendValue(tournamentsBySignature, signature, tournament);
    }
  }

  /** Returns the tournament that this listing of the source joined in an earlier import. */
  function findByListing(listing) {
    return tournamentsByListingKey.get(createListingKey(listing));
  }

  function findByName({ nameKey }) {
    return tournamentsByNameKey.get(nameKey)?.slice(-MAX_TOURNAMENTS_PER_NAME) ?? [];
  }

  /** Returns the tournaments that share signatures with a listing, those that share most first. */
  function findBySignatures({ signatures }) {
    const sharedCounts = new Map();
    for (const signature of signatures) {
      const holders = tournamentsBySignature.get(signature);
      if (!holders || holders.length > MAX_TOURNAMENTS_PER_SIGNATURE) continue;
      for (const holder of holders) sharedCounts.set(holder, (sharedCounts.get(holder) ?? 0) + 1);
    }
    return [...sharedCounts.keys()]
      .filter((tournament) => sharedCounts.get(tournament) >= MIN_SHARED_SIGNATURE_COUNT)
      .sort((left, right) => sharedCounts.get(right) - sharedCounts.get(left));
  }

  for (const tournament of tournaments) {
    addSignatures(tournament, tournament.signatures);
    for (const listing of tournament.listings) {
      addName(tournament, listing);
      if (listing.sourceId === sourceId) {
        tournamentsByListingKey.set(createListingKey(listing), tournament);
      }
    }
  }
  return { addName, addSignatures, findByListing, findByName, findBySignatures };
}
