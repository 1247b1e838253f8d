import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {BACKLOG} from '../server/src/platform/http/backlog';

/** `setting` is the variable that moves this port; port 0 takes a free one. */
export async function listenOnLoopback(
  app: RequestListener,
  port = 0,
  setting = 'PORT',
): Promise<{http: Server; url: string}> {
  const http = createServer(app).listen(port, '127.0.0.1', BACKLOG);
  await once(http, 'listening').catch((cause: unknown) => {
    throw new Error(
      `Port ${port} is taken: stop what is using it, or set ${setting} to another.`,
      {cause},
    );
  });
  return {
    http,
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
  };
}
