import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Starts a loopback proxy to `databaseUrl`. To its clients, `stop` then `start` is a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxyPort);

  async function start() {
    if (!proxy.listening) await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  }
  async function stop() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
    await once(proxy, 'close');
  }
  return { url: url.href, start, stop };
}
