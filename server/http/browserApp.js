import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Serves the browser build, where there is one. */
export async function browserApp(app) {
  if (!existsSync(BUILD)) return;
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode >= 400) return;
    // These files carry a hash of their content in their names.
    const hashed = /^\/(_expo|assets)\//.test(request.url);
    reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(fastifyStatic, { root: BUILD, cacheControl: false, preCompressed: true });
}
