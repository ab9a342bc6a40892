const FULL_WIDTH = /[\u2014\u2026\u2e80-\ud7ff\uf900-\ufaff\uff00-\uffef]/;

/** In em, a little above Inter SemiBold's, which is the widest proportional font in the app. */
const WIDTHS: [RegExp, number][] = [
  [/\p{Mn}/u, 0],
  [/\p{Extended_Pictographic}/u, 1.25],
  [FULL_WIDTH, 1],
  [/[ ijlI.,;:'’!]/, 0.29],
  [/[frt()-]/, 0.41],
  [/\p{Mc}/u, 0.3],
  [/[mwMW@%]/, 0.96],
  [/\p{Lu}/u, 0.74],
  [/[\u0900-\u097f]/, 0.66],
];
const USUAL_WIDTH = 0.61;
const MONOSPACED_WIDTH = 0.62;

/** What a line cannot break inside: a Chinese or Japanese letter and its closing marks, or a word. */
const UNBREAKABLE =
  /[\u3040-\u9fff][、。，！？：；」』ー・ァィゥェォャュョッっゃゅょ]* *|[^ \u3040-\u9fff]+ *| +/g;

function widthOf(text: string, monospaced: boolean): number {
  let width = 0;
  for (const letter of text) {
    width += monospaced
      ? MONOSPACED_WIDTH
      : (WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? USUAL_WIDTH);
  }
  return width;
}

/**
 * How many lines of `lineWidth` em the text takes, erring on the side of more. A headless task
 * cannot measure text, and Android's widget must be told each block's lines before it is drawn.
 */
export function estimateLines(text: string, lineWidth: number, monospaced = false): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines += 1;
    for (const word of paragraph.match(UNBREAKABLE) ?? []) {
      const ink = widthOf(word.trimEnd(), monospaced);
      if (used > 0 && used + ink > lineWidth) [lines, used] = [lines + 1, 0];
      // A word longer than the line is broken between letters, which wastes up to one of them.
      const breaks = ink > lineWidth ? Math.floor(ink / (lineWidth - 1)) : 0;
      lines += breaks;
      used += widthOf(word, monospaced) - breaks * (lineWidth - 1);
    }
  }
  return lines;
}
