import { buildFacetIndex } from './facetIndex.js';
import { buildMotionTable } from './motionTable.js';
import { extendTermIndex } from './search/extendTermIndex.js';
import { buildRandomOrder } from './search/randomOrder.js';
import { buildTermIndex } from './search/termIndex.js';
import { importTermIndex } from './search/termIndexParts.js';
import { buildSimilarityIndex } from './similarity/similarityIndex.js';
import { buildTournamentIndex } from './tournamentIndex.js';

/**
 * Resolves to a catalogue's tables and indexes once motion texts can be searched. The similarity
 * and infoslide indexes are built afterwards. The result keeps no reference to `previousIndexes`.
 */
export async function buildIndexes(snapshot, { slicer, textIndexParts, previousIndexes }) {
  const motionTable = await buildMotionTable(snapshot, slicer);
  const { rows, motions, findMotionIndex, findTournamentIndex } = motionTable;

  function indexColumn(column, previousTermIndex) {
    const getText = (row) => row[column];
    if (!previousTermIndex) return buildTermIndex(rows, getText, slicer);
    const previous = { previousRows: previousIndexes.rows, previousTermIndex };
    return extendTermIndex({ rows, getText, findRowIndex: findMotionIndex, ...previous }, slicer);
  }

  const textIndex = textIndexParts
    ? await importTermIndex(textIndexParts, slicer)
    : await indexColumn('text', previousIndexes?.textIndex);
  const facetIndex = await buildFacetIndex({ rows, motions, textIndex }, slicer);
  const tournamentIndex = await buildTournamentIndex(
    { snapshot, motions, findTournamentIndex },
    slicer,
  );
  const randomOrder = await buildRandomOrder(motions, slicer);

  const similarityIndexPromise = buildSimilarityIndex({ motions, textIndex }, slicer);
  const infoslideIndexPromise = similarityIndexPromise.then(async () =>
    indexColumn('infoslide', await previousIndexes?.infoslideIndexPromise),
  );

  return {
    ...motionTable,
    textIndex,
    facetIndex,
    tournamentIndex,
    randomOrder,
    similarityIndexPromise,
    infoslideIndexPromise,
  };
}
