// Sums are stored packed: for each key its number and then its measures, as zigzag varints in base64. An entry takes
// about 16 bytes, so a year of 10,000 products is one small value and not 10,000 rows.
import { MEASURES, widthOf } from '@pos/domain/reportFigures';

const STRIDE = MEASURES.length;
const LONGEST_VARINT_BYTES = 8;

// Arithmetic, because bitwise operators would cut an amount to 32 bits.
function writeVarint(bytes, start, value) {
  let at = start;
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  for (; rest >= 128; rest = Math.floor(rest / 128)) bytes[at++] = (rest & 127) | 128;
  bytes[at] = rest;
  return at + 1;
}

/** Adds up sums by key number, from 0 to `highestNumber`. `pack` and `take` empty it for the next use. */
export function createTally(highestNumber) {
  const values = new Float64Array((highestNumber + 1) * STRIDE);
  const isSeen = new Uint8Array(highestNumber + 1);
  const seen = [];
  let scratch = Buffer.alloc(0);

  function offsetOf(number) {
    if (!isSeen[number]) seen.push(number);
    isSeen[number] = 1;
    return number * STRIDE;
  }

  function empty() {
    for (const number of seen) {
      isSeen[number] = 0;
      for (let index = 0; index < STRIDE; index += 1) values[number * STRIDE + index] = 0;
    }
    seen.length = 0;
  }

  return {
    add(number, sums) {
      const offset = offsetOf(number);
      for (let index = 0; index < sums.length; index += 1) values[offset + index] += sums[index];
    },

    addPacked(dimension, packed, sign = 1) {
      const width = widthOf(dimension);
      const bytes = Buffer.from(packed, 'base64');
      for (let at = 0, offset = 0, index = width; at < bytes.length;) {
        const first = bytes[at++];
        let size = (first & 127) >> 1;
        for (let byte = first, weight = 64; byte >= 128; weight *= 128) {
          byte = bytes[at++];
          size += (byte & 127) * weight;
        }
        if (index === width) {
          offset = offsetOf(size);
          index = 0;
        } else values[offset + index++] += sign * (first & 1 ? -size - 1 : size);
      }
    },

    pack(dimension) {
      const width = widthOf(dimension);
      const mostBytes = seen.length * (width + 1) * LONGEST_VARINT_BYTES;
      if (scratch.length < mostBytes) scratch = Buffer.allocUnsafe(2 * mostBytes);
      let at = 0;
      for (const number of seen) {
        at = writeVarint(scratch, at, number);
        for (let index = 0; index < width; index += 1) at = writeVarint(scratch, at, values[number * STRIDE + index]);
      }
      empty();
      return scratch.toString('base64', 0, at);
    },

    /** A map from key to sums, without the keys whose lines have all been subtracted again. */
    take(dimension, keys) {
      const width = widthOf(dimension);
      const taken = new Map();
      for (const number of seen) {
        const sums = new Array(width);
        for (let index = 0; index < width; index += 1) sums[index] = values[number * STRIDE + index];
        if (sums[0] > 0) taken.set(keys[number], sums);
      }
      empty();
      return taken;
    },
  };
}
