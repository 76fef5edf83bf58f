import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertRecords, readContent } from './fixtures/readContent.js';

describe('text', () => {
  function readOutline(...roundLines) {
    const lines = ['Birch Cup', '\t2019', '\t\tR1', ...roundLines.map((line) => `\t\t\t${line}`)];
    return readContent('a.txt', lines.join('\n'));
  }

  function createPositionLines(...counts) {
    return ['OG', 'OO', 'CG', 'CO'].map(
      (position, index) => `\t${position} $stats ${counts[index]}`,
    );
  }

  test('names an edition that is only a year after its series', () =>
    assertRecords(readOutline('THW fly'), [
      { row: 4, text: 'THW fly', tournament: 'Birch Cup 2019', round: 'R1' },
    ]));

  test('keeps $stats out of the infoslide, and removes CSV quoting', () =>
    assertRecords(
      readOutline('THW fly', '\tBalance $stats 1, 2', '\t"A ""kite"" flies.', '\tIt lands."'),
      [{ infoslide: 'A "kite" flies.\nIt lands.' }],
    ));

  test('gives an infoslide that opens a round to the motion after it', () =>
    assertRecords(readOutline('Info: Kites fly.', 'THW fly'), [
      { text: 'THW fly', infoslide: 'Kites fly.' },
    ]));

  test('reads ranks by position', async () => {
    const [{ results }] = await readOutline(
      'THW fly',
      ...createPositionLines('1, 0, 0, 0', '0, 1, 0, 0', '0, 0, 1, 0', '0, 0, 0, 1'),
    );
    assert.deepEqual(results, {
      kind: 'ranks',
      positions: { OG: [1, 0, 0, 0], OO: [0, 1, 0, 0], CG: [0, 0, 1, 0], CO: [0, 0, 0, 1] },
    });
  });

  test('reads teams advancing by position', async () => {
    const [{ results }] = await readOutline(
      'THW fly',
      ...createPositionLines('2, 0', '1, 1', '1, 1', '0, 2'),
    );
    assert.deepEqual(results, {
      kind: 'advancing',
      positions: { OG: [2, 0], OO: [1, 1], CG: [1, 1], CO: [0, 2] },
    });
  });

  test('adds up the wins of parallel rounds, and keeps vetoes', async () => {
    const [{ results }] = await readOutline(
      'THW fly',
      '\tQF Balance $stats 1, 2, 4',
      '\tESL SF Balance $stats 1, 0, 2',
      '\tQF Veto $stats 0, 1, 8',
    );
    assert.deepEqual(results, {
      kind: 'wins',
      governmentWins: 2,
      oppositionWins: 2,
      roundRoomCount: 6,
      governmentVetoes: 0,
      oppositionVetoes: 1,
    });
  });

  test('reads a shallower outline indented with spaces', () =>
    assertRecords(readContent('a.txt', 'Alder Open\n  Final\n    THW fly'), [
      { text: 'THW fly', tournament: 'Alder Open', round: 'Final' },
    ]));

  test('reads an outline of editions with no rounds', () =>
    assertRecords(readContent('a.txt', 'Birch Cup\n\t2019\n\t\tTHW fly'), [
      { tournament: 'Birch Cup 2019', round: undefined },
    ]));

  test("takes the line before Round 1 in a flat list for the tournament's name", () =>
    assertRecords(readContent('a.txt', 'Alder Open\nR1 - THW fly\nBirch Cup\nRound 1\nTHW sail'), [
      { text: 'THW fly', tournament: 'Alder Open', round: 'R1' },
      { text: 'THW sail', tournament: 'Birch Cup', round: 'Round 1' },
    ]));

  test('reads one motion a line, under any round headings', () =>
    assertRecords(readContent('Club.txt', 'THW fly\n\nRound 2\nFinals are unfair'), [
      { text: 'THW fly', tournament: 'Club', round: undefined },
      { text: 'Finals are unfair', tournament: 'Club', round: 'Round 2' },
    ]));
});
