import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { findKindByName } from './fileKinds.js';
import { rethrowFileSystemError } from './loadFile.js';
import { UnreadableFileError } from './unreadableFileError.js';

// Hidden files, Office lock files, and what a downloaded repository holds beside its data.
const IGNORED_NAME =
  /^(\.|~\$|(node_modules|__MACOSX)$|(readme|licen[cs]e|requirements|robots|package(-lock)?)\.)/i;

async function listDataFiles(directoryPath) {
  const entries = await readdir(directoryPath, { withFileTypes: true });
  const filePaths = [];
  for (const entry of entries.filter(({ name }) => !IGNORED_NAME.test(name))) {
    const entryPath = path.join(directoryPath, entry.name);
    if (entry.isDirectory()) filePaths.push(...(await listDataFiles(entryPath)));
    else if (findKindByName(entry.name)) filePaths.push(entryPath);
  }
  return filePaths;
}

/** Returns [{ path, name }] for the file at `inputPath`, or for every data file below it. */
export async function listFiles(inputPath) {
  const stats = await stat(inputPath).catch(rethrowFileSystemError);
  if (!stats.isDirectory()) return [{ path: inputPath, name: path.basename(inputPath) }];

  const filePaths = await listDataFiles(inputPath).catch(rethrowFileSystemError);
  if (filePaths.length === 0) {
    throw new UnreadableFileError('the directory holds no CSV, TSV, xlsx, JSON or text file.');
  }
  return filePaths.sort().map((filePath) => ({
    path: filePath,
    name: path.relative(inputPath, filePath).replaceAll(path.sep, '/'),
  }));
}
