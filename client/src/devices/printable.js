// Receipt printers hold JIS X 0208 and little else. Any other character is replaced where the reader can see it.
import receiptline from 'receiptline';

export const ENCODING = 'cp932';

const GETA_MARK = '〓';
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;
const SPELLINGS = new Map([
  ...'髙高 𠮷吉 﨑崎 德徳 濵浜 栁柳 桒桑 瀨瀬 𠮟叱 塡填 剝剥 頰頬'.split(' ').map((pair) => Array.from(pair)),
  ...Object.entries({ '−': '-', '–': '-', '—': '―', '〜': '～', '\\': '＼', '⁄': '/' }),
]);

function isInPrinterFont(character) {
  if (/^[ -~¥｡-ﾟ]$/.test(character)) return true;
  const bytes = receiptline.commands.escpos.text(character, ENCODING);
  const leadByte = bytes.charCodeAt(bytes.length - 2);
  // The other lead bytes of cp932 are Microsoft's additions, which many printers leave blank.
  return (leadByte >= 0x81 && leadByte <= 0x84) || (leadByte >= 0x88 && leadByte <= 0xea);
}

const respell = (character) => SPELLINGS.get(character) ?? character;

function nearestPrintable(character) {
  const plain = character.normalize('NFKD').replace(/\p{M}/gu, '');
  const spellings = [character, plain].map((spelling) => Array.from(spelling, respell));
  return spellings.find((characters) => characters.length > 0 && characters.every(isInPrinterFont))?.join('');
}

/** One line as it will be printed. A page drawn with the system's fonts can keep every kanji. */
export function printable(line, { keepKanji }) {
  const characters = Array.from(line.normalize().replace(INVISIBLE, ''));
  const isKept = (character) => keepKanji && /\p{Script=Han}/u.test(character);
  return characters
    .map((character) => (isKept(character) ? character : (nearestPrintable(character) ?? GETA_MARK)))
    .join('');
}
