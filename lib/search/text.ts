/** Text without case, accents or punctuation. No match runs across a line break. */
export type Searchable = {
  /** Each word between spaces: " isn t it ". */
  words: string;
  /** The same without spaces: "isntit". */
  letters: string;
};

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** How people type what a keyboard makes hard: "Glueck" for "Glück", "जिंदगी" for "ज़िंदगी". */
const LOOSE_FORMS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  '\u093c': '',
  '\u0901': '\u0902',
};

const HAS_PLAIN_LETTER = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');
const HAS_LOOSE_FORM = new RegExp(Object.keys(LOOSE_FORMS).join('|'), 'gi');
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u2060]/g;
const APOSTROPHES = /[’‘ʼ`´]/g;
/** The lookahead spares most characters the slow lookup of their Unicode category. */
const SEPARATORS = /(?![a-z ])[^\p{L}\p{N}\p{M}%']/gu;
const PERCENT = /(\d) ?%|%/g;

/**
 * Lower-case words between spaces. Latin accents go; Hindi vowel signs and Japanese voicing
 * marks spell words, so they stay, as do apostrophes and the sign in "100%".
 */
export function fold(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(HAS_PLAIN_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(PERCENT, (_, digit?: string) => (digit ? `${digit}% ` : ' '))
    .replace(SEPARATORS, ' ');
}

/** An apostrophe parts words, so that "amour" is a whole word of "l'amour". */
export function fromFolded(folded: string): Searchable {
  const words = ` ${folded} `.replace(/[ ']{2,}|'/g, ' ');
  return { words, letters: words.replaceAll(' ', '') };
}

/** One field of the index: each of the texts, as written and as loosely typed. */
export function toSearchable(texts: (string | null | undefined)[]): Searchable {
  const spellings = new Set<string>();
  for (const text of texts) {
    if (!text) continue;
    spellings.add(text);
    spellings.add(text.replace(HAS_LOOSE_FORM, (mark) => LOOSE_FORMS[mark.toLowerCase()] ?? mark));
  }
  return fromFolded([...spellings].map(fold).join(' \n '));
}
