import { randomUUID } from 'node:crypto';
import { sendCode } from '../../../../backend/services/accounts/emailCodes.js';
import { generateMotions } from '../../../../backend/services/ai/motionGeneration.js';
import { readDueTab } from '../../../../backend/services/tabs/readDueTab.js';
import { generateEmail } from '../../../support/features/accounts.js';
import { createSubscriber } from '../../../support/features/entitlements.js';
import { buildList, syncLists } from '../../../support/features/lists.js';
import { receiveCode } from '../../../support/features/mail.js';
import { addTournament } from '../../../support/features/tabs.js';

async function listIds({ pool }, tableName) {
  const { rows } = await pool.query(`SELECT id FROM ${tableName} ORDER BY id`);
  return rows.map(({ id }) => id);
}

function createRowInputBuilder(tableName) {
  return async (server) => ({ params: { id: (await listIds(server, tableName))[0] } });
}

async function findTeammates({ pool }) {
  const { rows } = await pool.query(
    `SELECT people.id, people.name FROM people JOIN appearances ON person_id = people.id
     WHERE role = 'Debater' ORDER BY tournament_id, team LIMIT 2`,
  );
  return rows;
}

async function buildPeopleInput(server) {
  const [person, teammate] = await findTeammates(server);
  return { params: { id: person.id, otherId: teammate.id }, query: { q: person.name } };
}

async function buildListInput(server, user) {
  const list = buildList({ motionIds: ['1'] });
  await syncLists(server, user, [list]);
  return { params: { id: list.id } };
}

async function generateMotionId(server, user) {
  const request = { topicAreas: ['Economics'], format: 'BP', level: 'Open', count: 1 };
  return (await generateMotions(server, user.id, request)).items[0].id;
}

async function buildGeneratedMotionInput(server, user) {
  return { params: { id: await generateMotionId(server, user) } };
}

function buildSubmissionInput({ site }) {
  return { body: { url: `${site.origin}/missing-${randomUUID()}/` } };
}

async function buildReviewInput(server, { token }) {
  if ((await listIds(server, 'tab_previews')).length === 0) {
    const { url } = addTournament(server.site, { preliminaryCount: 1 });
    await server.request('POST', '/submissions', { token, body: { url } });
    // Reading the tabs of earlier tests would only cost time.
    await server.pool.query('UPDATE tabs SET next_read_at = NULL WHERE url <> $1', [url]);
    await readDueTab(server);
  }
  return createRowInputBuilder('tab_previews')(server);
}

// By operationId, for the operations whose example in the OpenAPI file needs stored data.
const INPUT_BUILDERS = {
  getMotion: createRowInputBuilder('motions'),
  listRounds: createRowInputBuilder('tournaments'),
  getVideo: createRowInputBuilder('videos'),
  async setPassword(server) {
    const email = generateEmail();
    await sendCode(server, email);
    return { body: { email, code: await receiveCode(server.mail, email) } };
  },
  signIn: (server, { email, password }) => ({ body: { email, password } }),
  deleteUser: (server, { password }) => ({ body: { password } }),
  syncLists: () => ({ body: { lists: [buildList({ motionIds: ['1'] })] } }),
  getShareLink: buildListInput,
  createShareLink: buildListInput,
  revokeShareLink: buildListInput,
  async getSharedList(server, user) {
    const { params } = await buildListInput(server, user);
    const { body } = await server.request('POST', `/lists/${params.id}/share`, user);
    return { params: { token: body.token } };
  },
  verifyReceipt: ({ stores }) => ({ body: stores.googlePlay.saveSubscription().receipt }),
  async acceptAppleNotification({ stores: { appStore } }) {
    const { purchaseId } = await appStore.saveSubscription();
    return { body: await appStore.createNotification(purchaseId, 'DID_RENEW') };
  },
  getArguments: async (server, user) => ({
    body: { motionId: await generateMotionId(server, user) },
  }),
  getGeneratedMotion: buildGeneratedMotionInput,
  listGeneratedMotions: buildGeneratedMotionInput,
  reportOutput: async (server, user) => ({
    body: { outputId: await generateMotionId(server, user) },
  }),
  submitTab: buildSubmissionInput,
  async listSubmissions(server, { token }) {
    await server.request('POST', '/submissions', { token, ...buildSubmissionInput(server) });
  },
  listReviews: buildReviewInput,
  getReview: buildReviewInput,
  approveReview: buildReviewInput,
  rejectReview: buildReviewInput,
  searchPeople: buildPeopleInput,
  searchPeopleAsModerator: buildPeopleInput,
  getPersonStats: buildPeopleInput,
  listMeetings: buildPeopleInput,
  async settleRecordRequest(server) {
    const [{ id, name }] = await findTeammates(server);
    const { body } = await server.request('POST', '/record-requests', {
      body: { kind: 'Removal', name },
    });
    return { params: { id: body.id }, body: { personIds: [id] } };
  },
};

/** Stores what `operation` needs, owned by `user`, and returns an input with which it succeeds. */
export async function buildValidInput(server, { id, exampleInput }, user) {
  const input = await INPUT_BUILDERS[id]?.(server, user);
  const body = exampleInput.body && { ...exampleInput.body, ...input?.body };
  return { token: user.token, ...exampleInput, ...input, body };
}

/** Returns a valid input from a new user who has every role and has used no rate limit. */
export async function prepareInput(server, operation) {
  await server.pool.query('DELETE FROM rate_limits');
  const user = await createSubscriber(server, { isModerator: true, password: 'test password' });
  return buildValidInput(server, operation, user);
}
