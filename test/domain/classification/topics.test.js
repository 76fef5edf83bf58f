import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { MOTION_KEYWORD_SETS } from '../../../domain/classification/keywords/index.js';
import { mapTopicLabels } from '../../../domain/classification/topicLabels.js';
import { classifyTopics } from '../../../domain/classification/topics.js';
import { MAX_TOPICS_PER_MOTION, TOPICS } from '../../../domain/facets.js';
import { createTextKey } from '../../../domain/text/terms.js';
import { assertProperty } from '../../support/properties.js';

const KEYWORDS_BY_TOPIC = MOTION_KEYWORD_SETS.flatMap(Object.entries).map(([topic, keywords]) => [
  topic,
  Object.values(keywords).flatMap((phrases) => phrases.split(',')),
]);
const phraseArbitrary = fc.oneof(
  fc.constantFrom(...KEYWORDS_BY_TOPIC.flatMap(([, phrases]) => phrases)),
  fc.string({ unit: 'grapheme' }),
);
const textArbitrary = fc.array(phraseArbitrary).map((phrases) => phrases.join(' '));

function assertValidTopics(topics) {
  assert.ok(topics.length <= MAX_TOPICS_PER_MOTION);
  assert.equal(new Set(topics).size, topics.length);
  assert.ok(topics.every((topic) => TOPICS.includes(topic)));
}

describe('topic keywords', () => {
  test('cover each topic once', () => {
    assert.deepEqual(KEYWORDS_BY_TOPIC.map(([topic]) => topic).sort(), [...TOPICS].sort());
  });

  test('do not repeat within a topic, which would add their weights', () => {
    const repeatedKeys = KEYWORDS_BY_TOPIC.flatMap(([, phrases]) =>
      phrases.map(createTextKey).filter((key, index, keys) => keys.indexOf(key) !== index),
    );
    assert.deepEqual(repeatedKeys, []);
  });
});

describe('classifyTopics', () => {
  test('ranks the topic with the most evidence first', () => {
    assert.deepEqual(classifyTopics('THW tax churches, mosques and temples'), [
      'Religion',
      'Economics',
    ]);
  });

  test('breaks a tie in favour of the subject over the setting', () => {
    assert.deepEqual(classifyTopics('THBT schools should drop sport'), ['Sport', 'Education']);
  });

  test('prefers a phrase to its words', () => {
    assert.deepEqual(classifyTopics('THR the trade war'), ['Economics']);
  });

  test('falls back to a shorter phrase when a longer one is incomplete', () => {
    assert.deepEqual(classifyTopics('THS a war on two fronts'), ['War & Security']);
  });

  test('matches whole words only', () => {
    assert.deepEqual(classifyTopics('THW repaint taxis and warehouses'), []);
  });

  test('finds no topic in "more harm than good"', () => {
    assert.deepEqual(classifyTopics('THBT kites do more harm than good'), []);
  });

  test('matches plurals and American spellings', () => {
    assert.deepEqual(classifyTopics('THW close theaters'), ['Arts & Culture']);
  });

  test('counts a repeated keyword once', () => {
    assert.equal(
      classifyTopics('THBT athletes should pay tax, tax and more tax on sport')[0],
      'Sport',
    );
  });

  test('adds no second topic on weak evidence', () => {
    assert.deepEqual(classifyTopics('THBT doctors have a moral duty to stay'), ['Health']);
  });

  test('reads the infoslide when the text names no topic', () => {
    const topics = classifyTopics('THW accept the offer', 'A museum asks to show your paintings.');
    assert.deepEqual(topics, ['Arts & Culture']);
  });

  test('ignores the infoslide when the text names a topic', () => {
    const topics = classifyTopics('THW ban boxing', 'Doctors treat its patients in hospital.');
    assert.deepEqual(topics, ['Sport']);
  });

  test('gives no topic to a motion in another script', () => {
    assert.deepEqual(classifyTopics('本院は宿題を廃止する', null), []);
  });

  test('returns at most three distinct, known topics for any text', () => {
    assertProperty(
      fc.property(textArbitrary, textArbitrary, (text, infoslide) => {
        assertValidTopics(classifyTopics(text, infoslide));
      }),
    );
  });

  test('treats THW and This House would alike', () => {
    assertProperty(
      fc.property(textArbitrary, (text) => {
        assert.deepEqual(classifyTopics(`THW ${text}`), classifyTopics(`This House would ${text}`));
      }),
    );
  });
});

describe('mapTopicLabels', () => {
  test('maps each of our topics to itself', () => {
    assert.deepEqual(
      TOPICS.flatMap((topic) => mapTopicLabels([topic])),
      TOPICS,
    );
  });

  for (const [label, expected] of [
    ['IR', ['International Relations']],
    ['econ', ['Economics']],
    ['criminal_justice', ['Law & Justice']],
    ['Medical Ethics', ['Health']],
    ['LGBTQ+', ['Gender & Sexuality']],
    ['Trade and development', ['Economics', 'Development']],
    ['Sports|Feminism', ['Sport', 'Gender & Sexuality']],
    ['Miscellaneous', []],
  ]) {
    test(`maps "${label}" to ${JSON.stringify(expected)}`, () => {
      assert.deepEqual(mapTopicLabels([label]), expected);
    });
  }

  test("keeps the source's order", () => {
    assert.deepEqual(mapTopicLabels(['Terrorism', 'Art']), ['War & Security', 'Arts & Culture']);
  });

  test('returns at most three distinct, known topics for any labels', () => {
    assertProperty(
      fc.property(fc.array(phraseArbitrary), (labels) => assertValidTopics(mapTopicLabels(labels))),
    );
  });
});
