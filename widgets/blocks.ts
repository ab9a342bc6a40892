import type { FontName } from '@/constants/typography';
import type { WidgetFace } from './timeline';

export type Frame = { width: number; height: number };

export type TextBlock = {
  role: 'quote' | 'original' | 'author' | 'work';
  text: string;
  tone: 'text' | 'accent';
  /** Undefined for the system font. */
  fontFamily: FontName | undefined;
  fontSize: number;
  lineHeight: number;
  maxLines: number;
  gapBelow: number;
};

/** A column of blocks, centred in the frame. */
export type WidgetLayout = { paddingX: number; paddingY: number; blocks: TextBlock[] };

export type LayOutFace = (face: WidgetFace, frame: Frame) => WidgetLayout;

export const CORNER_RADIUS = 20;
