import { assertRowCount } from './fileKinds.js';
import { UnreadableFileError } from './unreadableFileError.js';

const MAX_NESTING_DEPTH = 8;
const MAX_COLUMN_COUNT = 1000;

// Lists that hold further rows, as in { tournaments: [{ name, rounds: [{ name, motions }] }] }.
const NESTED_LIST_KEY = /^(tournament|event|round|motion)s$/i;
// What a parent says about its rows. Its description, for example, is not their infoslide.
const INHERITED_KEY =
  /^(name|title|tournament|event|round|year|date|format|style|level|region|circuit|country|city|info_?slide)/i;
// Database exports put a row's columns under one of these keys.
const WRAPPER_KEYS = ['fields', 'attributes'];
// The first of these that a nested object has is its value, as in { event: { title } }.
const LABEL_KEYS = ['text', 'name', 'title'];

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text, subject) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UnreadableFileError(`${subject} is not valid JSON (${error.message}).`);
  }
}

function assertDepth(depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw new UnreadableFileError(`its JSON is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
}

function formatScalar(value) {
  return typeof value === 'object' || value === undefined ? '' : String(value);
}

function formatCell(value) {
  if (!Array.isArray(value)) return formatScalar(value);
  return value.map((item) => formatScalar(item?.name ?? item)).join('|');
}

/** Returns [[header, cell]]. { tournament: { name, year } } gives "tournament" and "tournament year". */
function listFields(item, itemName) {
  if (!isObject(item)) return [[itemName, formatCell(item)]];
  const wrapperKey = WRAPPER_KEYS.find((key) => isObject(item[key]));
  return Object.entries({ ...item, ...item[wrapperKey] }).flatMap(([key, value]) => {
    if (key === wrapperKey) return [];
    const isItemName = key === 'name' || (key === 'title' && /^round$/i.test(itemName));
    if (!isObject(value)) return [[isItemName ? itemName : key, formatCell(value)]];
    const labelKey = LABEL_KEYS.find((childKey) => childKey in value);
    return Object.entries(value).map(([childKey, childValue]) => [
      childKey === labelKey ? key : `${key} ${childKey}`,
      formatCell(childValue),
    ]);
  });
}

function findNestedListKey(item) {
  if (!isObject(item)) return undefined;
  return Object.keys(item).find((key) => Array.isArray(item[key]) && NESTED_LIST_KEY.test(key));
}

function flattenList(parent, listKey, parentName, depth) {
  assertDepth(depth);
  const inheritedFields = listFields({ ...parent, [listKey]: null }, parentName)
    .filter(([key]) => key !== listKey && INHERITED_KEY.test(key))
    .map(([key, cell]) => [key === 'title' ? parentName : key, cell]);
  const itemName = listKey.match(NESTED_LIST_KEY)?.[1] ?? 'name';
  return parent[listKey]
    .flatMap((item) => {
      const nestedKey = findNestedListKey(item);
      return nestedKey
        ? flattenList(item, nestedKey, itemName, depth + 1)
        : [listFields(item, itemName)];
    })
    .map((fields) => [...inheritedFields, ...fields]);
}

/** Locates each array that `parent` wraps, directly or in further objects. */
function findLists(parent, depth, parentKey) {
  if (depth > MAX_NESTING_DEPTH) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    if (Array.isArray(value)) return [{ parent, parentKey, key }];
    return isObject(value) ? findLists(value, depth + 1, key) : [];
  });
}

function buildRows(fieldRows) {
  const columnIndexes = new Map();
  const rows = fieldRows.map((fields, index) => {
    const cells = [];
    for (const [header, cell] of fields) {
      if (!columnIndexes.has(header)) columnIndexes.set(header, columnIndexes.size);
      cells[columnIndexes.get(header)] = cell;
    }
    if (columnIndexes.size > MAX_COLUMN_COUNT) {
      throw new UnreadableFileError(`its items have more than ${MAX_COLUMN_COUNT} different keys.`);
    }
    return { row: index + 1, cells: Array.from(cells, (cell) => cell ?? '') };
  });
  return [{ row: 0, cells: [...columnIndexes.keys()] }, ...rows];
}

function readListRows(parent, key) {
  assertRowCount(parent[key].length);
  if (parent[key].some(isObject)) return buildRows(flattenList(parent, key, 'name', 0));
  return parent[key].map((item, index) => ({
    row: index + 1,
    cells: [item].flat().map(formatCell),
  }));
}

/** Returns a table for each array in `document`, named by its key, like the sheets of a workbook. */
function convertToTables(document) {
  const lists = findLists({ document }, 0);
  if (lists.length === 0) throw new UnreadableFileError('its JSON holds no array.');
  const motionLists = lists.filter(({ key }) => /^motions$/i.test(key));
  return (motionLists.length > 0 ? motionLists : lists).map(({ parent, key, parentKey }) => ({
    name: motionLists.length > 0 ? parentKey : key,
    parentName: motionLists.length > 0 || parent === document ? undefined : parentKey,
    rows: readListRows(parent, key),
  }));
}

export function readJsonTables(text) {
  return convertToTables(parseJson(text, 'it'));
}

export function readJsonLinesTables(text) {
  const items = text
    .split('\n')
    .map((line, index) => (line.trim() ? parseJson(line, `line ${index + 1}`) : {}));
  return convertToTables(items);
}
