import { cleanLine } from '../../records/text.js';
import { MAX_ROUND_COUNT } from './apiResponses.js';
import { convertInfoslide, loadDocument, readOwnText } from './html.js';
import { PageFormatError } from './pageFormat.js';

const MAX_MOTIONS_PER_ROUND = 10;
const MAX_TOTAL_TEXT_LENGTH = 500_000;

function readMotion(item, textElement) {
  return {
    text: readOwnText(textElement.first()),
    infoslide: convertInfoslide(item.find('.modal-body').html()),
  };
}

// Two-team statistics read "5 Aff wins" and "2 Neg vetoes", with the tournament's own side names.
function readSideCount(item, sideClass, noun) {
  const pattern = new RegExp(`(?<!\\d)(\\d{1,4}) \\S{1,20} ${noun}`);
  const match = cleanLine(item.find(sideClass).text()).match(pattern);
  return match ? Number(match[1]) : undefined;
}

function readPublishedResults(item) {
  const governmentWins = readSideCount(item, '.text-aff', 'win');
  const oppositionWins = readSideCount(item, '.text-neg', 'win');
  if (governmentWins === undefined || oppositionWins === undefined) return null;
  const governmentVetoes = readSideCount(item, '.text-aff', 'veto');
  const oppositionVetoes = readSideCount(item, '.text-neg', 'veto');
  const hasVetoes = governmentVetoes !== undefined && oppositionVetoes !== undefined;
  return {
    kind: 'wins',
    governmentWins,
    oppositionWins,
    ...(hasVetoes && { governmentVetoes, oppositionVetoes }),
  };
}

function readRounds(html, { roundSelector, nameSelector, readItem }) {
  const $ = loadDocument(html);
  if (!$('title').text().includes('Motion')) {
    throw new PageFormatError('The title is not that of a motions page');
  }
  const rounds = $(roundSelector)
    .not('.list-group-item *')
    .toArray()
    .map((round) => ({
      name: readOwnText($(round).find(nameSelector).first()),
      motions: $(round)
        .children('.list-group-item')
        .toArray()
        .map((item) => readItem($(item)))
        .filter(({ text }) => text),
    }))
    .filter(({ name }) => name);
  const isOversized =
    rounds.length > MAX_ROUND_COUNT ||
    rounds.some(({ motions }) => motions.length > MAX_MOTIONS_PER_ROUND) ||
    JSON.stringify(rounds).length > MAX_TOTAL_TEXT_LENGTH;
  if (isOversized) {
    throw new PageFormatError('The page exceeds the limit of rounds, motions or text');
  }
  return rounds;
}

/** Returns each round's { name, motions: [{ text, infoslide }] }, in the page's order. */
export function parseMotionsPage(html) {
  return readRounds(html, {
    roundSelector: '.card > .list-group',
    nameSelector: '.card-title',
    readItem: (item) => readMotion(item, item.children('.lead')),
  });
}

/** As parseMotionsPage, with each motion's `publishedResults` in two-team formats. */
export function parseMotionStatisticsPage(html) {
  return readRounds(html, {
    roundSelector: '.list-group',
    nameSelector: '.disabled > .badge',
    readItem: (item) => ({
      ...readMotion(item, item.children('h4')),
      publishedResults: readPublishedResults(item),
    }),
  });
}
