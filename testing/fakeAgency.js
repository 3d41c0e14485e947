import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * A loopback server for `--upstream`. `replies` maps "HOST/PATH", without the query, to a string,
 * a Buffer, an object to send as JSON, or `(request, response) => void`. It can be changed while
 * the server runs; anything not in it is a 404. Every reply has the `headers`.
 */
export async function startFakeAgency(replies = {}, headers = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url.slice(1));
    response.setHeaders(new Headers(headers));
    const reply = replies[request.url.slice(1).split('?')[0]];
    if (reply === undefined) return response.writeHead(404).end('Not found');
    if (typeof reply === 'function') return reply(request, response);
    response.end(
      typeof reply === 'string' || Buffer.isBuffer(reply) ? reply : JSON.stringify(reply),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    replies,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
