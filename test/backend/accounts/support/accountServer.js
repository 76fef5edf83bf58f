import { receiveCode, startSilentMailStandIn } from '../../../support/features/mail.js';
import { startTestServer } from '../../../support/server.js';

/** A test server with the mail stand-in. `ip` is sent as a proxy would, in X-Forwarded-For. */
export async function startAccountServer(environment) {
  const mail = await startSilentMailStandIn();
  const server = await startTestServer({ environment: { ...mail.environment, ...environment } });

  function postJson(path, body, ip) {
    return server.request('POST', path, { body, headers: ip && { 'X-Forwarded-For': ip } });
  }
  async function obtainCode(email) {
    await postJson('/auth/code', { email });
    await server.runJobs();
    return receiveCode(mail, email);
  }
  async function obtainLongCode(email) {
    await postJson('/auth/code', { email });
    await server.runJobs();
    return /^[\d ]+$/m.exec(mail.messages.findLast(({ to }) => to === email).text)[0];
  }
  return {
    ...server,
    mail,
    obtainCode,
    obtainLongCode,
    requestCode: (email, ip) => postJson('/auth/code', { email }, ip),
    setPassword: (body, ip) => postJson('/auth/password', body, ip),
    signIn: ({ email, password, deviceId }, ip) =>
      postJson('/auth/sign-in', { email, password, deviceId }, ip),
    getUser: (token) => server.request('GET', '/me', { token }),
    deleteUser: ({ token, password }) =>
      server.request('DELETE', '/me', { token, body: { password } }),
    close: () => Promise.all([server.close(), mail.close()]),
  };
}
