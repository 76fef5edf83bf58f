import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { buildCatalogue } from '../../../domain/catalogue/buildCatalogue.js';
import { createSnapshot } from './fixtures/catalogues.js';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

test('a catalogue does not keep the indexes of the previous one in memory', async () => {
  const snapshot = createSnapshot(['THW fly']);
  let catalogue = await buildCatalogue(snapshot);
  const previousTextIndex = new WeakRef(catalogue.getIndexes().textIndex);
  catalogue = await buildCatalogue(snapshot, { previousCatalogue: catalogue });
  await catalogue.waitUntilIndexed();

  // A WeakRef keeps its target until the end of the task that created it.
  await setImmediate();
  collectGarbage();
  assert.deepEqual([previousTextIndex.deref(), catalogue.getSummary().motionCount], [undefined, 1]);
});
