import { randomUUID } from 'node:crypto';

/** 64 random bits. Short ids keep the stock and report indexes, and the catalogue download, small. */
export function newId() {
  const uuid = randomUUID();
  return uuid.slice(0, 8) + uuid.slice(-8);
}
