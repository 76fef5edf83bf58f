import path from 'node:path';
import { removePrivateKeys } from '../../domain/tabs/tabAddress.js';
import { OperatorError } from '../errors/operatorError.js';
import { downloadFile, getUrlDisplayName } from '../importers/files/downloadFile.js';
import { findKindByUrl } from '../importers/files/fileKinds.js';
import { listFiles } from '../importers/files/listFiles.js';
import { loadFile } from '../importers/files/loadFile.js';
import { cleanLine } from '../importers/records/text.js';
import { vacuumVideos } from '../models/videos/videos.js';
import { importLibraryFile } from '../services/import/importFile.js';
import {
  createProgressPrinter,
  printImportFailure,
  printImportResult,
  printVideoImportResult,
  sumImportResults,
} from './importReport.js';

const LARGE_FILE_BYTES = 20_000_000;

/** Returns the results of `runImport()`. A failure is reported and leaves other inputs to run. */
async function catchInputFailure(inputName, runImport) {
  try {
    return await runImport();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    printImportFailure(inputName, error);
    process.exitCode = 1;
    return [];
  }
}

async function importFile({ pool, runTransaction }, file, options) {
  if (file.bytes.length > LARGE_FILE_BYTES) console.error(cleanLine(`Reading ${file.name}...`));
  const { tournament, year, format, level, region } = options;
  const { motions, videos } = await runTransaction((client) =>
    importLibraryFile(client, file, {
      sourceName: options.source,
      credit: options.credit,
      columns: options.column,
      defaults: { tournament, year, format, level, region },
      onProgress: createProgressPrinter(file.name),
    }),
  );
  const results = [];
  if (motions) {
    const { sourceName, addedCount, existingCount, skipped } = motions;
    const name = sourceName === file.name ? file.name : `${file.name}, as source "${sourceName}"`;
    printImportResult(name, motions);
    results.push({ addedCount, existingCount, skipped });
  }
  if (videos) {
    printVideoImportResult(file.name, videos);
    results.push(videos);
    if (!options.dryRun) await vacuumVideos(pool);
  }
  return [sumImportResults(results)];
}

// The shape of the URL decides, because a link into a tab may hold a key that must not be requested.
async function importUrl(context, url, options) {
  const isFileUrl = findKindByUrl(url) && removePrivateKeys(url.href) === url.href;
  if (!isFileUrl) {
    // Loaded on demand to keep the command's start-up short.
    const { importTabUrl } = await import('./importTab.js');
    const tabResult = await importTabUrl(context, url, options);
    if (tabResult) return [tabResult];
  }
  return importFile(context, await downloadFile(url), options);
}

async function importPath(context, input, options) {
  // npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD.
  const inputPath = path.resolve(process.env.INIT_CWD ?? '', input);
  const results = [];
  for (const entry of await listFiles(inputPath)) {
    const importEntry = async () => importFile(context, await loadFile(entry), options);
    results.push(...(await catchInputFailure(entry.name, importEntry)));
  }
  return results;
}

function importInput(context, input, options) {
  if (!/^https?:\/\//i.test(input) || !URL.canParse(input)) {
    return catchInputFailure(input, () => importPath(context, input, options));
  }
  const url = new URL(input);
  return catchInputFailure(getUrlDisplayName(url), () => importUrl(context, url, options));
}

/** Imports each file, directory or URL through `context.runTransaction`. Returns a result for each file. */
export async function importInputs(context, inputs, options) {
  const results = [];
  for (const input of inputs) results.push(...(await importInput(context, input, options)));
  return results;
}
