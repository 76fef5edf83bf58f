import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import {
  buildPositionBreakdown,
  buildTopicBreakdown,
  findWeakestTopic,
} from '../../../domain/tracker/breakdowns.js';
import {
  compareMeetings,
  compareSummaries,
  pairSharedFormats,
} from '../../../domain/tracker/comparison.js';
import { matchNamesakes } from '../../../domain/tracker/identity.js';
import { createInstitutionKeys } from '../../../domain/tracker/names.js';
import { formatOrdinal, formatSpeaks } from '../../../domain/tracker/statText.js';
import { calculateAverage, tallyDebates } from '../../../domain/tracker/tally.js';
import { createQueryTypoKeys, createStoredTypoKeys } from '../../../domain/tracker/typoKeys.js';
import { assertProperty } from '../../support/properties.js';

function createEntries(results, fields) {
  return results.map((result) => ({
    result,
    speaks: null,
    hasParticipated: true,
    topics: [],
    ...fields,
  }));
}

function compareSpeaks(...scoreLists) {
  const summaries = scoreLists.map((scores) => tallyDebates(scores.map((speaks) => ({ speaks }))));
  const { texts, higherIndex } = compareSummaries(summaries)[0];
  return [texts, higherIndex];
}

test('an average equals exact decimal arithmetic rounded half up', () => {
  const hundredthsLists = fc.array(
    fc.integer({ min: 1000, max: 2000 }).map((value) => value * 5),
    { minLength: 1 },
  );
  assertProperty(
    fc.property(hundredthsLists, (hundredths) => {
      const total = BigInt(hundredths.reduce((sum, value) => sum + value));
      const count = BigInt(hundredths.length);
      const expectedTenths = (total + 5n * count) / (10n * count);
      const average = calculateAverage(
        hundredths.map((value) => value / 100),
        1,
      );
      assert.equal(formatSpeaks(average), `${expectedTenths / 10n}.${expectedTenths % 10n}`);
    }),
  );
});

test('in BP, firsts and seconds are wins and outrounds earn no points', () => {
  const { wins, losses, placings, pointsPerRound } = tallyDebates(
    createEntries(['1st', '1st', '2nd', '4th', 'Advanced', 'Eliminated']),
  );
  assert.deepEqual([wins, losses, placings, pointsPerRound], [3, 1, [2, 1, 0, 1], 2]);
});

test('the sample of a position holds only the preliminaries that the person spoke in', () => {
  const [{ rounds, pointsPerRound }] = buildPositionBreakdown([
    ...createEntries(['1st', '3rd', 'Advanced'], { position: 'OG' }),
    ...createEntries(['4th'], { position: 'OG', hasParticipated: false }),
  ]);
  assert.deepEqual([rounds, pointsPerRound], [2, 2]);
});

test('one bad round does not make a topic the weakest', () => {
  const topics = buildTopicBreakdown([
    ...createEntries(['1st', '1st', '2nd'], { topics: ['Media'] }),
    ...createEntries(['3rd', '3rd', '2nd'], { topics: ['Economics'] }),
    ...createEntries(['4th'], { topics: ['Sport'] }),
  ]);
  assert.equal(findWeakestTopic(topics), 'Economics');
});

test('an above-average topic is never the weakest', () => {
  const topics = buildTopicBreakdown([
    ...createEntries(['1st', '1st', '1st'], { topics: ['Media'] }),
    ...createEntries(['1st', '1st', '2nd'], { topics: ['Economics'] }),
    ...createEntries(['4th', '4th'], { topics: ['Sport'] }),
  ]);
  assert.equal(findWeakestTopic(topics), 'Sport');
});

test('a comparison shows one decimal and marks the higher average', () => {
  assert.deepEqual(compareSpeaks([75, 76, 78], [77]), [['76.3', '77.0'], 1]);
});

test('averages that are shown as equal are a tie', () => {
  assert.deepEqual(compareSpeaks([76.26], [76.34]), [['76.3', '76.3'], null]);
});

test('no scores show as a dash, and neither side is marked', () => {
  assert.deepEqual(compareSpeaks([], [75]), [['–', '75.0'], null]);
});

test('only formats that both debated are compared', () => {
  const createStats = (...formats) => ({
    formats: formats.map((format) => ({ format, speeches: 1 })),
  });
  const pairs = pairSharedFormats(createStats('BP', 'CP'), createStats('WorldSchools', 'CP'));
  assert.deepEqual(
    pairs.flat().map(({ format }) => format),
    ['CP', 'CP'],
  );
});

test('two teams that both advance finish level', () => {
  const meetings = [
    ['2nd', '3rd'],
    ['Advanced', 'Advanced'],
  ].map((results) => ({ sides: createEntries(results) }));
  assert.deepEqual(compareMeetings(meetings).texts, ['1', '0']);
});

test('ranks take English ordinal suffixes', () => {
  assert.equal(
    [1, 2, 3, 11, 12, 21, 113].map(formatOrdinal).join(' '),
    '1st 2nd 3rd 11th 12th 21st 113th',
  );
});

test('an institution known by its code alone matches its full listing', () => {
  const person = {
    institutionKeys: createInstitutionKeys({
      institution: 'Northby College',
      institutionCode: 'NC',
    }),
  };
  const participant = { institutionKeys: createInstitutionKeys({ institution: 'nc' }) };
  assert.deepEqual(matchNamesakes([participant], [person]), [person]);
});

test('no two participants of a tournament are matched to one person', () => {
  const namesakes = fc.array(fc.record({ institutionKeys: fc.subarray(['a', 'b', 'c']) }), {
    maxLength: 4,
  });
  assertProperty(
    fc.property(namesakes, namesakes, (participants, people) => {
      const matches = matchNamesakes(participants, people).filter(Boolean);
      assert.equal(new Set(matches).size, matches.length);
    }),
  );
});

test('two words share a typo key exactly when at most one edit separates them', () => {
  const words = fc.stringMatching(/^[abc]{2,4}$/);
  const listTranspositions = (word) =>
    Array.from(
      word.slice(1),
      (next, index) => word.slice(0, index) + next + word[index] + word.slice(index + 2),
    );
  assertProperty(
    fc.property(words, words, (stored, typed) => {
      const expected = distance(stored, typed) <= 1 || listTranspositions(typed).includes(stored);
      const storedKeys = createStoredTypoKeys(stored);
      assert.equal(
        createQueryTypoKeys(typed).some((key) => storedKeys.includes(key)),
        expected,
      );
    }),
    { numRuns: 1000 },
  );
});
