import { parseOrRefuse } from '@pos/domain/refusal';
import { z } from 'zod';
import { authenticate } from '../../access/actor.js';
import { anyone } from '../../access/rules.js';
import { mayHear } from './topics.js';

const FIRST_MESSAGE_MS = 10_000;
const SILENCE_MS = 70_000;
const CLOSE_CODES = { unauthorized: 4401, other: 4400 };

const subscription = z.object({
  token: z.string(),
  staffToken: z.string().nullish(),
  topics: z.array(z.string()).max(200),
});

async function allowedTopics(services, message) {
  const { token, staffToken, topics } = parseOrRefuse(subscription, JSON.parse(message));
  const register = await authenticate(services, token);
  if (!register.enrolment) return [];
  const staff = staffToken ? await authenticate(services, staffToken).catch(() => null) : null;
  return topics.filter((topic) => mayHear({ register, staff }, topic));
}

// A browser cannot send headers on a socket, so the tokens come in the message. The register repeats it as its
// heartbeat, and each repeat is judged afresh.
function serve(services, socket) {
  const send = (message) => socket.send(JSON.stringify(message));
  let silence = setTimeout(() => socket.terminate(), FIRST_MESSAGE_MS);
  let stopListening = () => {};
  let latest = null;

  socket.on('message', async (message) => {
    latest = message;
    try {
      const topics = await allowedTopics(services, message);
      if (message !== latest || socket.readyState !== socket.OPEN) return;
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), SILENCE_MS);
      stopListening();
      stopListening = services.live.listen(topics, (changed) => send({ type: 'hint', topics: changed }));
      send({ type: 'listening', topics });
    } catch (error) {
      socket.close(CLOSE_CODES[error.code] ?? CLOSE_CODES.other);
    }
  });
  socket.on('close', () => {
    clearTimeout(silence);
    stopListening();
  });
}

export default async function liveRoutes(api, { services }) {
  const schema = { summary: 'A WebSocket of change hints. Send {token, staffToken, topics}.' };
  api.get('/live', { config: anyone, websocket: true, schema }, (socket) => serve(services, socket));
}
