import type { TopicId } from '@/constants/topics';
import type { LanguagePack } from './languagePack';
import { findQuote, LIBRARY, type OwnQuotes, type QuoteRef } from './quotes';

const MIN_QUERY_LENGTH = 2;

/** Letters that Unicode does not split into a base and an accent, and typographic marks. */
const PLAIN_FORMS: Record<string, string> = {
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '–': '-',
  '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Drops case and Latin accents. Hindi vowel signs and Japanese voicing marks spell words, so stay. */
function fold(text: string): string {
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .normalize('NFC');
}

/** How people type what a keyboard makes hard: "Glueck" for "Glück", "जिंदगी" for "ज़िंदगी". */
const LOOSE_FORMS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  '\u093c': '',
  '\u0901': '\u0902',
};

function searchableText(text: string): string {
  const loose = text.replace(
    /[äöü]|\u093c|\u0901/gi,
    (mark) => LOOSE_FORMS[mark.toLowerCase()] ?? mark,
  );
  return loose === text ? fold(text) : fold(`${text}\n${loose}`);
}

type Source = { author: string | null };

/** Built as searches need it. An edited quote is a new object, so nothing here goes stale. */
const indexes = new WeakMap<LanguagePack, WeakMap<Source, string>>();

export type SearchFilter = { query: string; topicId: TopicId | null };

/** The quotes of the topic that hold every word of the query; the reader's own come first. */
export function searchQuotes(
  { query, topicId }: SearchFilter,
  pack: LanguagePack,
  ownQuotes: OwnQuotes,
): QuoteRef[] {
  const typed = fold(query).replaceAll('"', ' ').trim();
  const words = Array.from(typed).length < MIN_QUERY_LENGTH ? [] : [...new Set(typed.split(/\s+/))];
  const index = indexes.get(pack) ?? new WeakMap<Source, string>();
  indexes.set(pack, index);

  function indexed(ref: QuoteRef, source: Source): string {
    let text = index.get(source);
    if (text === undefined) {
      const quote = findQuote(ref, pack, ownQuotes);
      text = searchableText(
        [quote?.text, quote?.original, quote?.author, source.author].join('\n'),
      );
      index.set(source, text);
    }
    return text;
  }

  const found: QuoteRef[] = [];
  for (const quotes of [ownQuotes, LIBRARY]) {
    quotes.forEach((source, ref) => {
      if (topicId && source.topicId !== topicId) return;
      if (words.every((word) => indexed(ref, source).includes(word))) found.push(ref);
    });
  }
  return found;
}
