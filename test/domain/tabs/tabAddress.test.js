import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { submissionSchema } from '../../../domain/schemas/submissions.js';
import { parseTabAddress } from '../../../domain/tabs/tabAddress.js';
import { assertProperty } from '../../support/properties.js';

test('every link into one tab has the same key', () => {
  const links = [
    'tab.example/open25',
    '  https://tab.example/open25/  ',
    'http://tab.example/open25/tab/speaker/?sort=name#top',
    'HTTPS://TAB.Example.:443/open25/motions/',
    'https://admin:secret@tab.example/open25/admin/',
    'https://tab.example/api/v1/tournaments/open25/rounds',
    'https://tab.example/open25/privateurls/k3y9/',
  ];
  for (const link of links) assert.equal(parseTabAddress(link).key, 'tab.example/open25', link);
});

test('a link to a page of the site itself has no slug', () => {
  for (const path of ['', '/', '/api/v1/tournaments', '/accounts/login/', '/inactive/']) {
    assert.equal(parseTabAddress(`tab.example:8000${path}`).url, 'https://tab.example:8000/');
  }
});

test('text that is no http(s) address is refused', () => {
  const texts = [
    '',
    'notaurl',
    'two words.org',
    'me@tab.example',
    'https://',
    'ftp://tab.example/a',
    'javascript:alert(1)',
  ];
  for (const text of texts) assert.equal(parseTabAddress(text), null, text);
});

test('parsing a reduced address changes nothing', () => {
  const link = fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string({ unit: 'grapheme' }));
  assertProperty(
    fc.property(link, (text) => {
      const address = parseTabAddress(text);
      if (address) assert.deepEqual(parseTabAddress(address.url), address);
    }),
  );
});

for (const path of ['privateurls/k3y9/', 'feedback/add/tk3y9/', 'results/round/3/speaker/k3y9/']) {
  test(`a parsed submission holds the key of ${path} in no field`, () => {
    const link = `https://tab.example/open25/${path}`;

    const submission = submissionSchema.parse({
      url: link,
      tournamentName: link,
      note: `See ${link} too`,
    });

    assert.doesNotMatch(JSON.stringify(submission), /k3y9/);
  });
}
