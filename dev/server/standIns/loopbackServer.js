import { once } from 'node:events';
import express from 'express';

/** Serves Express `handlers` on a free loopback port. `close` also drops stalled requests. */
export async function startLoopbackServer(...handlers) {
  const server = express().use(handlers).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

/** Resolves to a loopback port that was free a moment ago, for a process that cannot use port 0. */
export async function findFreePort() {
  const { url, close } = await startLoopbackServer(express.Router());
  await close();
  return Number(new URL(url).port);
}
