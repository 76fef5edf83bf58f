import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getBurden } from '../../../domain/ai/burdens.js';
import { assertProperty } from '../../support/properties.js';

for (const [motionText, side, expectedBurden] of [
  ['THW ration flights', 'Prop', /workable policy/],
  ['This House would ration flights', 'Opp', /Accept that it passes/],
  ['THBT tourism has failed small islands', 'Prop', /statement is true/],
  ['THBT a rise in interest rates helps savers', 'Prop', /statement is true/],
  ['THBT ferries should be free', 'Prop', /better than the likely alternative/],
  ["That ports shouldn't admit cruise ships", 'Opp', /course you defend instead/],
  ["THBT it is in Iceland's best interests to ration flights", 'Prop', /actor's own interests/],
  ['THBT the canal was not in the interest of Panama', 'Prop', /actor's own interests/],
  ['THW prefer a world without clocks', 'Opp', /cannot offer a third/],
  ['TH, as a chef, regrets the food blog', 'Prop', /counterfactual.*actor's own interests/],
  ['THR the rise of the food blog', 'Prop', /counterfactual.*better/],
  ['THR the rise of the food blog', 'Opp', /counterfactual.*worse/],
  ['THS the rise of night trains', 'Prop', /more good than harm/],
  ['THO the rise of night trains', 'Prop', /more harm than good/],
  ['THP a world without clocks', 'Opp', /cannot offer a third/],
  ['TH, as a young chef, would move abroad', 'Opp', /actor's own interests/],
  ['Esta Casa cerraría los puertos', 'Prop', /Define the motion fairly/],
]) {
  test(`the ${side} burden of "${motionText}" follows its wording`, () => {
    assert.match(getBurden(motionText, side), expectedBurden);
  });
}

test('the two sides of any motion have different burdens', () => {
  const opening = fc.constantFrom('', 'THW', 'THBT', 'THR', 'THS', 'THO', 'THP', 'TH, as');
  assertProperty(
    fc.property(opening, fc.string({ unit: 'grapheme' }), (prefix, rest) => {
      assert.notEqual(
        getBurden(`${prefix} ${rest}`, 'Prop'),
        getBurden(`${prefix} ${rest}`, 'Opp'),
      );
    }),
  );
});
