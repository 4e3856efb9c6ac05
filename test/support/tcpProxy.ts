import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands between the server and the service at `targetUrl`, so that a test can take it away.
 * `url` is the same address through the proxy.
 */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let state = 'up';
  let tripwire;

  function forward(from, to) {
    sockets.add(from);
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    from.on('data', (bytes) => {
      if (tripwire && bytes.includes(tripwire)) from.destroy();
      else if (state === 'up') to.write(bytes);
    });
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.resetAndDestroy();
    const far = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    forward(near, far);
    forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Drops every connection, and refuses new ones. */
    cut() {
      state = 'cut';
      dropConnections();
    },
    /** Keeps connections open, and passes nothing on. */
    silence() {
      state = 'silent';
    },
    /** Drops any connection at the moment that it carries this text. */
    cutAt(text) {
      tripwire = text;
    },
    mend() {
      if (state === 'silent') dropConnections();
      state = 'up';
      tripwire = undefined;
    },
    async stop() {
      this.cut();
      await once(server.close(), 'close');
    },
  };
}
