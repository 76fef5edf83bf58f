import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createCatalogue, listTexts } from './fixtures/catalogues.js';

const ORIGINAL = 'THW ban the advertising of sugary drinks to children';
const VARIANT = 'THW tax the advertising of sugary drinks';
const catalogue = await createCatalogue([
  ORIGINAL,
  VARIANT,
  'This House would ban the advertising of sugary drinks to children.',
  'THBT the rise of remote working has done more harm than good',
  'THW ban private cars from city centres',
  'THS a four-day school week',
  'THR the decline of local newspapers',
]);

async function checkDraft(text, library = catalogue) {
  return (await library.checkDrafts([text])).items[0];
}

describe('a draft', () => {
  for (const [description, text, expectedVerdict] of [
    [
      'typed differently',
      'this house would ban the advertising of sugary drinks to children',
      'same',
    ],
    ['in Australs wording', 'That we should ban advertising of sugary drinks to children', 'same'],
    [
      'reworded',
      'THBT advertisements for sugary drinks aimed at kids should be prohibited',
      'close',
    ],
    ['numbered', `2. ${ORIGINAL}`, 'same'],
    ['labelled with its round', `Open Semi-final: ${ORIGINAL}`, 'same'],
    ['negated', 'THW not ban the advertising of sugary drinks to children', 'close'],
    [
      'sharing a stock phrase',
      'THBT the rise of deep-sea mining has done more harm than good',
      'new',
    ],
    ['with no words', '???', 'new'],
  ]) {
    test(`${description} is ${expectedVerdict}`, async () => {
      assert.equal((await checkDraft(text)).verdict, expectedVerdict);
    });
  }

  test('lists every time it was set before any other wording', async () => {
    const { matches } = await checkDraft(ORIGINAL);
    assert.deepEqual(
      matches.map(({ id }) => id),
      ['1', '3', '2'],
    );
  });

  test('lists a second close wording although the nearest was set more than five times', async () => {
    const library = await createCatalogue([...Array(6).fill(ORIGINAL), `${ORIGINAL} online`]);
    const { matches } = await checkDraft(ORIGINAL.replace('ban', 'prohibit'), library);
    assert.deepEqual(listTexts(matches), [...Array(4).fill(ORIGINAL), `${ORIGINAL} online`]);
  });

  test('is new to an empty library', async () => {
    const item = await checkDraft(ORIGINAL, await createCatalogue([]));
    assert.deepEqual(item, { text: ORIGINAL, verdict: 'new', matches: [] });
  });
});

describe('a motion’s detail', () => {
  test('lists where the same text was also set', async () => {
    const { alsoSetAt } = await catalogue.getMotionDetail('1');
    assert.deepEqual(alsoSetAt, [catalogue.getMotion('3')]);
  });

  test('lists other wordings as similar', async () => {
    assert.deepEqual(listTexts((await catalogue.getMotionDetail('1')).similar), [VARIANT]);
  });
});

test('hasMotionText finds a motion that has no words', async () => {
  assert.equal(await (await createCatalogue(['???'])).hasMotionText('???'), true);
});

test('hasMotionText accepts another form of a whole motion, and not a part of one', async () => {
  assert.equal(await catalogue.hasMotionText('This House supports a four day school week.'), true);
  assert.equal(await catalogue.hasMotionText('THS a four-day school'), false);
});
