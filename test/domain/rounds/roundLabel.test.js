import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isSameRound, parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { assertProperty } from '../../support/properties.js';

const SPELLINGS_BY_LABEL = {
  'Practice Round': ['0', 'R0', 'Test Debate', 'Model Debate'],
  'Round 1': [
    1,
    'R1',
    'round one',
    'R1: Economics',
    'R1 Final Frontier',
    '1a',
    '1.2',
    'Ronda 1',
    '１',
  ],
  'Masters Round 2': ['Masters_2', 'Masters R2'],
  'Partial Double-Octofinals': ['PDO', 'Open_PDO1', 'Open_Partial_Double_Octos'],
  Octofinals: ['OF', 'Octos', 'Open_Octa', 'Octo Finals', 'Round of 16', '1/8'],
  'Pre-Quarterfinals': ['Pre-QF', 'Open_PreQuarter', 'Pre - Quarter Finals'],
  Quarterfinals: [
    'QF',
    'OQF',
    'Quarters',
    'Open_Quarter_2',
    'Main QF: Law',
    'Q/F',
    '1/4 Final',
    'Viertelfinale',
    'Round of 8',
  ],
  Semifinals: [
    'SF',
    'Open_Semis',
    'Semi-Finals',
    'Open_Y',
    'S/F',
    '1/2 final',
    'Halbfinale',
    'Demi-finale',
  ],
  'Grand Final': ['GF', 'Final', 'Open_Finals', 'Open_Z', 'Motion for the Grand Final'],
  'ESL Final': ['ESL GF', 'GF(ESL)', 'English as a Second Language Finals'],
  'Rookie Semifinals': ['Rookie SF', 'Rookie_Semi'],
  'U16 Final': ['U-16 Finals', 'Under 16 Final', '16-and-Under Finals'],
  'Quarterfinals / ESL Semifinals': ['QF, ESL SF', 'Open QF + ESL Semis'],
  'Semifinals / ESL Semifinals': ['Open/ESL SF'],
  'Best of the rest': ['Best_of_the_rest'],
  '': [undefined, null, ' '],
};

function sortLabels(labels) {
  return labels.toSorted(
    (left, right) => parseRoundLabel(left).order - parseRoundLabel(right).order,
  );
}

for (const [expectedLabel, spellings] of Object.entries(SPELLINGS_BY_LABEL)) {
  test(`reads the spellings of "${expectedLabel}"`, () => {
    for (const spelling of spellings) assert.equal(parseRoundLabel(spelling).label, expectedLabel);
  });
}

test('sorts preliminaries by number, then outrounds, with the Open final last', () => {
  const labels = [
    'Grand Final',
    'Round 10',
    'ESL Final',
    'R2',
    'Open_Semis',
    'Round 1',
    'ESL SF',
    'PDO',
  ];
  assert.deepEqual(sortLabels(labels), [
    'Round 1',
    'R2',
    'Round 10',
    'PDO',
    'ESL SF',
    'Open_Semis',
    'ESL Final',
    'Grand Final',
  ]);
});

test('sorts every stage from any starting order', () => {
  const expected = [
    'R0',
    '9',
    'Tiebreak',
    'TOF',
    'DOF',
    'Pre-QF',
    'Partial Quarters',
    'QF',
    'SF',
    'GF',
  ];
  const permutations = fc.shuffledSubarray(expected, { minLength: expected.length });
  assertProperty(
    fc.property(permutations, (labels) => assert.deepEqual(sortLabels(labels), expected)),
  );
});

test('reads its own labels back unchanged', () => {
  for (const round of Object.values(SPELLINGS_BY_LABEL).flat().map(parseRoundLabel)) {
    assert.deepEqual(parseRoundLabel(round.label), round);
  }
});

test('gives any text a well-formed label and an integer order', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }), (text) => {
      const { label, order } = parseRoundLabel(text);
      return label.isWellFormed() && Number.isInteger(order);
    }),
  );
});

test('a label for parallel rounds is the same round as each of them only', () => {
  assert.ok(isSameRound('Quarterfinals / ESL Semifinals', 'ESL Semifinals'));
  assert.ok(!isSameRound('Quarterfinals / ESL Semifinals', 'Semifinals'));
});
