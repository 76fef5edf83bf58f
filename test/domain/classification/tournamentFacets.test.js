import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { inferTournamentFacets } from '../../../domain/classification/tournamentFacets.js';
import { FORMATS, LEVELS, REGIONS } from '../../../domain/facets.js';
import { assertProperty } from '../../support/properties.js';

const CASES_BY_FACET = {
  format: [
    [
      'ranked results, whatever the name',
      { name: 'Alder Pre-Australs', resultKind: 'ranks' },
      'BP',
    ],
    ['a championship in the name', { name: 'Alder Pre-EUDC 2024' }, 'BP'],
    ['a championship joined to its year', { name: 'WUDC2031' }, 'BP'],
    [
      'a format in the series',
      { series: 'Alder Asian Parliamentary', name: '2024' },
      'AsiansAustrals',
    ],
    ['a Canadian Parliamentary name', { name: 'Alder CP Classic' }, 'CP'],
    ['a format that has no facet value', { name: 'Alder Public Forum' }, 'Other'],
    ['"World" outside a championship name', { name: 'Better World Cup' }, null],
    [
      'three motions a round in Asia',
      { name: 'Alder IV', country: 'Nepal', motionsPerRound: 3 },
      'AsiansAustrals',
    ],
    [
      'three motions a round in Europe',
      { name: 'Alder Cup', country: 'Spain', motionsPerRound: 3 },
      null,
    ],
    [
      'more motions a round than any format offers',
      { name: 'Alder Cup', motionsPerRound: 9 },
      null,
    ],
    ['an IV with one motion a round', { name: 'Alder IV', motionsPerRound: 1 }, 'BP'],
    ['a Canadian IV', { name: 'Alder IV', country: 'Canada', motionsPerRound: 1 }, null],
    ['a European Open with one motion a round', { name: 'Oslo Open', motionsPerRound: 1 }, 'BP'],
    ['an Asian Open with one motion a round', { name: 'Hanoi Open', motionsPerRound: 1 }, null],
    [
      'a choice of motions in Australs wording',
      { country: 'Kenya', motionsPerRound: 3, motionTexts: ['That we should ban zoos'] },
      'AsiansAustrals',
    ],
    ['an Open of unknown shape', { name: 'Oslo Open' }, null],
    [
      'an Open with two-team results',
      { name: 'Oslo Open', motionsPerRound: 1, resultKind: 'wins' },
      null,
    ],
    [
      'a European event in English',
      { country: 'Latvia', motionsPerRound: 1, motionTexts: ['THW ban zoos'] },
      'BP',
    ],
    [
      'a European event in German',
      { country: 'Germany', motionsPerRound: 1, motionTexts: ['Brauchen wir Zoos?'] },
      null,
    ],
    ['an Asian schools event', { name: 'Nepal Schools Open', motionsPerRound: 1 }, 'WorldSchools'],
    ['a British schools event', { name: 'Leeds Schools Open', motionsPerRound: 1 }, null],
  ],
  level: [
    ['an IV', { name: 'Alder IV' }, 'University'],
    ['an Open held by a university', { name: 'Alder University Open' }, 'Open'],
    ['a Pro-Am', { name: 'Alder Pro-Am Open' }, 'Novice'],
    ['a novice event for schools', { name: 'Alder Novice Schools Open' }, 'School'],
    ['a law school', { name: 'Alder Law School Debate' }, 'University'],
    ['a name without a level', { name: 'Alder Cup' }, null],
  ],
  region: [
    [
      'a world championship, wherever it is held',
      { name: '60th Lima Worlds', country: 'Peru' },
      'International',
    ],
    [
      'a warm-up for a world championship',
      { name: 'Alder Pre-Worlds', country: 'Peru' },
      'Latin America',
    ],
    [
      'an event that borrows the name "Worlds"',
      { name: 'Alder Worlds', country: 'Kenya' },
      'Africa',
    ],
    [
      'a continental event on an international circuit',
      { name: 'Alder EUDC', circuit: 'International' },
      'Europe',
    ],
    [
      'an event with no host on an international circuit',
      { name: 'Alder League', circuit: 'International' },
      'International',
    ],
    ['the schools world championship', { name: 'WSDC 2031', country: 'Kenya' }, 'International'],
    ['a local event named after its format', { name: 'Nairobi WSDC' }, 'Africa'],
    ['a country within a wider circuit', { circuit: 'Europe', country: 'Wales' }, 'UK & Ireland'],
    ['a circuit alone', { circuit: 'Australia and New Zealand' }, 'Oceania'],
    ['a circuit that spans two regions', { circuit: 'Europe and IoNA' }, null],
    ['a city alone', { city: 'Doha' }, 'Middle East'],
    ['a place name that contains another', { name: 'New South Wales Cup' }, 'Oceania'],
    [
      'a country that contradicts the name',
      { name: 'London Cup', country: 'Canada' },
      'North America',
    ],
  ],
};

for (const [facet, cases] of Object.entries(CASES_BY_FACET)) {
  describe(`the inferred ${facet}`, () => {
    for (const [description, tournament, expected] of cases) {
      test(`is ${expected} for ${description}`, () => {
        assert.equal(inferTournamentFacets(tournament)[facet], expected);
      });
    }
  });
}

test('every inferred facet is a known value or null, whichever inputs are missing', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('Open', 'WSDC', 'Novice', 'Asia', 'Pre'),
    fc.string(),
  );
  const textArbitrary = fc.option(fc.array(wordArbitrary).map((words) => words.join(' ')));
  const tournamentArbitrary = fc.record(
    {
      name: textArbitrary,
      series: textArbitrary,
      circuit: textArbitrary,
      country: textArbitrary,
      city: textArbitrary,
      motionsPerRound: fc.option(fc.nat(5)),
      resultKind: fc.constantFrom('ranks', 'advancing', 'wins'),
      motionTexts: fc.array(fc.string()),
    },
    { requiredKeys: [] },
  );
  assertProperty(
    fc.property(tournamentArbitrary, (tournament) => {
      const { format, level, region } = inferTournamentFacets(tournament);
      assert.ok([...FORMATS, null].includes(format));
      assert.ok([...LEVELS, null].includes(level));
      assert.ok([...REGIONS, null].includes(region));
    }),
  );
});
