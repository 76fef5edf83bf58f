import { readFile, realpath, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { assertFileSize, findKindByName } from './fileKinds.js';
import { UnreadableFileError } from './unreadableFileError.js';

const FILE_SYSTEM_CAUSES = {
  ENOENT: 'there is no such file or directory. A URL must start with https:// or http://.',
  EACCES: 'permission to read it was denied.',
};

export function rethrowFileSystemError(error) {
  throw new UnreadableFileError(FILE_SYSTEM_CAUSES[error.code] ?? error.message, { cause: error });
}

/**
 * Returns the file { name, location, kind, bytes } that the readers take. `name` may be shown to
 * users; `location` identifies the file and may not.
 */
export async function loadFile({ path, name = basename(path) }) {
  const location = await realpath(path).catch(rethrowFileSystemError);
  const stats = await stat(location).catch(rethrowFileSystemError);
  if (!stats.isFile()) throw new UnreadableFileError('it is not a regular file.');
  assertFileSize(stats.size);

  const kind = basename(name).includes('.') ? findKindByName(name) : 'text';
  if (!kind) {
    throw new UnreadableFileError(
      'its extension is not supported. Save it as .csv, .tsv, .xlsx, .json, .jsonl or .txt.',
    );
  }
  return { name, location, kind, bytes: await readFile(location).catch(rethrowFileSystemError) };
}
