import { forbidden } from '@pos/domain/refusal';
import fastifyPlugin from 'fastify-plugin';
import { authenticate } from '../access/actor.js';
import { queuedActor } from '../access/queuedWork.js';

/** Enforces each route's rule from access/rules.js, and sets `request.actor`. */
export default fastifyPlugin(async (api, { services }) => {
  api.decorateRequest('actor', null);

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} has no access rule.`);
  });

  // Before the body is read, so that a stranger cannot make the server parse anything.
  api.addHook('onRequest', async (request) => {
    const { tokens, needed } = request.routeOptions.config.access;
    if (!tokens) return;
    request.actor = await authenticate(services, request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
    if (!tokens.includes(request.actor.tokenKind)) throw forbidden(`This needs a ${tokens.join(' or ')} token.`);
    if (needed && request.actor.tokenKind === 'staff') request.actor.require(needed);
  });

  api.addHook('preValidation', async (request) => {
    const { queued, needed } = request.routeOptions.config.access;
    if (!queued || request.actor.tokenKind !== 'register') return;
    request.actor = await queuedActor(services, request.actor, request.body);
    request.actor.require(needed);
  });
});
