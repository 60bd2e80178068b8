const KATAKANA_TO_HIRAGANA = 0x60;

/** Text as it is searched: one width, one case, one kana, and no spaces. */
export const searchText = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/\s/g, '');

const MOST_WORDS = 8;

/** One SQL pattern for each word of a query, for `LIKE ? ESCAPE '!'`. */
export const likePatterns = (query) =>
  query
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map((word) => `%${searchText(word).replace(/[!%_]/g, '!$&')}%`);
