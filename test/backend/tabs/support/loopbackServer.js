import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on loopback until `testContext` ends. Returns { origin, requests }. */
export async function startLoopbackServer(testContext, handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}
