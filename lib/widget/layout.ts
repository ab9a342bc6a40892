import { needsSystemFont, type FontName } from '@/constants/typography';
import type { Frame, TextBlock, WidgetLayout } from '@/widgets/blocks';
import { WIDGET_SIZES, type HomeSize } from '@/widgets/sizes';
import type { WidgetFace } from '@/widgets/timeline';
import { countLines, measure } from '../typesetting/measure';

/** Android gives a block's first line the height of the font's tallest glyph: at most this, in em. */
export const firstLineOf = (font: FontName | undefined): number =>
  font === 'Oswald_400Regular' ? 1.6 : 1.45;

/** A headless task can only estimate widths, so it counts on this much of each line. */
const SAFE_WIDTH = 0.93;
const SMALLEST_TEXT = 13;
const QUOTE_LINES_KEPT = 2;
const EXTRA_GAP = 4;
const WORK_LINES = 2;
const MEDIUM_FROM_WIDTH = 220;
const LARGE_FROM_HEIGHT = 260;
/** For launchers that report 0×0. The patched library draws at the same size. */
const FALLBACK_SIDE = 150;

/** In em. Hindi's marks and the square letters of East Asia need more air than Latin ones. */
const LEADING = { latin: { tight: 1.2, roomy: 1.4 }, system: { tight: 1.35, roomy: 1.55 } };

/** An Android widget can be resized, so its room decides and not the name it was added under. */
function sizeOf({ width, height }: Frame): HomeSize {
  if (width < MEDIUM_FROM_WIDTH) return 'small';
  return height < LARGE_FROM_HEIGHT ? 'medium' : 'large';
}

function heightOf(block: TextBlock | undefined, lines = block?.maxLines ?? 0): number {
  if (!block) return 0;
  const { fontFamily, fontSize, lineHeight, gapBelow } = block;
  return fontSize * firstLineOf(fontFamily) + (lines - 1) * lineHeight + gapBelow;
}

const linesIn = (room: number, block: TextBlock): number =>
  Math.floor((room - heightOf(block, 1)) / block.lineHeight) + 1;

/** The block with no more lines than fit in `room`; undefined if not one does. */
function within(room: number, block: TextBlock | undefined): TextBlock | undefined {
  const maxLines = block ? Math.min(block.maxLines, linesIn(room, block)) : 0;
  return block && maxLines > 0 ? { ...block, maxLines } : undefined;
}

/**
 * Shares out the frame: first to the author, then the quote, the English line and the work. The
 * text size is fixed; a long quote closes up its lines before it ends in an ellipsis.
 */
export function layOutFace(face: WidgetFace, reported: Frame): WidgetLayout {
  const frame = {
    width: reported.width || FALLBACK_SIDE,
    height: reported.height || FALLBACK_SIDE,
  };
  const { text, credit, gap, paddingX, paddingY, details } = WIDGET_SIZES[sizeOf(frame)].metrics;
  const width = Math.max(frame.width - 2 * paddingX, 2 * text);
  const linesOf = (words: string, font: FontName, fontSize: number): number =>
    countLines(measure(words, font), (width * SAFE_WIDTH) / fontSize);

  function smallBlock(
    role: TextBlock['role'],
    words: string | undefined,
    font: FontName,
  ): TextBlock | undefined {
    if (!words) return undefined;
    const isOriginal = role === 'original';
    return {
      role,
      text: words,
      tone: isOriginal ? 'text' : 'accent',
      fontFamily: needsSystemFont(words) ? undefined : font,
      fontSize: credit,
      lineHeight: Math.round(credit * LEADING.system.tight),
      maxLines: linesOf(words, font, credit),
      gapBelow: isOriginal ? gap : 0,
    };
  }

  const leading = LEADING[face.fontFamily ? 'latin' : 'system'];
  const fontSize = Math.max(SMALLEST_TEXT, Math.round(text * (face.typeface.sizeFactor ?? 1)));
  const quote: TextBlock = {
    role: 'quote',
    text: face.text,
    tone: 'text',
    fontFamily: face.fontFamily || undefined,
    fontSize,
    lineHeight: Math.round(Math.max(text * leading.tight, fontSize * 1.15)),
    maxLines: linesOf(face.text, face.fontFamily || 'Inter_400Regular', fontSize),
    gapBelow: face.author ? gap : 0,
  };

  let room = frame.height - 2 * paddingY;
  const fullAuthor = smallBlock('author', face.author, 'Inter_600SemiBold');
  const author =
    within(room - heightOf(quote, Math.min(quote.maxLines, QUOTE_LINES_KEPT)), fullAuthor) ??
    (fullAuthor && { ...fullAuthor, maxLines: 1 });
  room -= heightOf(author);

  const fullWork = details ? smallBlock('work', face.work, 'Inter_400Regular') : undefined;
  const fullOriginal = details
    ? smallBlock('original', face.original, 'PlayfairDisplay_400Regular_Italic')
    : undefined;
  const original = within(room - heightOf(quote), fullOriginal);
  room -= heightOf(original);
  const work = within(
    room - heightOf(quote),
    fullWork && { ...fullWork, maxLines: Math.min(fullWork.maxLines, WORK_LINES) },
  );
  room -= heightOf(work);

  // One line more than the estimate is kept free, so that opening up a short quote never cuts it.
  const spread = Math.floor((room - heightOf(quote, 1)) / quote.maxLines);
  const roomy = Math.round(text * leading.roomy);
  quote.lineHeight = Math.max(quote.lineHeight, Math.min(roomy, spread));
  if (author && room - heightOf(quote, quote.maxLines + 1) >= EXTRA_GAP)
    quote.gapBelow += EXTRA_GAP;
  quote.maxLines = Math.max(1, linesIn(room, quote));

  const blocks = [quote, original, author, work].filter((block) => block !== undefined);
  return { paddingX, paddingY, blocks };
}
