import { cleanLine } from '../../records/text.js';
import { MAX_ROUND_COUNT } from './apiResponses.js';
import { loadDocument } from './html.js';
import { PageFormatError } from './pageFormat.js';

const HOME_TITLE = /^(?<shortName>.{0,100}?) ?\| Welcome to (?<name>.{1,200})$/;
const TOURNAMENT_PATH = /^\/([\w-]+)\/$/;
const ROUND_RESULTS_PATH = /\/results\/round\/(\d{1,3})\/$/;

function readListLinks($) {
  return $('a.list-group-item[href]')
    .not('a *')
    .toArray()
    .map((link) => ({ path: link.attribs.href, text: cleanLine($(link).text()) }));
}

function readTitle($) {
  return cleanLine($('title').first().text());
}

/** Returns a tournament's { name, shortName, linkedPaths }. */
export function parseHomePage(html) {
  const $ = loadDocument(html);
  const names = readTitle($).match(HOME_TITLE)?.groups;
  if (!names) throw new PageFormatError('The title is not that of a tournament home page');
  return {
    ...names,
    linkedPaths: $('a[href]')
      .toArray()
      .map((link) => link.attribs.href),
  };
}

/** Returns the { name, slug } of each top-level link on a site's list of tournaments. */
export function parseSiteIndex(html) {
  const $ = loadDocument(html);
  if (!readTitle($).startsWith('Tabbycat')) return [];
  return readListLinks($)
    .map(({ path, text }) => ({ name: text, slug: path.match(TOURNAMENT_PATH)?.[1] }))
    .filter(({ slug }) => slug);
}

/** Returns the { sequence, name } of each round whose results are public. */
export function parseResultsIndex(html) {
  const namesBySequence = new Map();
  for (const { path, text } of readListLinks(loadDocument(html))) {
    const match = path.match(ROUND_RESULTS_PATH);
    if (match) namesBySequence.set(Number(match[1]), text.replace(/^Results for /, ''));
  }
  if (namesBySequence.size === 0 || namesBySequence.size > MAX_ROUND_COUNT) {
    throw new PageFormatError(`The results index lists ${namesBySequence.size} rounds`);
  }
  return Array.from(namesBySequence, ([sequence, name]) => ({ sequence, name }));
}
