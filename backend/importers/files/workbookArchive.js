import path from 'node:path';
import { load } from 'cheerio/slim';
import { strFromU8, unzipSync } from 'fflate';

// A regular expression, because a document tree of a large sheet would not fit in memory.
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)["']/g;

/** Returns the total size that the entries of the zip archive `bytes` declare. Inflates none. */
export function measureUncompressedSize(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns 0 for column "A" and 26 for "AA". */
function parseColumnIndex(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function parseMergedRanges(sheetXml) {
  return [...sheetXml.matchAll(MERGED_RANGE)].map(([, columnLetters, firstRow, lastRow]) => ({
    columnIndex: parseColumnIndex(columnLetters),
    firstRow: Number(firstRow),
    lastRow: Number(lastRow),
  }));
}

/** Returns a Map from sheet name to its merged ranges, which read-excel-file does not report. */
export function readMergedRanges(bytes) {
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const readEntry = (target) => {
    const entry = entries[path.posix.resolve('/xl', target).slice(1)];
    return entry ? strFromU8(entry) : '';
  };
  const listAttributes = (target, selector) =>
    load(readEntry(target), { xml: true })(selector)
      .toArray()
      .map((element) => element.attribs);

  const relationships = listAttributes('_rels/workbook.xml.rels', '[Target]');
  return new Map(
    listAttributes('workbook.xml', '[sheetId]').map((sheet) => {
      const relationship = relationships.find(({ Id }) => Id === sheet['r:id']);
      return [sheet.name, relationship ? parseMergedRanges(readEntry(relationship.Target)) : []];
    }),
  );
}
