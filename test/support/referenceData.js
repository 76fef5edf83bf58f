import path from 'node:path';

const DATA_DIRECTORY = process.env.REFERENCE_DATA_DIRECTORY;

/** Options for a node:test test that reads third-party data, which the project does not ship. */
export const NEEDS_REFERENCE_DATA = {
  skip: !DATA_DIRECTORY && 'REFERENCE_DATA_DIRECTORY is not set',
};

export function resolveReferencePath(...segments) {
  return path.resolve(DATA_DIRECTORY, ...segments);
}
