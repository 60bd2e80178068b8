import { STATUS_CODES } from 'node:http';
import fastifySwagger from '@fastify/swagger';
import { mapValues, pick } from 'es-toolkit';
import fastifyPlugin from 'fastify-plugin';
import { z } from 'zod';
import { anyone } from '../access/rules.js';
import { PRODUCT } from '../product.js';
import { ANSWERS, ERROR_ANSWER } from './answers.js';

const TOKENS = {
  login: 'From POST /auth/login. It only enrols devices.',
  register: 'From POST /auth/enrol. It uploads the queue and syncs.',
  staff: "From POST /auth/pin. It carries the employee's permissions.",
};

function toJsonSchema(schema) {
  const { $schema, ...converted } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return converted;
}

const describeAnswer = (schema, status) => ({
  description: STATUS_CODES[status] ?? 'Refused',
  ...toJsonSchema(schema),
});

function describeRoute({ schema = {}, url, route }) {
  const path = url.replace(/^\/api/, '');
  const { tokens, needed } = route.config.access;
  const answers = ANSWERS[`${route.method} ${path}`];
  return {
    url: path,
    schema: {
      ...schema,
      ...mapValues(pick(schema, ['body', 'params', 'querystring']), toJsonSchema),
      tags: [path.match(/\w+/)[0]],
      security: (tokens ?? []).map((token) => ({ [token]: [] })),
      ...(needed && { description: `Needs the permission ${[needed].flat().join(' or ')}.` }),
      'x-access': route.config.access,
      response: {
        ...(answers ? mapValues(answers, describeAnswer) : { '2xx': { description: 'Done' } }),
        default: describeAnswer(ERROR_ANSWER),
      },
    },
  };
}

/** Describes the API from the routes' own schemas and access rules. */
export default fastifyPlugin(async (api) => {
  const securitySchemes = mapValues(TOKENS, (description) => ({ type: 'http', scheme: 'bearer', description }));
  await api.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Multi Store Point Sale', version: PRODUCT.version },
      servers: [{ url: '/api' }],
      components: { securitySchemes },
    },
    transform: describeRoute,
  });
  api.get('/openapi.json', { config: anyone, schema: { summary: 'This description' } }, () => api.swagger());
});
