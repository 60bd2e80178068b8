import { LogController } from 'fastify';

// Only the route's pattern: a URL can hold a set-up code or a customer's name, and a database error can quote a row.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: (error) => ({ code: error.code, stack: error.stack }),
};

/** Fastify's options for JSON lines on standard error. */
export const loggingOptions = ({ logLevel }) => ({
  logger: { level: logLevel, stream: process.stderr, serializers },
  logController: new LogController({ disableRequestLogging: logLevel !== 'debug' }),
});
