/** Letters that Unicode normalization does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};

/** Returns `text` in a form for comparison: lower case, no diacritics, single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđðħıßæœþς’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes whitespace, zero-width characters and dashes from an invite or verification code. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015-]/g, '')
    .toUpperCase();
}

export function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]/g, '')
    .toLowerCase();
}

/** Parses `5000`, `5,000` and `5 000`. Returns `undefined` for input that could be a decimal (`5.000`, `7,5`). */
export function parseInteger(text: string): number | undefined {
  const trimmed = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([, '’]\d{3})+)$/.test(trimmed) ? Number(trimmed.replace(/\D/g, '')) : undefined;
}
