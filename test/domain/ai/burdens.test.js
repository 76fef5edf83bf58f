import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getBurden } from '../../../domain/ai/burdens.js';
import { assertProperty } from '../../support/properties.js';

for (const [motionText, side, expectedBurden] of [
  ['THW ration flights', 'Prop', /workable policy/],
  ['This House would ration flights', 'Opp', /Accept that it passes/],
  ['THBT ferries should be free', 'Prop', /statement is true/],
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
