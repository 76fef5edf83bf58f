import { createGuardedHttpClient } from '../../../../backend/clients/guardedHttp.js';
import { enqueueReadJob } from '../../../../backend/services/tabs/readQueue.js';
import { createSignedInUser } from '../../../support/features/accounts.js';
import { startTestServer } from '../../../support/server.js';

/** Starts a test server whose jobs may read `trustedOrigins`, with the steps of a submission. */
export async function startSubmissionServer(...trustedOrigins) {
  const isTrustedOrigin = (origin) => trustedOrigins.includes(origin);
  const server = await startTestServer({
    createClients: () => ({ guardedHttp: createGuardedHttpClient({}, { isTrustedOrigin }) }),
  });
  const moderator = await createSignedInUser(server, { isModerator: true });
  const requestAsModerator = (method, path, body) =>
    server.request(method, path, { body, token: moderator.token });

  function submitTab({ token }, url, fields) {
    return server.request('POST', '/submissions', { token, body: { url, ...fields } });
  }

  async function listSubmissions({ token }) {
    return (await server.request('GET', '/submissions', { token })).body.items;
  }

  async function findReview(url) {
    const { body } = await requestAsModerator('GET', '/tab-reviews');
    const summary = body.items.find((item) => item.url === url);
    return summary && (await requestAsModerator('GET', `/tab-reviews/${summary.id}`)).body;
  }

  /** Submits `url` as a new user and runs the job. Returns { user, review }. */
  async function prepareReview(url) {
    const user = await createSignedInUser(server);
    const { body } = await submitTab(user, url);
    await server.runJobs();
    return { user, review: await findReview(body.url) };
  }

  function approveReview({ id, details }, edits) {
    return requestAsModerator('POST', `/tab-reviews/${id}/approve`, { ...details, ...edits });
  }

  function rejectReview({ id }, reason) {
    return requestAsModerator('POST', `/tab-reviews/${id}/reject`, { reason });
  }

  /** Moves the schedule of the tab at `url` back by `interval`, then runs the scheduled job. */
  async function advanceTime(url, interval) {
    await server.pool.query(
      `UPDATE tabs
       SET next_read_at = next_read_at - $2::interval, watch_until = watch_until - $2::interval,
         first_failed_at = first_failed_at - $2::interval,
         people_deadline = people_deadline - $2::interval,
         lease_expires_at = lease_expires_at - $2::interval
       WHERE url = $1`,
      [url, interval],
    );
    await enqueueReadJob(server.pool);
    await server.runJobs();
  }

  return {
    ...server,
    trustOrigin: (origin) => trustedOrigins.push(origin),
    submitTab,
    listSubmissions,
    findReview,
    prepareReview,
    approveReview,
    rejectReview,
    advanceTime,
  };
}
