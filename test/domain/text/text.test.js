import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { markDifferences } from '../../../domain/text/markDifferences.js';
import { markMatches } from '../../../domain/text/markMatches.js';
import { createTextKey, extractTerms, foldText } from '../../../domain/text/terms.js';
import { assertProperty } from '../../support/properties.js';

const anyText = fc.string({ unit: 'grapheme' });
const joinSegments = (segments) => segments.map(({ text }) => text).join('');
const listMarked = (segments) => segments.filter(({ isMatch }) => isMatch).map(({ text }) => text);

const EQUIVALENT_FORMS = {
  case: ['NATO = nato', 'ΟΔΟΣ = οδός', 'İstanbul = istanbul'],
  accents: ['café = cafe', 'Straße = strasse', 'Łódź = Lodz', 'cafe\u0301s = cafés'],
  apostrophes: ["women's = women’s = womens", "don't = don`t = dont", "the US's = the US"],
  'dots in an acronym': ['U.S. = US', "the U.K.'s = the UK"],
  plurals: [
    'zoos = zoo',
    'taxes = tax',
    'policies = policy',
    'movies = movie',
    'ties = tie',
    'viruses = virus',
    'crises = crisis',
    'children = child',
    'housewives = housewife',
    'businesses = business',
    'superheroes = superhero',
    'shoes = shoe',
    'niches = niche',
    'NGOs = NGO',
    'Nazis = Nazi',
  ],
  'British and American spellings': [
    'organisations = organizations',
    'analysing = analyzing',
    'neighbourhoods = neighborhoods',
    'centres = centers',
    'defence = defense',
    'travellers = travelers',
    'enrolment = enrollment',
    'foetuses = fetus',
    'paediatric = pediatric',
    'programmes = programs',
    'practise = practice',
    'glamourise = glamorize',
    'manoeuvres = maneuvers',
    'ageing = aging',
  ],
  'the forms of This House': [
    'THW ban = This House would ban = TH would ban = House would ban = T.H.W. ban',
    'THBT art = THB art = THB that art = This House believes that art = This house believes art',
    'THR = This House regrets',
    'THS = This House supports',
    'THO = This House opposes',
    'THP = This House prefers',
    'TH, as Peru, would = This House as Peru would',
  ],
};

describe('terms', () => {
  for (const [difference, groups] of Object.entries(EQUIVALENT_FORMS)) {
    test(`ignore ${difference}`, () => {
      for (const [text, ...otherForms] of groups.map((group) => group.split(' = '))) {
        for (const form of otherForms) assert.deepEqual(extractTerms(form), extractTerms(text));
      }
    });
  }

  test('keep different words apart', () => {
    const pairs = `organ/organisation socialism/social anime/animal AI/aid AIDS/aid news/new
      four/for filled/filed economics/economic Mars/mar poet/pet reed/red`;
    for (const [word, otherWord] of pairs.split(/\s+/).map((pair) => pair.split('/'))) {
      assert.notDeepEqual(extractTerms(word), extractTerms(otherWord));
    }
  });

  test('keep the vowel signs that spell a Devanagari word', () => {
    assert.deepEqual(extractTerms('कम काम'), ['कम', 'काम']);
  });

  test('are never empty and never hold a space', () => {
    assertProperty(
      fc.property(anyText, (text) => extractTerms(text).every((term) => /^[^ ]+$/.test(term))),
    );
  });
});

test('texts without words keep different keys', () => {
  assert.notEqual(createTextKey('🐈 > 🐕'), createTextKey('🐕 > 🐈'));
});

test('foldText keeps plurals and punctuation', () => {
  assert.equal(foldText('Seán O’Briens, Jr.'), "sean o'briens, jr.");
});

describe('markMatches', () => {
  const markPhrases = (text, phrases, prefix = null) =>
    listMarked(markMatches(text, { phrases, prefix }));

  test('marks a word as it was written', () => {
    assert.deepEqual(markPhrases('THW fund Women’s cafés', [['woman']]), ['Women’s']);
  });

  test('marks the long form for a search by abbreviation', () => {
    assert.deepEqual(markPhrases('This House would fly', [extractTerms('THW')]), [
      'This House would',
    ]);
  });

  test('marks the words of a phrase only where they are together', () => {
    assert.deepEqual(markPhrases('free buses and free trade', [['free', 'trade']]), ['free trade']);
  });

  test('marks whole words for a prefix', () => {
    assert.deepEqual(markPhrases('unclear nuclear policy', [], 'nuc'), ['nuclear']);
  });

  test('loses no character', () => {
    assertProperty(
      fc.property(anyText, (text) => {
        const highlight = { phrases: [extractTerms(text).slice(0, 2)], prefix: 'a' };
        return joinSegments(markMatches(text, highlight)) === text;
      }),
    );
  });
});

describe('markDifferences', () => {
  test('marks only the words that differ in more than their form', () => {
    const { draft, motion } = markDifferences('THW ban all zoos', 'This House would tax zoos.');
    assert.deepEqual([listMarked(draft), listMarked(motion)], [['ban all'], ['tax']]);
  });

  test('loses no character of either text', () => {
    assertProperty(
      fc.property(anyText, anyText, (draftText, motionText) => {
        const { draft, motion } = markDifferences(draftText, motionText);
        return joinSegments(draft) === draftText && joinSegments(motion) === motionText;
      }),
    );
  });
});
