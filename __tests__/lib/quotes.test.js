import { loadLanguagePack } from '@/lib/library/languagePack';
import { findQuote, LIBRARY } from '@/lib/library/quotes';

test('a missing translation shows the English, with no second line', async () => {
  const spanish = await loadLanguagePack('es');
  const [ref, { textEn }] = [...LIBRARY].find(([, { original }]) => !original);
  expect(findQuote(ref, spanish, new Map()).original).toBe(textEn);
  expect(findQuote(ref, { ...spanish, translations: {} }, new Map())).toMatchObject({
    text: textEn,
    original: undefined,
  });
});
