import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { markMatches } from '../../../domain/text/markMatches.js';
import { createCatalogue, listTexts } from './fixtures/catalogues.js';

async function searchTexts(entries, query) {
  const catalogue = await createCatalogue(entries);
  return listTexts((await catalogue.searchMotions(query)).items);
}

async function suggestSearches(entries, query) {
  return (await createCatalogue(entries)).suggestSearches(query);
}

describe('a search', () => {
  for (const [rule, q, expectedText, otherText] of [
    ['needs every word', 'zoos ban', 'THW ban zoos', 'THW fund zoos'],
    ['takes quotes as a phrase', '“free trade”', 'THS free trade', 'THW trade free time'],
    ['ignores an unclosed quote', '"free tra', 'THS free trade', 'THS free buses'],
    ['completes an unknown last word', 'ban nucl', 'THW ban nuclear tests', 'THW ban zoos'],
    ['does not complete a known word', 'art', 'THW fund art', 'THW fund artillery'],
    ['has no stop words', 'WHO', 'THW defund the WHO', 'THW defund the whole UN'],
    ['tells a house from This House', 'house', 'THS house arrest', 'This House would fly'],
    ['has results while This House is typed', 'this ho', 'THW fly', 'That we should fly'],
    ['finds Chinese', '核武器', '应当禁止核武器', '核电不是武器'],
    ['finds one Han character', '核', '应当禁止核武器', '应当禁止动物园'],
    ['finds Japanese', 'ゲーム', '本院はゲームを禁止する', '本院はゲートとハムを禁止する'],
    ['finds Thai', 'อาวุธ', 'สภานี้จะห้ามอาวุธปืน', 'สภานี้จะห้ามสวนสัตว์'],
    ['finds Korean before a particle', '핵무기', '핵무기를 금지한다', '동물원을 금지한다'],
    ['finds Arabic without its vowel marks', 'حرب', 'الندم على حَرْب', 'الندم على سلام'],
    ['finds a word that objects inherit', 'constructor', 'THW tax constructors', 'THW fly'],
  ]) {
    test(rule, async () => {
      assert.deepEqual(await searchTexts([otherText, expectedText], { q }), [expectedText]);
    });
  }

  test('completes only the last word', async () => {
    assert.deepEqual(await searchTexts(['THW ban nuclear tests'], { q: 'nucl ban' }), []);
  });

  test('of punctuation alone finds nothing', async () => {
    assert.deepEqual(await searchTexts(['THW ban zoos'], { q: '%_' }), []);
  });

  test('marks a word completed from the other spelling', async () => {
    const catalogue = await createCatalogue(['THW legalise duels', 'THW legalize squatting']);
    const { items, highlight } = await catalogue.searchMotions({ q: 'legalis' });
    assert.deepEqual(markMatches(items[1].text, highlight)[1], { text: 'legalize', isMatch: true });
  });

  test('counts and pages past 100 results', async () => {
    const catalogue = await createCatalogue(Array(125).fill('THW ban zoos'));
    const { items, total } = await catalogue.searchMotions({ q: 'zoos', page: 5 });
    assert.deepEqual([total, items.length, items[0].id], [125, 5, '121']);
  });
});

describe('the wording filter', () => {
  const textsByWording = {
    would: ['THW fly', 'In wartime, This House would fly', 'That we should fly'],
    believes: ['THBT states should support art', 'That art would be better unfunded'],
    regrets: ['THR flying', 'That we regret flying'],
    supports: ['THS art as therapy'],
    opposes: ['TH strongly opposes zoos'],
    prefers: ['THP a world that would never end'],
    actor: ['TH, as Peru, would fly', 'As a parent, THW fly', 'That, as Peru, we would fly'],
  };
  for (const [wording, texts] of Object.entries(textsByWording)) {
    test(`selects "${wording}" motions`, async () => {
      const allTexts = Object.values(textsByWording).flat();
      assert.deepEqual(await searchTexts(allTexts, { wording: [wording] }), texts);
    });
  }
});

describe('suggestions', () => {
  test('leave out a tournament whose name only starts with a word of the motions', async () => {
    const library = await createCatalogue([{ text: 'THW abolish the UN', name: 'Union Cup' }]);
    assert.deepEqual((await library.suggestSearches({ q: 'UN' })).tournaments, []);
  });

  test('offer one tournament when motions match too', async () => {
    const entries = ['Harbour Cup', 'Harbour Open'].map((name) => ({
      text: 'THW dredge the harbour',
      name,
    }));
    assert.equal((await suggestSearches(entries, { q: 'harbour' })).tournaments.length, 1);
  });

  test('offer related forms, counted under the filters', async () => {
    const entries = [
      { text: 'THR liberal feminism', format: 'BP' },
      { text: 'THS liberal feminists', format: 'BP' },
      { text: 'THO liberal feminists', format: 'CP' },
    ];
    const suggestions = await suggestSearches(entries, { q: 'Liberal feminism', format: ['BP'] });
    assert.deepEqual(suggestions.relatedForms, [
      { word: 'feminists', q: 'Liberal feminists', count: 1 },
    ]);
  });

  test('do not offer "theists" as a form of "the"', async () => {
    const suggestions = await suggestSearches(['THO the draft', 'THW tax theists'], { q: 'the' });
    assert.deepEqual(suggestions.relatedForms, []);
  });

  test('count the motions that match only with their infoslide', async () => {
    const entries = ['THW ban zoos', 'THW ban it'].map((text) => ({ text, infoslide: 'A zoo.' }));
    assert.equal((await suggestSearches(entries, { q: 'ban zoos' })).infoslideCount, 1);
  });

  test('respell a search with no result', async () => {
    const suggestions = await suggestSearches(['THW ban nuclear weapons'], { q: 'nucelar wepons' });
    assert.equal(suggestions.didYouMean, 'nuclear weapons');
  });

  test('offer no respelling that has no result either', async () => {
    const suggestions = await suggestSearches(['THS nuclear power', 'THO zoos'], {
      q: 'nucelar zoos',
    });
    assert.equal(suggestions.didYouMean, null);
  });

  test('offer the tournament that a search names, closest name first', async () => {
    const names = ['Harbour Pre-Worlds Open 2016', 'Lakeside Worlds 2016', 'Hill Worlds 2015'];
    const entries = names.map((name) => ({ text: 'THW fly', name }));
    const { tournaments } = await suggestSearches(entries, { q: 'worlds 2016' });
    assert.deepEqual(
      tournaments.map(({ name }) => name),
      [names[1], names[0]],
    );
  });
});

describe('a tournament search', () => {
  const entries = [
    { text: 'THW fly', name: 'Lakeside Open', otherNames: ['9th Tarn Cup'], year: 2019 },
    { text: 'THW swim', name: 'Malmö Open', year: 2018 },
  ];
  for (const [rule, q, expectedName] of [
    ['matches the starts of words, without accents', 'malmo op', 'Malmö Open'],
    ['matches the year', 'open 2019', 'Lakeside Open'],
    ['matches another name of the tournament', 'tarn', 'Lakeside Open'],
  ]) {
    test(rule, async () => {
      const { items } = (await createCatalogue(entries)).searchTournaments({ q });
      assert.deepEqual(
        items.map(({ name }) => name),
        [expectedName],
      );
    });
  }
});

test('another way to write the number of an id finds no motion', async () => {
  const catalogue = await createCatalogue(['THW fly']);
  assert.deepEqual(['01', '1e0', ' 1'].map(catalogue.getMotion), [null, null, null]);
});
