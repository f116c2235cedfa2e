/** A TCP proxy in front of a test's database, with which to stage outages. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'up';

  const proxy = createServer(client => {
    if (state === 'down') return client.destroy();
    const pair = [client, connect(target)];
    for (const socket of pair) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => pair.forEach(each => each.destroy()));
    }
    if (state === 'up') client.pipe(pair[1]).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');

  function cut() {
    state = 'down';
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    /** Ends every connection, and each new one. */
    cut,
    /** Keeps connections open but lets nothing through. They stay dead after `restore`. */
    silence() {
      state = 'silent';
      sockets.forEach(socket => socket.unpipe());
    },
    restore() {
      state = 'up';
    },
    async close() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
