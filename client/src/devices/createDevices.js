import { createCardAttempts } from './cardAttempts.js';
import { createPrintQueue } from './printQueue.js';

const issuedKey = (document) => `issued:${document.key}`;

/** The print queue and the card attempts over one `DeviceGateway`. Call `load` before anything else. */
export function createDevices({ storage, gateway, now }) {
  const prints = createPrintQueue({ storage, gateway, now });
  const cards = createCardAttempts({ storage, gateway, now });

  /** For a paper that is issued on request, such as a formal receipt: each one after the first is a reissue. */
  async function issue(document) {
    const reissue = await wasIssued(document);
    await storage.setItem(issuedKey(document), '1');
    await prints.print(document, { reissue });
  }

  const wasIssued = async (document) => (await storage.getItem(issuedKey(document))) !== null;

  return { gateway, prints, cards, issue, wasIssued, load: () => Promise.all([prints.load(), cards.load()]) };
}
