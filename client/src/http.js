import { Refusal } from '@pos/domain/refusal';
import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** No answer came, or only a proxy's or a failing server's. The work may or may not have been done. */
export const isUnreachable = (error) => error.code === 'unreachable';

function asRefusal({ response, message }) {
  const { error, ...answer } = typeof response?.data === 'object' ? (response.data ?? {}) : {};
  // Only our own error shape counts as a refusal. A captive portal's 403 must not flag a sale or sign anyone out.
  if (!error?.code || response.status >= 500) return new Refusal(response?.status ?? 0, 'unreachable', message);
  const { code, message: reason, ...details } = error;
  return Object.assign(new Refusal(response.status, code, reason, details), { answer });
}

/**
 * The one axios instance. `request({method, url, token, ...axiosOptions})` gives the answer's body, or throws a
 * Refusal whose `answer` holds the rest of the reply.
 */
export function createHttp({ serverUrl, adapter }) {
  const instance = axios.create({ timeout: TIMEOUT_MS, ...(adapter && { adapter }) });
  return async function request({ token, headers, ...options }) {
    const authorization = token && { Authorization: `Bearer ${token}` };
    const config = { baseURL: `${serverUrl()}/api`, headers: { ...headers, ...authorization }, ...options };
    const response = await instance.request(config).catch((error) => Promise.reject(asRefusal(error)));
    if (response.headers['content-type']?.includes('html'))
      throw asRefusal({ message: 'Something other than the server answered.' });
    return response.data;
  };
}

/** The usual verbs over a request function. */
export const verbsOver = (request) => ({
  request,
  get: (url, params, options) => request({ method: 'GET', url, params, ...options }),
  post: (url, data = {}, options) => request({ method: 'POST', url, data, ...options }),
  patch: (url, data, options) => request({ method: 'PATCH', url, data, ...options }),
  put: (url, data, options) => request({ method: 'PUT', url, data, ...options }),
});
