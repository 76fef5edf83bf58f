import { PAGE_SIZE } from '../limits.js';
import { createPage } from '../pages.js';
import { subtractRowSet } from '../rowSets/rowSets.js';
import { matchSearch } from './matchSearch.js';
import { parseSearch } from './parseSearch.js';
import { findCorrectedSearch, findRelatedForms } from './suggestions.js';

/** Returns the catalogue's methods that take a motion query. */
export function createMotionSearch({
  motions,
  allRows,
  textIndex,
  infoslideIndexPromise,
  facetIndex,
  tournamentIndex,
  randomOrder,
}) {
  const unrestrictedMatch = { rowSet: allRows, highlight: null };

  /** Returns a function from a `q` to its match, before filters. */
  async function createMatcher(searchIn) {
    const infoslideIndex = searchIn === 'infoslides' ? await infoslideIndexPromise : null;
    return (q) => {
      const search = parseSearch(q);
      if (!search) return unrestrictedMatch;
      const textMatch = matchSearch(search, [textIndex]);
      if (!infoslideIndex) return textMatch;
      const { rowSet, highlight } = matchSearch(search, [textIndex, infoslideIndex]);
      return { rowSet: subtractRowSet(rowSet, textMatch.rowSet), highlight };
    };
  }

  async function findMotions(query) {
    const matchText = await createMatcher(query.searchIn);
    const { rowSet, highlight } = matchText(query.q);
    return { rowSet: facetIndex.applyFilters(rowSet, query), highlight };
  }

  async function searchMotions(query = {}) {
    const { rowSet, highlight } = await findMotions(query);
    return { ...createPage(motions, rowSet, query.page), highlight };
  }

  async function sampleMotions(query = {}) {
    const { page = 1, seed = randomOrder.createFeedSeed() } = query;
    const { rowSet, highlight } = await findMotions(query);
    const leadingIndexes = randomOrder.selectFirst(rowSet, page * PAGE_SIZE, seed);
    return {
      ...createPage(motions, leadingIndexes, page),
      total: randomOrder.countFeedRows(rowSet, seed),
      highlight,
      seed: String(seed),
    };
  }

  async function countFacets(query = {}) {
    const matchText = await createMatcher(query.searchIn);
    return facetIndex.countValues(matchText(query.q).rowSet, query);
  }

  async function suggestSearches(query = {}) {
    const search = parseSearch(query.q);
    if (!search) return { relatedForms: [], infoslideCount: 0, didYouMean: null, tournaments: [] };

    const matchText = await createMatcher(query.searchIn);
    const countResults = (q) => facetIndex.applyFilters(matchText(q).rowSet, query).length;
    const infoslideMatch = await findMotions({ ...query, searchIn: 'infoslides' });
    const textMatch = matchSearch(search, [textIndex]);
    const context = { textIndex, countResults, prefix: textMatch.highlight.prefix };
    return {
      relatedForms: findRelatedForms(query.q, context),
      infoslideCount: infoslideMatch.rowSet.length,
      didYouMean: countResults(query.q) === 0 ? findCorrectedSearch(query.q, context) : null,
      tournaments: tournamentIndex.suggestTournaments(search, textMatch),
    };
  }

  return { searchMotions, sampleMotions, countFacets, suggestSearches };
}
