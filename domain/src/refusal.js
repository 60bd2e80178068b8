/**
 * Something the product declines to do. `code` picks the translated text, `status` is the HTTP status,
 * and `details` (such as `field` or `limit`) travel with it.
 */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, details, { name: 'Refusal', status, code, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const unauthorized = (code, message, details) => new Refusal(401, code, message, details);
export const forbidden = (message = 'You do not have permission to do this.', details) =>
  new Refusal(403, 'forbidden', message, details);
export const notFound = (what) => new Refusal(404, 'not_found', `There is no such ${what}.`);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const malformed = (code, message, details) => new Refusal(422, code, message, details);
export const overLimit = (what, limit) =>
  new Refusal(422, 'over_limit', `The limit is ${limit.toLocaleString('en')} ${what}.`, { limit });

/** The refusal for a failed zod parse, naming the first bad field. */
export function invalidInput({ issues: [issue] }) {
  const field = issue.path.join('.');
  return malformed('invalid', field ? `${field}: ${issue.message}` : issue.message, { field });
}

export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}
