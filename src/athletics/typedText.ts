// Unicode lays out each script's ten digits in a row; these are their zeros.
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6,
  0xd66, 0xde6, 0xe50, 0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946,
  0x19d0, 0x1a80, 0x1a90, 0x1b50, 0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0,
  0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0xff10, 0x104a0, 0x10d30, 0x10d40,
  0x11066, 0x110f0, 0x11136, 0x111d0, 0x112f0, 0x11450, 0x114d0, 0x11650,
  0x116c0, 0x116d0, 0x116da, 0x11730, 0x118e0, 0x11950, 0x11bf0, 0x11c50,
  0x11d50, 0x11da0, 0x11de0, 0x11f50, 0x16130, 0x16a60, 0x16ac0, 0x16b50,
  0x16d70, 0x1ccf0, 0x1d7ce, 0x1d7d8, 0x1d7e2, 0x1d7ec, 0x1d7f6, 0x1e140,
  0x1e2f0, 0x1e4f0, 0x1e5f1, 0x1e950, 0x1fbf0,
];

// Direction marks and zero-width characters come along with pasted text.
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const isBlank = (text: string) =>
  text.replace(INVISIBLE, '').trim() === '';

const LOOKALIKES: [RegExp, string][] = [
  [/[\u066b\u06d4·．﹒。｡]/g, '.'],
  [/[\u060c，﹐、､]/g, ','],
  [/[\u066c‘’ʼ＇]/g, "'"],
  [/[։∶꞉﹕：]/g, ':'],
  [/[\u05be\u2010-\u2015−➖﹣－ーｰ]/g, '-'],
  [/[\ufb29➕﹢＋]/g, '+'],
];

function asciiDigit(character: string) {
  const code = character.codePointAt(0) ?? 0;
  const zero = ZEROS.find(start => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/**
 * Rewrites a number from any keyboard in ASCII. A space between two digits
 * stays, since dropping it would turn "10 23" into 1023.
 */
export const toAsciiNumber = (text: string) =>
  LOOKALIKES.reduce(
    (rewritten, [lookalike, ascii]) => rewritten.replace(lookalike, ascii),
    Array.from(text.replace(INVISIBLE, ''), asciiDigit).join(''),
  )
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,':±+-]) ?/g, '$1');
