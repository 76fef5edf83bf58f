import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { deleteList, removeMotion } from '../../../domain/lists/edits.js';
import { createSignedInUser } from '../../support/features/accounts.js';
import { buildList, buildMotion, buildTimestamp, syncLists } from '../../support/features/lists.js';
import { startTestServer } from '../../support/server.js';

describe('share links', () => {
  let server;

  before(async () => {
    server = await startTestServer({ environment: { PUBLIC_URL: 'https://crossbench.test/' } });
  });
  after(() => server.close());

  function requestShare(method, list, { token }) {
    return server.request(method, `/lists/${list.id}/share`, { token });
  }

  function openLink({ token }) {
    return server.request('GET', `/shared-lists/${token}`);
  }

  async function createSharedList() {
    const owner = await createSignedInUser(server);
    const [list] = await syncLists(server, owner, [buildList({ motionIds: ['1', '2'] })]);
    const { body: link } = await requestShare('POST', list, owner);
    return { owner, list, link };
  }

  it('builds the link from PUBLIC_URL and a random token', async () => {
    const { link } = await createSharedList();
    assert.match(link.url, /^https:\/\/crossbench\.test\/shared\/[0-9a-f]{32}$/);
  });

  it('shows the current motions, and nothing of the owner, without a session', async () => {
    const { owner, list, link } = await createSharedList();
    await syncLists(server, owner, [removeMotion(list, '1', buildTimestamp(1))]);
    const expected = { name: list.name, description: null, items: [buildMotion('2')] };
    assert.deepEqual((await openLink(link)).body, expected);
  });

  it('returns the same link when the list is shared again', async () => {
    const { owner, list, link } = await createSharedList();
    assert.deepEqual((await requestShare('POST', list, owner)).body, link);
  });

  it('keeps a revoked link invalid after the list is shared again', async () => {
    const { owner, list, link } = await createSharedList();
    await requestShare('DELETE', list, owner);
    await requestShare('POST', list, owner);
    assert.equal((await openLink(link)).status, 404);
  });

  it('invalidates the link of a deleted list', async () => {
    const { owner, list, link } = await createSharedList();
    await syncLists(server, owner, [deleteList(list, buildTimestamp(1))]);
    assert.equal((await openLink(link)).status, 404);
  });

  it('keeps the link invalid when a later edit restores a deleted list', async () => {
    const { owner, list, link } = await createSharedList();
    await syncLists(server, owner, [deleteList(list, buildTimestamp(1))]);
    await syncLists(server, owner, [{ ...list, updatedAt: buildTimestamp(2) }]);
    assert.equal((await openLink(link)).status, 404);
  });

  it('invalidates the link of a deleted account', async () => {
    const { owner, link } = await createSharedList();
    await server.request('DELETE', '/me', {
      token: owner.token,
      body: { password: owner.password },
    });
    assert.equal((await openLink(link)).status, 404);
  });

  for (const method of ['GET', 'POST', 'DELETE']) {
    it(`answers 404 to ${method} from another user`, async () => {
      const { list } = await createSharedList();
      const otherUser = await createSignedInUser(server);
      assert.equal((await requestShare(method, list, otherUser)).status, 404);
    });
  }
});
