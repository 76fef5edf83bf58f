import { extractTerms } from '../text/terms.js';

function createNode() {
  return { values: [], children: new Map() };
}

function addPhrase(root, phrase, value) {
  let node = root;
  for (const term of extractTerms(phrase)) {
    if (!node.children.has(term)) node.children.set(term, createNode());
    node = node.children.get(term);
  }
  if (!node.values.includes(value)) node.values.push(value);
}

/** Builds a trie of terms from `entries` of [value, comma-separated phrases]. */
export function createPhraseIndex(entries) {
  const root = createNode();
  for (const [value, phrases] of entries) {
    for (const phrase of phrases.split(',')) addPhrase(root, phrase, value);
  }
  return root;
}

/**
 * Returns the values of each distinct phrase of `index` that occurs in `text`, in text order.
 * The longest phrase wins: "nuclear family" hides both "nuclear" and "family".
 */
export function findPhraseValues(index, text) {
  const terms = extractTerms(text);
  const matchedNodes = new Set();
  let start = 0;
  while (start < terms.length) {
    let longestMatch = null;
    let nextStart = start + 1;
    let node = index.children.get(terms[start]);
    for (let end = start + 1; node; end += 1) {
      if (node.values.length > 0) {
        longestMatch = node;
        nextStart = end;
      }
      node = node.children.get(terms[end]);
    }
    if (longestMatch) matchedNodes.add(longestMatch);
    start = nextStart;
  }

  const values = [];
  for (const node of matchedNodes) values.push(...node.values);
  return values;
}
