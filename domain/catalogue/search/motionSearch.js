import { PAGE_SIZE } from '../limits.js';
import { createPage } from '../pages.js';
import { matchSearch } from './matchSearch.js';
import { parseSearch } from './parseSearch.js';
import { createRandomOrder } from './randomOrder.js';
import { subtractIndexes } from './sortedIndexes.js';
import { findCorrectedSearch, findRelatedForms } from './suggestions.js';

/** Returns the catalogue's methods that take a motion query. */
export function createMotionSearch({
  motions,
  textIndex,
  infoslideIndexPromise,
  facetIndex,
  tournamentIndex,
}) {
  const unrestrictedMatch = { indexes: motions.map((motion, index) => index), highlight: null };
  const randomOrder = createRandomOrder(motions);

  /** Returns a function from a `q` to its match, before filters. */
  async function createMatcher(searchIn) {
    const infoslideIndex = searchIn === 'infoslides' ? await infoslideIndexPromise : null;
    return (q) => {
      const search = parseSearch(q);
      if (!search) return unrestrictedMatch;
      const textMatch = matchSearch(search, [textIndex]);
      if (!infoslideIndex) return textMatch;
      const { indexes, highlight } = matchSearch(search, [textIndex, infoslideIndex]);
      return { indexes: subtractIndexes(indexes, textMatch.indexes), highlight };
    };
  }

  async function findMotions(query) {
    const matchText = await createMatcher(query.searchIn);
    const { indexes, highlight } = matchText(query.q);
    return { indexes: facetIndex.applyFilters(indexes, query), highlight };
  }

  async function searchMotions(query = {}) {
    const { indexes, highlight } = await findMotions(query);
    return { ...createPage(motions, indexes, query.page), highlight };
  }

  async function sampleMotions(query = {}) {
    const { page = 1, seed = randomOrder.createFeedSeed() } = query;
    const { indexes, highlight } = await findMotions(query);
    const feedIndexes = randomOrder.excludeLaterMotions(indexes, seed);
    const leadingIndexes = randomOrder.selectFirst(feedIndexes, page * PAGE_SIZE, seed);
    return {
      ...createPage(motions, leadingIndexes, page),
      total: feedIndexes.length,
      highlight,
      seed: String(seed),
    };
  }

  async function countFacets(query = {}) {
    const matchText = await createMatcher(query.searchIn);
    return facetIndex.countValues(matchText(query.q).indexes, query);
  }

  async function suggestSearches(query = {}) {
    const search = parseSearch(query.q);
    if (!search) return { relatedForms: [], infoslideCount: 0, didYouMean: null, tournaments: [] };

    const matchText = await createMatcher(query.searchIn);
    const countResults = (q) => facetIndex.applyFilters(matchText(q).indexes, query).length;
    const infoslideMatch = await findMotions({ ...query, searchIn: 'infoslides' });
    const textMatch = matchSearch(search, [textIndex]);
    const context = { textIndex, countResults, prefix: textMatch.highlight.prefix };
    return {
      relatedForms: findRelatedForms(query.q, context),
      infoslideCount: infoslideMatch.indexes.length,
      didYouMean: countResults(query.q) === 0 ? findCorrectedSearch(query.q, context) : null,
      tournaments: tournamentIndex.suggestTournaments(search, textMatch),
    };
  }

  return { searchMotions, sampleMotions, countFacets, suggestSearches };
}
