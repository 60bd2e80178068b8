import { verbsOver } from './http.js';

const tokenKey = (prefix) => `register.${prefix}`;

/** Which register this is. The state is `{receiptPrefix, deviceId, storeId, orgId, revoked}`, or empty before enrolment. */
export async function openEnrolment(client) {
  const { vault, secrets, http } = client;
  const store = await vault.cell('enrolment', {});
  const guest = verbsOver(http);
  const savedPrefix = store.getState().receiptPrefix;
  let token = savedPrefix ? await secrets.getItem(tokenKey(savedPrefix)) : null;
  if (savedPrefix && !token) store.setState({ revoked: true });

  async function request(options) {
    const used = token;
    try {
      return await http({ ...options, token: used });
    } catch (error) {
      if (error.code === 'unauthorized' && used === token) await vault.patch(store, { revoked: true });
      throw error;
    }
  }

  // Unsent records stay as they are. The old token shows the server that they are ours, wherever we move.
  async function enrolThrough(url, body, options) {
    const { token: fresh, ...enrolled } = await guest.post(url, { ...body, previousToken: token }, options);
    const previous = store.getState();
    await secrets.setItem(tokenKey(enrolled.receiptPrefix), fresh);
    await client.session.signOut();
    await client.sync.whilePaused(async () => {
      if (enrolled.storeId !== previous.storeId) await client.copy.clear();
      await client.sync.forgetMasters({ keepEpoch: enrolled.orgId === previous.orgId });
      await vault.commit(() => [[store, { ...enrolled, revoked: false }]]);
      token = fresh;
    });
    if (previous.receiptPrefix) await secrets.removeItem(tokenKey(previous.receiptPrefix));
    client.sync.soon();
  }

  return {
    store,
    api: verbsOver(request),
    token: () => token,
    isActive: () => Boolean(token) && !store.getState().revoked,
    needsSetup: async () => (await guest.get('/setup')).needed,
    setUp: (input) => guest.post('/setup', input),
    /** Gives `{token, stores, devices}`. Neither the password nor this token is kept. */
    logIn: (account, password) => guest.post('/auth/login', { account, password }),
    enrol: (login, deviceId) => enrolThrough('/auth/enrol', { deviceId }, { token: login.token }),
    enrolByCode: (code) => enrolThrough('/auth/enrol-by-code', { code }),
  };
}
