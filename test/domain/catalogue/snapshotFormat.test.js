import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseSnapshot, serializeSnapshot } from '../../../domain/catalogue/snapshotFormat.js';
import { assertProperty } from '../../support/properties.js';
import { createSnapshot } from './fixtures/catalogues.js';

const writeSnapshot = (snapshot) => [...serializeSnapshot(snapshot)].join('');

test('a snapshot is read back unchanged, wherever its text is split', () =>
  assertProperty(
    fc.asyncProperty(fc.array(fc.string({ unit: 'binary' })), fc.nat(), async (texts, offset) => {
      const snapshot = createSnapshot(texts);
      const text = writeSnapshot(snapshot);
      const splitIndex = offset % text.length;
      const chunks = [text.slice(0, splitIndex), text.slice(splitIndex)];
      assert.deepEqual(await parseSnapshot(chunks), snapshot);
    }),
  ));

test('a snapshot that is cut off anywhere is refused', async () => {
  const text = writeSnapshot(createSnapshot(['THW fly', 'THW swim']));
  for (let length = 0; length < text.length; length += 1) {
    await assert.rejects(parseSnapshot([text.slice(0, length)]), { code: 'corrupt' });
  }
});

test('a web page in place of a snapshot is refused', async () => {
  await assert.rejects(parseSnapshot(['<html>\nSign in to the Wi-Fi\n']), { code: 'corrupt' });
});

test('a snapshot in a later format is refused as unsupported', async () => {
  await assert.rejects(parseSnapshot(['{"formatVersion":2}\n']), { code: 'unsupported_version' });
});

test('a download in format 1 can be read', async () => {
  const lines = [
    '{"formatVersion":1,"version":7,"updatedAt":"2026-03-01T10:00:00.000Z","rowCounts":{"sources":1,"tournaments":1,"motions":1}}\n',
    '{"table":"sources","rows":[["Club archive",null,1]]}\n',
    '{"table":"tournaments","rows":[[1,"Cup 1",[],2020,"BP","Open","Asia"]]}\n',
    '{"table":"motions","rows":[[1,1,"",0,"THW fly","Wings.",[],null,4]]}\n',
  ];
  const tournament = { year: 2020, format: 'BP', level: 'Open', region: 'Asia' };
  assert.deepEqual(
    await parseSnapshot(lines),
    createSnapshot([{ ...tournament, text: 'THW fly', infoslide: 'Wings.', videoId: '4' }]),
  );
});
