import { startLoopbackServer } from '../../../../dev/server/standIns/loopbackServer.js';

/** Serves `handleRequest` on loopback until `testContext` ends. Returns { origin, requests }. */
export async function startRecordingServer(testContext, handleRequest) {
  const requests = [];
  const server = await startLoopbackServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    handleRequest(request, response);
  });
  testContext.after(server.close);
  return { origin: server.url, requests };
}
