import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** A relay on loopback between a server and PostgreSQL, which a test can cut. */
export async function startDatabaseLine(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const open = new Set();
  let up = true;

  const relay = createServer(socket => {
    if (!up) {
      return socket.destroy();
    }
    open.add(socket);
    pipeline(socket, connect(target), socket, () => open.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    cut() {
      up = false;
      open.forEach(socket => socket.destroy());
    },
    mend() {
      up = true;
    },
  };
}
