import Papa from 'papaparse';
import { FORMAT_LABELS } from '../facets.js';
import { formatMotionOrigin } from '../motionText.js';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula in a cell of several lines.
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

const CSV_COLUMNS = {
  Motion: (motion) => motion.text,
  Infoslide: (motion) => motion.infoslide,
  Tournament: (motion) => motion.tournamentName,
  Year: (motion) => motion.year,
  Round: (motion) => motion.roundLabel,
  Format: (motion) => FORMAT_LABELS[motion.format],
  Level: (motion) => motion.level,
  Region: (motion) => motion.region,
  Topics: (motion) => motion.topicTypes.join('; '),
};

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

export function formatListAsText({ name, description, motions }) {
  const paragraphs = motions.map((motion, index) =>
    joinLines([
      `${index + 1}. ${motion.text}`,
      formatMotionOrigin(motion),
      motion.infoslide && `Infoslide: ${motion.infoslide}`,
    ]),
  );
  return [joinLines([name, description]), ...paragraphs].join('\n\n');
}

export function formatListAsCsv({ motions }) {
  const table = {
    fields: Object.keys(CSV_COLUMNS),
    data: motions.map((motion) => Object.values(CSV_COLUMNS).map((getCell) => getCell(motion))),
  };
  // Quoting every cell keeps it whole in a spreadsheet that splits on semicolons too.
  return BYTE_ORDER_MARK + Papa.unparse(table, { quotes: true, escapeFormulae: FORMULA_PREFIX });
}

export function createCsvFileName({ name }) {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['motions'];
  return `${words.join('-')}.csv`;
}
