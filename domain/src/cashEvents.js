// The records that move or count cash without selling anything.
import { z } from 'zod';
import * as field from './fields.js';

export const MOST_PIECES = 99_999;
const drawerYen = z.int().min(-1e12).max(1e12);
const pieces = (least) => z.record(z.string().regex(/^[1-9]\d{0,5}$/), z.int().min(least).max(MOST_PIECES));

export const valueOfPieces = (denominations) =>
  Object.entries(denominations).reduce((sum, [value, count]) => sum + Number(value) * count, 0);

const count = { denominations: pieces(0), expected: drawerYen, counted: drawerYen, summary: z.json().optional() };

/** Each kind's own fields, and the permissions of which any one allows it. */
export const CASH_EVENTS = {
  float: { needs: ['register.sell', 'settle'], fields: { amount: field.yen, denominations: pieces(0).optional() } },
  change: { needs: ['cash.change'], fields: { denominations: pieces(-MOST_PIECES) } },
  drawer: { needs: ['cash.change'], fields: {} },
  payIn: { needs: ['cash.move'], fields: { amount: field.yen.min(1), reason: field.name } },
  payOut: { needs: ['cash.move'], fields: { amount: field.yen.min(1), reason: field.name } },
  check: { needs: ['settle'], fields: count },
  settle: { needs: ['settle'], fields: count },
};

/** Why a well-shaped cash event does not add up, or null. */
export function cashEventFault({ kind, denominations, counted }) {
  if (kind === 'change' && valueOfPieces(denominations) !== 0) return 'Change-making must net to zero.';
  if (counted !== undefined && valueOfPieces(denominations) !== counted) return 'The count does not add up.';
  return null;
}

export const floatSchema = z.object({ amount: field.yen });
export const cashMoveSchema = z.object(CASH_EVENTS.payIn.fields);

/** What change-making does to the drawer: the pieces `received` count up and those `given` count down. */
export function netPieces(received, given) {
  const values = Object.keys({ ...received, ...given });
  const changes = values.map((value) => [value, (received[value] ?? 0) - (given[value] ?? 0)]);
  return Object.fromEntries(changes.filter(([, change]) => change !== 0));
}
