import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { load } from 'cheerio/slim';
import { formatSchema, slotSchema } from '../../../domain/schemas/practice.js';
import { describeFormat, formatDuration } from '../../../domain/timer/durations.js';
import { listFormats } from '../../../domain/timer/formats/formatList.js';
import { replaceSlot } from '../../../domain/timer/formats/slotEdits.js';
import { getSlotPeriod, listSlotBells } from '../../../domain/timer/formats/slots.js';
import { NEEDS_REFERENCE_DATA, resolveReferencePath } from '../../support/referenceData.js';
import { findFormat } from './fixtures/rounds.js';

const [BP_SLOT] = findFormat('BP').slots;

test('a countdown passes through 0:00 into negative time', () => {
  assert.deepEqual([3600, 1, 0, -1, -80].map(formatDuration), [
    '60:00',
    '0:01',
    '0:00',
    '-0:01',
    '-1:20',
  ]);
});

describe('built-in formats', () => {
  const expectedDescriptions = {
    BP: '8 × 7:00 · 15:00 prep',
    AsiansAustrals: '6 × 7:00 + 2 × 4:00 · 30:00 prep',
    WorldSchools: '6 × 8:00 + 2 × 4:00 · 60:00 prep',
    CP: '4 × 7:00 + 1 × 3:00',
    'cp-university-pmre': '1 × 6:00 + 2 × 7:00 + 1 × 10:00 + 1 × 4:00',
  };
  for (const [formatId, expected] of Object.entries(expectedDescriptions)) {
    test(`${formatId} is ${expected}`, () =>
      assert.equal(describeFormat(findFormat(formatId)), expected));
  }
  test('the Opposition replies first', () => {
    const replyNames = findFormat('WorldSchools')
      .slots.slice(6)
      .map(({ name }) => name);
    assert.deepEqual(replyNames, ['Opposition Reply', 'Proposition Reply']);
  });
  test('every one passes the schema of the editor', () => {
    assert.deepEqual(
      listFormats([]).filter((format) => !formatSchema.safeParse(format).success),
      [],
    );
  });
});

describe('editing', () => {
  for (const [seconds, expected] of [
    [29, false],
    [30, true],
    [1200, true],
    [1201, false],
    [60.5, false],
    [NaN, false],
  ]) {
    test(`a slot of ${seconds} seconds is ${expected ? 'valid' : 'invalid'}`, () => {
      assert.equal(
        slotSchema.safeParse({ ...BP_SLOT, allowsPois: false, seconds }).success,
        expected,
      );
    });
  }
  test('protected time cannot cover the whole slot', () => {
    const { error } = slotSchema.safeParse({ ...BP_SLOT, seconds: 120 });
    assert.deepEqual(error.issues[0].path, ['protectedEnd']);
  });
  test('a slot without protected time has only its final bells', () => {
    const bells = listSlotBells({ ...BP_SLOT, protectedStart: 0, protectedEnd: 0 });
    assert.deepEqual(bells, [{ type: 'timeUp', elapsedSeconds: 420 }]);
  });
  test('updating matching slots leaves the replies unchanged', () => {
    const { slots } = findFormat('CP');
    const editedSlots = replaceSlot(
      slots,
      0,
      { ...slots[0], seconds: 300 },
      { updatesMatching: true },
    );
    assert.deepEqual(
      editedSlots.map(({ seconds }) => seconds),
      [300, 300, 300, 300, 180],
    );
  });
  test('a saved format replaces the built-in one with its id', () => {
    const editedFormat = { ...findFormat('BP'), prepSeconds: 60 };
    assert.deepEqual(listFormats([editedFormat]), [editedFormat, ...listFormats([]).slice(1)]);
  });
});

const DEBATEKEEPER_FILE_NAMES = {
  BP: 'bp',
  AsiansAustrals: 'asian',
  WorldSchools: 'worldschools',
  'bp-5': 'bp5',
  'bp-6': 'bp6',
  australs: 'australs',
  easters: 'aueasters',
  uadc: 'asian',
  'schools-short': 'worldschools4',
  'cp-university': 'canadian',
  'cp-split': 'canadian-splitopp',
  'cp-split-pmre': 'canadian-pmre-splitopp',
  american: 'apda',
};

function parseDuration(text = '0') {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** Returns the prep time and each speech's audible bells, as [elapsed seconds, rings, opens POIs]. */
async function readDebatekeeperTiming(fileName) {
  const select = load(
    await readFile(resolveReferencePath('timer-formats', `${fileName}.xml`), 'utf8'),
    { xml: true },
  );
  const speeches = select('speeches > speech')
    .toArray()
    .map((speech) => {
      const speechType = select(`speech-type[ref="${speech.attribs.type}"]`);
      return speechType
        .find('bell:not([number="0"])')
        .toArray()
        .map(({ attribs }) => [
          parseDuration(attribs.time === 'finish' ? speechType.attr('length') : attribs.time),
          Number(attribs.number ?? 1),
          attribs['next-period'] === 'pois-allowed',
        ]);
    });
  return { prepSeconds: parseDuration(select('prep-time').attr('length')), speeches };
}

describe("speeches and bells match Debatekeeper's files", NEEDS_REFERENCE_DATA, () => {
  for (const [formatId, fileName] of Object.entries(DEBATEKEEPER_FILE_NAMES)) {
    test(`${formatId} matches ${fileName}.xml`, async () => {
      const { prepSeconds, slots } = findFormat(formatId);
      const speeches = slots.map((slot) =>
        listSlotBells(slot).map(({ type, elapsedSeconds }) => [
          elapsedSeconds,
          type === 'timeUp' ? 2 : 1,
          getSlotPeriod(slot, elapsedSeconds) === 'poisOpen',
        ]),
      );
      assert.deepEqual({ prepSeconds, speeches }, await readDebatekeeperTiming(fileName));
    });
  }
});
