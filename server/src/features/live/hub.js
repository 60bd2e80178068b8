import { createRelay } from './relay.js';

const GATHER_MS = 20;

/**
 * Tells listeners which topics have changed. A hint carries no data, so missing one loses nothing:
 * registers pull by cursor. Publish only after the commit.
 */
export async function createHub(db, { databaseUrl }) {
  const listenersByTopic = new Map();
  let gathered = new Set();
  let timer = null;

  function deliver(topics) {
    const news = new Map();
    for (const topic of topics) {
      for (const listener of listenersByTopic.get(topic) ?? [])
        news.set(listener, [...(news.get(listener) ?? []), topic]);
    }
    for (const [listener, changed] of news) listener(changed);
  }

  const relay =
    databaseUrl && (await createRelay(db, databaseUrl, deliver, () => deliver([...listenersByTopic.keys()])));

  function flush() {
    const topics = [...gathered];
    [gathered, timer] = [new Set(), null];
    deliver(topics);
    if (relay) relay.send(topics);
  }

  return {
    publish(topics) {
      for (const topic of topics) gathered.add(topic);
      timer ??= setTimeout(flush, GATHER_MS);
    },
    /** Returns the function that stops listening. */
    listen(topics, listener) {
      for (const topic of topics) listenersByTopic.set(topic, (listenersByTopic.get(topic) ?? new Set()).add(listener));
      return () => {
        for (const topic of topics) {
          listenersByTopic.get(topic)?.delete(listener);
          if (listenersByTopic.get(topic)?.size === 0) listenersByTopic.delete(topic);
        }
      };
    },
    async close() {
      clearTimeout(timer);
      if (relay) await relay.close();
    },
  };
}
