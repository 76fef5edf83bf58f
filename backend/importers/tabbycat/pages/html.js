import { load } from 'cheerio/slim';
import { compile } from 'html-to-text';
import { cleanInfoslide, cleanLine } from '../../records/text.js';
import { PageFormatError } from './pageFormat.js';

// Parsing takes quadratic time in depth, and selecting in siblings. Real pages are far below these.
const MAX_MARKUP_LENGTH = 1_000_000;
const MAX_TAG_COUNT = 20_000;
const MAX_DEPTH = 100;
const MAX_CHILD_COUNT = 1000;

// An image pasted into an infoslide is embedded in the page, and can take megabytes.
const DATA_URL = /"data:[^"]*"/g;
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    { selector: 'th', format: 'inlineSurround', options: { suffix: ' ' } },
    ...HEADING_TAGS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

function assertTreeLimits(rootNode) {
  let nodes = [rootNode];
  for (let depth = 0; nodes.length > 0; depth += 1) {
    if (depth > MAX_DEPTH) throw new PageFormatError(`Nesting exceeds MAX_DEPTH=${MAX_DEPTH}`);
    if (nodes.some((node) => node.children?.length > MAX_CHILD_COUNT)) {
      throw new PageFormatError(`An element exceeds MAX_CHILD_COUNT=${MAX_CHILD_COUNT}`);
    }
    nodes = nodes.flatMap((node) => node.children ?? []);
  }
}

export function loadDocument(html) {
  const markup = html.replace(DATA_URL, '""');
  if (markup.length > MAX_MARKUP_LENGTH) {
    throw new PageFormatError(`The page exceeds MAX_MARKUP_LENGTH=${MAX_MARKUP_LENGTH}`);
  }
  if (markup.split('<').length > MAX_TAG_COUNT) {
    throw new PageFormatError(`The page exceeds MAX_TAG_COUNT=${MAX_TAG_COUNT}`);
  }
  const $ = load(markup);
  assertTreeLimits($.root()[0]);
  return $;
}

/** Returns the text of a cheerio `element` without that of its child elements. */
export function readOwnText(element) {
  const textNodes = element.contents().filter((_, node) => node.type === 'text');
  return cleanLine(textNodes.text());
}

/** Returns an infoslide as text that keeps its paragraphs and list items, or null when empty. */
export function convertInfoslide(html) {
  const lines = convertHtmlToText(html ?? '').split('\n');
  return cleanInfoslide(
    lines
      .map(cleanLine)
      .join('\n')
      .replace(/\n{3,}/g, '\n\n'),
  );
}
