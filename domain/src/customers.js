import { z } from 'zod';
import * as field from './fields.js';
import { likePatterns, searchText } from './searchText.js';

const MOST_POINTS = 99_999_999;

const details = {
  name: field.name,
  kana: field.text(),
  contact: field.text(),
  birthMonth: z.int().min(1).max(12).nullable(),
  points: z.int().min(0).max(MOST_POINTS),
};

/** What an erased customer is left with, and what a new one starts from. */
export const NO_DETAILS = Object.freeze({ name: '', kana: '', contact: '', birthMonth: null, points: 0 });

export const customerSchema = z.object({
  name: details.name,
  kana: details.kana.default(''),
  contact: details.contact.default(''),
  birthMonth: details.birthMonth.default(null),
  points: details.points.default(0),
});

/** Only the fields that change, so that editing a name cannot put back an old balance of points. */
export const customerEditSchema = z.object(details).partial();

// A phone number is typed with and without its hyphens.
const withoutHyphens = (text) => text.normalize('NFKC').replace(/(?<=\d)[-‐−ー](?=\d|\s|$)/g, '');

/** `search` is matched against `customerPatterns`, and `sortKey` gives kana order. */
export const customerKeys = ({ name, kana, contact }) => ({
  search: [name, kana, contact].map((text) => searchText(withoutHyphens(text))).join(' '),
  sortKey: searchText(kana || name),
});

export const customerPatterns = (query) => likePatterns(withoutHyphens(query));
