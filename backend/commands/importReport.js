import { formatNumber } from '../../domain/display.js';
import { groupItems } from '../../domain/multimap.js';
import { cleanLine } from '../importers/records/text.js';

const MAX_LISTED_ROWS_PER_REASON = 50;
const PROGRESS_INTERVAL_MS = 2000;

function formatCounts({ addedCount, existingCount, skipped }) {
  return [
    `${formatNumber(addedCount)} added`,
    `${formatNumber(existingCount)} already there`,
    `${formatNumber(skipped.length)} skipped`,
  ].join(', ');
}

function formatRows(rows) {
  const listedRows = rows.slice(0, MAX_LISTED_ROWS_PER_REASON).join(', ');
  const unlistedCount = rows.length - MAX_LISTED_ROWS_PER_REASON;
  const suffix = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : '';
  return `${rows.length === 1 ? 'row' : 'rows'} ${listedRows}${suffix}`;
}

/** Prints the { addedCount, existingCount, skipped } of one input, with the skipped rows by reason. */
export function printImportResult(inputName, result) {
  console.log(cleanLine(`${inputName}: ${formatCounts(result)}`));
  for (const group of groupItems(result.skipped, ({ reason }) => reason)) {
    const rows = formatRows(group.map(({ row }) => row));
    console.log(`  skipped ${cleanLine(`${rows}: ${group[0].reason}`)}`);
  }
}

export function printVideoImportResult(inputName, result) {
  printImportResult(`${inputName} (videos)`, result);
  console.log(`  ${formatNumber(result.linkedCount)} linked to a motion in the library`);
}

export function sumImportResults(results) {
  const sumCounts = (key) => results.reduce((sum, result) => sum + result[key], 0);
  return {
    addedCount: sumCounts('addedCount'),
    existingCount: sumCounts('existingCount'),
    skipped: results.flatMap(({ skipped }) => skipped),
  };
}

export function printImportTotal(results) {
  const total = sumImportResults(results);
  console.log(`Total for ${formatNumber(results.length)} files: ${formatCounts(total)}`);
}

export function printImportFailure(inputName, error) {
  console.error(cleanLine(`${inputName} was not imported: ${error.message}`));
}

/** Returns an `onProgress` for importMotions, which stays silent during a short import. */
export function createProgressPrinter(inputName) {
  let lastPrintTime = performance.now();
  return ({ savedCount, totalCount }) => {
    if (performance.now() - lastPrintTime < PROGRESS_INTERVAL_MS) return;
    lastPrintTime = performance.now();
    console.error(
      cleanLine(
        `${inputName}: ${formatNumber(savedCount)} of ${formatNumber(totalCount)} motions...`,
      ),
    );
  };
}
