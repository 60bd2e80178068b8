const HEARTBEAT_MS = 25_000;
const ANSWER_MS = 10_000;
const RECONNECT_MS = 2000;

/** Listens for the server's hints. `watch(topics, onChange)` also fires whenever hints may have been missed. */
export function createLive(client, { serverUrl, WebSocket }) {
  const { enrolment, session, sync } = client;
  const watchers = new Set();
  let socket = null;
  let heard = new Set();
  let timer = null;
  let isRunning = false;

  const schedule = (action, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  };

  const ownTopics = () => ['masters', 'catalogue', 'customers', `store:${enrolment.store.getState().storeId}`];

  function notify(topics) {
    const isHit = (wanted) => wanted.some((topic) => topics.includes(topic));
    if (isHit(ownTopics())) sync.soon();
    for (const watcher of [...watchers]) if (isHit(watcher.topics)) watcher.onChange();
  }

  function subscribe() {
    if (socket?.readyState !== 1) return;
    const topics = [...new Set([...ownTopics(), ...[...watchers].flatMap((watcher) => watcher.topics)])];
    socket.send(JSON.stringify({ token: enrolment.token(), staffToken: session.credential.getState().token, topics }));
    schedule(reconnect, ANSWER_MS);
  }

  function receive({ data }) {
    const { type, topics } = JSON.parse(data);
    if (type === 'hint') return notify(topics);
    const fresh = topics.filter((topic) => !heard.has(topic));
    heard = new Set(topics);
    schedule(subscribe, HEARTBEAT_MS);
    notify(fresh);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    [socket, heard] = [null, new Set()];
  }

  function connect() {
    disconnect();
    if (!isRunning || !enrolment.isActive()) return;
    socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/api/live`);
    Object.assign(socket, { onopen: subscribe, onmessage: receive, onclose: reconnect, onerror: () => {} });
    schedule(reconnect, ANSWER_MS);
  }

  function reconnect() {
    // A dropped socket is often the first sign of going offline, or of being revoked.
    if (heard.size > 0) sync.soon();
    disconnect();
    // Spread out, so that a restarted server does not meet every register at once.
    schedule(connect, RECONNECT_MS * (1 + Math.random()));
  }

  enrolment.store.subscribe(() => setTimeout(connect));
  session.credential.subscribe(subscribe);
  sync.store.subscribe((status, before) => status.online && !before.online && connect());

  return {
    watch(topics, onChange) {
      const watcher = { topics, onChange };
      watchers.add(watcher);
      subscribe();
      return () => void watchers.delete(watcher);
    },
    start() {
      isRunning = true;
      connect();
    },
    stop() {
      isRunning = false;
      disconnect();
    },
  };
}
