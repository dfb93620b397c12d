// What people really type, made clean.

/** Text for comparing: no case, no accents, single spaces. */
export function folded(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđðħıßæœþς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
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

export function cleanCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015-]/g, '')
    .toUpperCase();
}

export function cleanEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]/g, '')
    .toLowerCase();
}

/** Reads `5000`, `5,000` and `5 000`. Anything that could be a fraction (`5.000`, `7,5`) is no whole number. */
export function parseWholeNumber(text: string): number | undefined {
  const typed = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([, '’]\d{3})+)$/.test(typed) ? Number(typed.replace(/\D/g, '')) : undefined;
}
