import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline, Transform} from 'node:stream';

const POSTGRES_PORT = 5432;

/**
 * A relay on loopback in front of a server or PostgreSQL, which a test can break.
 * A phone from `openApp(actor, {line})` sends its requests and its socket through
 * it, and goes on reporting a network whatever happens here.
 */
export async function startLine(targetUrl) {
  const url = new URL(targetUrl);
  const target = {host: url.hostname, port: Number(url.port || POSTGRES_PORT)};
  const open = new Set();
  let state = 'up';

  const relay = createServer(socket => {
    if (state === 'cut') {
      return socket.destroy();
    }
    open.add(socket);
    const answers = new Transform({
      transform: (chunk, _, done) => done(null, state === 'up' ? chunk : null),
    });
    pipeline(socket, connect(target), answers, socket, () =>
      open.delete(socket),
    );
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  const dropConnections = next => {
    state = next;
    open.forEach(socket => socket.destroy());
  };

  return {
    url: url.href.replace(/\/$/, ''),
    /** Drops every connection, and each new one until `mend`. */
    cut: () => dropConnections('cut'),
    /** What is sent still arrives, but nothing comes back until `mend`. */
    loseAnswers: () => void (state = 'one-way'),
    mend: () => dropConnections('up'),
  };
}
