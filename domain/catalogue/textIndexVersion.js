// A hash of the code that turns text into an index. A device uses a stored index only when it has
// this version. test/domain/catalogue/properties.test.js prints the new value after a change.
export const TEXT_INDEX_VERSION = '36b3ff5e8d5f';
