import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { importRecords } from '../../support/features/library.js';
import { assertProperty } from '../../support/properties.js';
import { setUpLibraryDatabase } from './fixtures/libraryDatabase.js';
import { createSlate, MOTIONS } from './fixtures/slates.js';

const library = await setUpLibraryDatabase();
const SLATE = MOTIONS.slice(0, 4);
const ALDER_OPEN = createSlate('5th Alder Open 2020', SLATE);

function importSource(sourceName, records, options) {
  return importRecords(library.pool, records, { sourceName, ...options });
}

/** Imports each list of records as a source of its own, and returns the library's state. */
async function importSources(...recordLists) {
  for (const [index, records] of recordLists.entries())
    await importSource(`Source ${index}`, records);
  return library.readState();
}

describe('a second source beside 5th Alder Open 2020', () => {
  const CASES = [
    ['another name with the same motions', 1, createSlate('AO 2020', SLATE)],
    ['an undated name with the same motions', 1, createSlate('AO', SLATE)],
    [
      'the same name with a further round',
      1,
      [{ tournament: '2020 5th ALDER open', round: 'GF', text: MOTIONS[7] }],
    ],
    ['the same name with its own Round 1', 2, createSlate('5th Alder Open 2020', MOTIONS.slice(4))],
    ['the same motions in another year', 2, createSlate('AO 2021', SLATE)],
    ["the host's event under another name and year", 1, createSlate('Alder Debates 2021', SLATE)],
    ['the next edition with the same motions', 2, createSlate('5th Alder Open 2021', SLATE)],
    ["the host's larger event of the next year", 2, createSlate('Alder Debates 2021', MOTIONS)],
    ['the same motions under another edition number', 2, createSlate('9th Birch Cup 2020', SLATE)],
    [
      'a practice event that reuses two motions',
      2,
      createSlate('Warm-up 2020', MOTIONS.slice(2, 5)),
    ],
  ];
  for (const [description, expectedCount, records] of CASES) {
    test(`${description} gives ${expectedCount} tournament(s)`, async () => {
      const { tournaments } = await importSources(ALDER_OPEN, records);
      assert.equal(tournaments.length, expectedCount);
    });
  }
});

test('within one file, a smaller event on the same motions stays apart', async () => {
  const { tournaments } = await importSources([
    ...createSlate('Birch Cup 2020', MOTIONS),
    ...ALDER_OPEN,
  ]);
  assert.equal(tournaments.length, 2);
});

test('an event whose rows are dated on both sides of New Year is one tournament', async () => {
  const { tournaments } = await importSources([
    ...createSlate('Alder Open', SLATE, { date: '2020-12-29' }),
    { tournament: 'Alder Open', round: 'GF', text: MOTIONS[7], date: '2021-01-03' },
  ]);
  assert.equal(tournaments.length, 1);
});

test("a host's events on different days of consecutive years stay apart", async () => {
  const { tournaments } = await importSources(
    createSlate('Alder Open', SLATE, { date: '2020-10-03' }),
    createSlate('Alder Trials', SLATE, { date: '2021-02-06' }),
  );
  assert.equal(tournaments.length, 2);
});

test('a listing that matches two tournaments joins one and fuses none', async () => {
  const birchCup = createSlate('Birch Cup 2020', MOTIONS.slice(4));
  const { tournaments } = await importSources(
    ALDER_OPEN,
    birchCup,
    createSlate('Cedar IV 2020', MOTIONS),
  );
  assert.deepEqual(
    tournaments.map(({ name }) => name),
    ['5th Alder Open 2020', 'Birch Cup 2020'],
  );
});

test('a retyped motion keeps its id and gains the infoslide', async () => {
  const first = await importSource('A', ALDER_OPEN);
  const retyped = {
    ...ALDER_OPEN[0],
    text: 'This House would replace all school bells with birdsong.',
    infoslide: 'Birds sing.',
  };
  const second = await importSource('B', [retyped]);
  const [motion] = (await library.readState()).motions;
  assert.deepEqual(second.placements, [first.placements[0]]);
  assert.deepEqual([motion.text, motion.infoslide], [MOTIONS[0], 'Birds sing.']);
});

test('a motion with a definition appended matches once the rest of the slate does', async () => {
  const texts = SLATE.with(3, `${SLATE[3]} (meaning any planted area where fruit trees grow)`);
  const { motions } = await importSources(ALDER_OPEN, createSlate('AO 2020', texts));
  assert.equal(motions.length, 4);
});

test('similar options in one round stay apart', async () => {
  const options = ['small', 'large'].map((size) => ({
    tournament: 'Alder Open',
    round: 1,
    text: `THW ban all ${size} kites from public parks`,
  }));
  const { motions } = await importSources([options[1]], options);
  assert.deepEqual(
    motions.map(({ text }) => text),
    [options[1].text, options[0].text],
  );
});

test('a repeated row is one motion, and a motion set in two rounds is two', async () => {
  const records = ['QF', 'Quarters', 'ESL SF'].map((round) => ({ round, text: MOTIONS[0] }));
  const { addedCount, existingCount } = await importSource('A', records);
  assert.deepEqual({ addedCount, existingCount }, { addedCount: 2, existingCount: 1 });
});

test('a clean text replaces one with lost characters', async () => {
  const [damaged, clean] = ['\ufffd', '’'].map((mark) =>
    createSlate('Alder Open', [`THW tax every kite that isn${mark}t flown over the sea`]),
  );
  const { motions } = await importSources(damaged, clean);
  assert.deepEqual(
    motions.map(({ text }) => text),
    [clean[0].text],
  );
});

test('a stated facet replaces an inferred one but not another stated one', async () => {
  const { tournaments } = await importSources(
    createSlate('Alder Open', SLATE, { format: 'CP' }),
    createSlate('Alder Open', SLATE, { format: 'BP', level: 'Novice' }),
  );
  assert.deepEqual([tournaments[0].format, tournaments[0].level], ['CP', 'Novice']);
});

test("a source's topic labels replace guessed topics", async () => {
  const text = 'THW ban professional football';
  assert.deepEqual((await importSources([{ text }])).motions[0].topics, ['Sport']);
  assert.deepEqual((await importSources([{ text, topics: ['Health'] }])).motions[0].topics, [
    'Health',
  ]);
});

test('concurrent imports of one tournament add it once', async () => {
  await Promise.all([importSource('A', ALDER_OPEN), importSource('B', ALDER_OPEN)]);
  assert.equal((await library.readState()).motions.length, 4);
});

test('importing any sources again, in reverse order, changes nothing', () => {
  const slate = fc
    .tuple(
      fc.constantFrom('Alder Open', 'Alder Open 2020', 'AO 2020', '2nd Birch Cup', '3rd Birch Cup'),
      fc.shuffledSubarray([...SLATE, ...SLATE.map((text) => `${text} today`)], { minLength: 1 }),
      fc.record(
        {
          date: fc.constantFrom('2020-01-01', '2020-06-01'),
          level: fc.constantFrom('Open', 'School'),
          infoslide: fc.string({ unit: 'binary' }),
          round: fc.constantFrom('', 'QF', 'QF, ESL SF'),
        },
        { requiredKeys: [] },
      ),
    )
    .map((slateArguments) => createSlate(...slateArguments));
  const source = fc.array(slate, { maxLength: 3 }).map((slates) => slates.flat());

  return assertProperty(
    fc.asyncProperty(fc.array(source, { minLength: 2, maxLength: 3 }), async (sources) => {
      await library.clear();
      const expectedState = await importSources(...sources);
      for (const [index, records] of [...sources.entries()].reverse())
        await importSource(`Source ${index}`, records);
      assert.deepEqual(await library.readState(), expectedState);
    }),
    { numRuns: 25 },
  );
});

describe('records from a tab', () => {
  test("follow the tab's sequence, and sort among the rounds from a file", async () => {
    const createRecord = (round, index) => ({
      tournament: 'Alder Open',
      round,
      text: MOTIONS[index],
    });
    const tabRecords = ['Round 1', 'Mystery Round', 'Semifinals', 'Novice Semifinals'].map(
      (round, index) => ({ ...createRecord(round, index), roundOrder: index + 1 }),
    );
    const { motions } = await importSources(
      [createRecord('GF', 6), createRecord('R3', 7)],
      tabRecords,
    );
    assert.deepEqual(
      motions.map((motion) => motion.round_label),
      ['Round 1', 'Mystery Round', 'Round 3', 'Semifinals', 'Novice Semifinals', 'Grand Final'],
    );
  });

  test("replace older results, which a file's do not", async () => {
    const createRecords = (governmentWins, roundOrder) => [
      {
        ...ALDER_OPEN[0],
        roundOrder,
        results: { kind: 'wins', governmentWins, oppositionWins: 0 },
      },
    ];
    const { motions } = await importSources(
      createRecords(1),
      createRecords(2, 1),
      createRecords(3),
    );
    assert.equal(motions[0].results.governmentWins, 2);
  });

  test('join the tournament that tournamentId names', async () => {
    const [{ tournamentId }] = (await importSource('A', ALDER_OPEN)).placements;
    const { placements } = await importSource('B', createSlate('Renamed', [MOTIONS[7]]), {
      tournamentId,
    });
    assert.equal(placements[0].tournamentId, tournamentId);
  });

  test('never join one of excludedTournamentIds', async () => {
    const [{ tournamentId }] = (await importSource('A', ALDER_OPEN)).placements;
    const { placements } = await importSource('B', ALDER_OPEN, {
      excludedTournamentIds: [tournamentId],
    });
    assert.notEqual(placements[0].tournamentId, tournamentId);
  });
});
