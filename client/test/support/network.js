import axios from 'axios';

const lost = (config) => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);

/**
 * An axios adapter onto the real server. Set `offline`, or set `interfere(request)` to return, perhaps after a delay,
 * `'lose-request'`, `'lose-reply'`, `'repeat'`, a `{status, data, headers}` to answer with, or nothing.
 */
export function createNetwork(currentApp) {
  const network = { offline: false, interfere: () => {}, requests: [] };

  async function forward(config) {
    const url = axios.getUri(config).replace(/^https?:\/\/[^/]+/, '');
    const reply = await currentApp().inject({
      method: config.method,
      url,
      headers: config.headers.toJSON(),
      payload: config.data,
    });
    return { status: reply.statusCode, headers: reply.headers, data: reply.body };
  }

  network.adapter = async (config) => {
    const request = { method: config.method.toUpperCase(), path: config.url, data: config.data };
    const fate = network.offline ? 'lose-request' : await network.interfere(request);
    if (fate === 'lose-request') throw lost(config);
    network.requests.push(`${request.method} ${request.path}`);
    if (fate === 'repeat') await forward(config);
    const response = { headers: {}, config, ...(fate?.status ? fate : await forward(config)) };
    if (fate === 'lose-reply') throw lost(config);
    if (response.status >= 400)
      throw new axios.AxiosError(`Status ${response.status}`, 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
  return network;
}
