import { once } from 'node:events';
import { createServer } from 'node:http';

/** Resolves with the server's URL. The server does not keep the process alive. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

export function serveHtml(html) {
  return listenOnLoopback(
    createServer((_request, response) => {
      response
        .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
        .end(html);
    }),
  );
}

export async function findFreePort() {
  const server = createServer();
  const { port } = new URL(await listenOnLoopback(server));
  await once(server.close(), 'close');
  return port;
}
