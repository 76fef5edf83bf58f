import { createMotion, fillMotionFields } from './motionFields.js';
import { matchMotions, sharesLabelledRound } from './motionMatching.js';
import { alignRoundOrders } from './roundOrders.js';
import { createTournament, fillTournamentFields } from './tournamentFields.js';
import { createTournamentIndex } from './tournamentIndex.js';
import { findMatchingTournament } from './tournamentMatching.js';

// A source may have changed the wording or the round of its own earlier row, but not both.
function isEditedRow(pair) {
  return pair.similarity === 1 || sharesLabelledRound(pair);
}

/** Returns a Map from the listing's motions to those of `tournament` that they repeat. */
function findStoredMotions(listing, tournament) {
  const motionsByRecordKey = new Map(
    tournament.motions.flatMap((motion) => motion.recordKeys.map((key) => [key, motion])),
  );
  const repeatedRows = new Map(
    listing.motions
      .filter(({ recordKey }) => motionsByRecordKey.has(recordKey))
      .map((listed) => [listed, motionsByRecordKey.get(listed.recordKey)]),
  );
  const takenMotions = new Set(repeatedRows.values());
  const isAllowed = (pair) =>
    !takenMotions.has(pair.stored) && (pair.stored.recordKeys.length === 0 || isEditedRow(pair));

  const otherRows = listing.motions.filter((listed) => !repeatedRows.has(listed));
  return new Map([...repeatedRows, ...matchMotions(otherRows, tournament.motions, isAllowed)]);
}

function addMotion(plan, index, tournament, listed) {
  const motion = createMotion(tournament, listed.entries[0]);
  tournament.motions.push(motion);
  tournament.signatures.push(...listed.signatures);
  index.addSignatures(tournament, listed.signatures);
  plan.addedMotions.push(motion);
  plan.changedTournaments.add(tournament);
  return motion;
}

function mergeMotions(plan, index, tournament, listing) {
  const markChanged = (motion) => {
    if (motion.id !== null) plan.changedMotions.add(motion);
  };
  const storedMotions = findStoredMotions(listing, tournament);
  for (const listed of listing.motions) {
    const motion = storedMotions.get(listed) ?? addMotion(plan, index, tournament, listed);
    if (fillMotionFields(motion, listed.entries)) markChanged(motion);
    if (!motion.recordKeys.includes(listed.recordKey)) {
      motion.recordKeys = [...motion.recordKeys, listed.recordKey];
      markChanged(motion);
    }
    for (const { recordIndex } of listed.entries) {
      plan.motionsByRecordIndex.set(recordIndex, motion);
    }
  }
  alignRoundOrders(tournament.motions, listing.entries).forEach(markChanged);
}

function addListing(plan, index, tournament, listing) {
  if (listing.name !== tournament.name && !tournament.otherNames.includes(listing.name)) {
    tournament.otherNames.push(listing.name);
  }
  tournament.listings.push(listing);
  index.addName(tournament, listing);
  plan.addedListings.push({ listing, tournament });
  plan.changedTournaments.add(tournament);
}

/**
 * Merges `listings` into the in-memory `tournaments` and returns what has to be saved.
 * `pinnedTournament`, when given, receives every listing.
 */
export function planImport({ listings, tournaments, pinnedTournament, sourceId, defaults }) {
  const plan = {
    listedTournaments: new Set(),
    addedListings: [],
    addedMotions: [],
    changedMotions: new Set(),
    changedTournaments: new Set(),
    motionsByRecordIndex: new Map(),
  };
  const index = createTournamentIndex(tournaments, sourceId);
  for (const listing of listings) {
    const previousTournament = index.findByListing(listing);
    const tournament =
      pinnedTournament ??
      previousTournament ??
      findMatchingTournament(listing, index, plan.listedTournaments) ??
      createTournament(listing.name);
    plan.listedTournaments.add(tournament);

    if (!previousTournament) addListing(plan, index, tournament, listing);
    if (fillTournamentFields(tournament, listing, defaults)) {
      plan.changedTournaments.add(tournament);
    }
    mergeMotions(plan, index, tournament, listing);
  }
  return plan;
}
