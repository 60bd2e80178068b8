import { Refusal } from '@pos/domain/refusal';

const MEGABYTE = 1024 * 1024;

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new Refusal(413, 'too_large', `The limit is ${limit / MEGABYTE} MB a request.`, { limit });
  }
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', error.message);
  // A database error's other fields can quote the row, and so a customer's details.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return new Refusal(500, 'server_error', 'The server could not complete this. Try again.');
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request);
  if (refusal.retryAfterMs) reply.header('retry-after', Math.ceil(refusal.retryAfterMs / 1000));
  return reply.status(refusal.status).send({ error: refusal.toJSON() });
}
