import fastifyCompress from '@fastify/compress';
import fastifyWebsocket from '@fastify/websocket';
import { LIMITS } from '@pos/domain/limits';
import Fastify from 'fastify';
import { anyone } from './access/rules.js';
import { loadFeatures } from './features.js';
import access from './plugins/access.js';
import { sendError } from './plugins/errors.js';
import openapi from './plugins/openapi.js';
import { zodValidator } from './plugins/validation.js';
import web from './plugins/web.js';

const SOCKET_MESSAGE_BYTES = 16 * 1024;

/** The API and the web app over open services, not yet listening. Closing it closes them. */
export async function buildApp(services, fastifyOptions = {}) {
  const app = Fastify({ bodyLimit: LIMITS.requestBytes, ...fastifyOptions });
  app.decorate('routeList', []);
  app.addHook('onClose', () => services.close());
  app.setValidatorCompiler(zodValidator);
  app.setErrorHandler(sendError);
  await app.register(web);
  await app.register(fastifyWebsocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } });
  await app.register(
    async (api) => {
      await api.register(fastifyCompress, {
        encodings: ['gzip'],
        threshold: 32 * 1024,
        zlibOptions: { level: 1 },
        globalDecompression: false,
      });
      await api.register(access, { services });
      api.addHook('onRoute', (route) => app.routeList.push(route));
      // No answer may outlive its reader in a browser's cache.
      api.addHook('onRequest', async (request, reply) => void reply.header('cache-control', 'no-store'));
      await api.register(openapi);
      api.get(
        '/health',
        { config: anyone, schema: { summary: 'Answers 204 when the server is ready' } },
        (request, reply) => reply.status(204).send(),
      );
      for (const routes of await loadFeatures('routes.js')) await api.register(routes, { services });
    },
    { prefix: '/api' },
  );
  return app;
}
