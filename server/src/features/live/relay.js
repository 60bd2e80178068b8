import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import { newId } from '../../ids.js';

const CHANNEL = 'pos_hints';
// A notification holds 8,000 bytes, and a topic at most 110.
const TOPICS_PER_NOTIFICATION = 70;
const RECONNECT_MS = 1000;

/** Carries hints between the API processes that share one PostgreSQL. `onGap` follows a lost connection. */
export async function createRelay(db, connectionString, onTopics, onGap) {
  const self = newId();
  let connection;
  let retry;
  let isClosed = false;

  async function connect() {
    connection = new pg.Client({ connectionString, keepAlive: true });
    connection.on('notification', ({ payload }) => {
      const [sender, ...topics] = payload.split(' ');
      if (sender !== self) onTopics(topics);
    });
    // Every failure is followed by `end`.
    connection.on('error', () => {});
    connection.once('end', () => {
      if (!isClosed) retry = setTimeout(() => connect().then(onGap, () => {}), RECONNECT_MS);
    });
    await connection.connect();
    await connection.query(`listen ${CHANNEL}`);
  }

  await connect();
  return {
    send(topics) {
      const payloads = chunk(topics, TOPICS_PER_NOTIFICATION).map((part) => [self, ...part].join(' '));
      // A hint that fails is made good by the registers' next regular sync.
      sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`
        .execute(db)
        .catch(() => {});
    },
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await connection.end();
    },
  };
}
