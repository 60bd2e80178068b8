import { fileURLToPath } from 'node:url';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from '@pos/domain/refusal';
import fastifyPlugin from 'fastify-plugin';

const WEB_ROOT = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built web app, and sets the security headers of every reply. */
export default fastifyPlugin(async (app) => {
  await app.register(fastifyHelmet, {
    strictTransportSecurity: false,
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'worker-src': ["'self'", 'blob:'],
        'img-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would blank the page that explains why an insecure address cannot sell.
        'upgrade-insecure-requests': null,
      },
    },
  });
  await app.register(fastifyStatic, {
    root: WEB_ROOT,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !request.url.startsWith('/api/') && request.headers.accept?.includes('html');
    if (!isPage) throw notFound('path');
    return reply.sendFile('index.html');
  });
});
