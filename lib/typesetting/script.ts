import { needsSystemFont } from '@/constants/typography';

export type Script = 'latin' | 'japanese' | 'korean' | 'chinese' | 'devanagari' | 'other';

/** Judged by the text itself, since an own quote may be in any language. */
export function scriptOf(text: string): Script {
  if (!needsSystemFont(text)) return 'latin';
  if (/[\uac00-\ud7af]/.test(text)) return 'korean';
  if (/[\u3041-\u30fa]/.test(text)) return 'japanese';
  if (/[\u3400-\u9fff]/.test(text)) return 'chinese';
  return /[\u0900-\u097f]/.test(text) ? 'devanagari' : 'other';
}

const CLAUSES = /[^，。、；：！？\n]*[，。、；：！？”’」』》）]*\n?/g;
const SHORT_CLAUSE = 9;

/** Chinese may break anywhere, but verse and sayings read best a clause at a time. Null for prose. */
export function shortClauses(chinese: string): string[] | null {
  const clauses = chinese.match(CLAUSES) ?? [];
  return clauses.every((clause) => clause.trim().length <= SHORT_CLAUSE) ? clauses : null;
}
