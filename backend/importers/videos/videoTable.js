import { completeVideoAddress, parseVideoAddress } from '../../../domain/videos/videoAddress.js';
import { findExtraCellsReason, findHeader, getCell } from '../files/columns.js';
import { isMissingValue } from '../records/text.js';
import { buildVideoAliases } from './videoColumns.js';

const SAMPLE_ROW_COUNT = 200;
const VIDEO_FILE_EXTENSION = /\.(mp4|m4v|mov|webm|ogv|m3u8)([?#]|$)/i;

function describesVideos(columns) {
  const hasOwnTitle = columns.title && columns.motion && columns.tournament && !columns.infoslide;
  return Boolean(columns.duration || hasOwnTitle);
}

function linksToVideos({ columns, dataRows }) {
  const addresses = dataRows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => parseVideoAddress(completeVideoAddress(getCell(cells, columns.link) ?? '')))
    .filter(Boolean);
  const videoCount = addresses.filter(
    ({ provider, playerUrl }) => provider !== 'File' || VIDEO_FILE_EXTENSION.test(playerUrl),
  ).length;
  return videoCount > 0 && videoCount >= addresses.length / 2;
}

function listAddressFields(header) {
  const { columns } = header;
  const fields = ['video', 'youtube', 'vimeo'].filter((field) => columns[field]);
  const isVideoLink =
    columns.link && (linksToVideos(header) || (fields.length === 0 && describesVideos(columns)));
  return isVideoLink ? [...fields, 'link'] : fields;
}

function expandAddress(cell, field) {
  if (field === 'youtube' && /^[\w-]{11}$/.test(cell)) {
    return `https://www.youtube.com/watch?v=${cell}`;
  }
  // A numeric column with gaps is often exported as floats.
  if (field === 'vimeo' && /^\d+(\.0)?$/.test(cell)) return `https://vimeo.com/${parseInt(cell)}`;
  return completeVideoAddress(cell);
}

function readAddress(cells, columns, addressFields) {
  const addresses = addressFields
    .map((field) => expandAddress(getCell(cells, columns[field]) ?? '', field))
    .filter((address) => !isMissingValue(address));
  return addresses.find(parseVideoAddress) ?? addresses[0] ?? '';
}

function createRecord({ row, cells }, header, addressFields) {
  const { columns } = header;
  return {
    row,
    skipReason: findExtraCellsReason(cells, header.cells.length),
    address: readAddress(cells, columns, addressFields),
    title: getCell(cells, columns.title),
    tournament: getCell(cells, columns.tournament),
    year: getCell(cells, columns.year),
    round: getCell(cells, columns.round),
    motion: getCell(cells, columns.motion),
    duration: getCell(cells, columns.duration),
  };
}

/**
 * Returns { records, fields, isMotionTable } for `table`, or null when it has no video column.
 * `isMotionTable` marks a table of motions in which some rows also have a video.
 */
export function readVideoTable(table, chosenColumns) {
  const aliases = buildVideoAliases(chosenColumns);
  const header = findHeader(table, aliases, ['video', 'youtube', 'vimeo', 'link']);
  const addressFields = header ? listAddressFields(header) : [];
  if (addressFields.length === 0) return null;

  const { columns, dataRows } = header;
  const records = dataRows.map((row) => createRecord(row, header, addressFields));
  const videoCount = records.filter(({ address }) => parseVideoAddress(address)).length;
  if (videoCount === 0 && !describesVideos(columns) && !chosenColumns.video) return null;

  const addressedRecords = records.filter(({ address }) => address);
  const hasBareMotions =
    columns.motion && !columns.title && addressedRecords.length < records.length;
  const isMotionTable = !describesVideos(columns) && Boolean(columns.infoslide || hasBareMotions);
  return {
    records: isMotionTable ? addressedRecords : records,
    fields: Object.keys(columns),
    isMotionTable,
  };
}
