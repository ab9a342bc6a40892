import type { CardColors } from '@/constants/cardStyles';
import type { Scheme } from '@/constants/colors';
import type { FontName, Typeface } from '@/constants/typography';

export const TODAY_LINK = 'dailyquotes://today';

/** All that it takes to draw the widget. No value is null, which iOS cannot store. */
export type WidgetFace = Record<Scheme, CardColors> & {
  text: string;
  /** Empty for the invitation to open the app. */
  author: string;
  /** What a screen reader says. */
  label: string;
  /** Empty when the text needs the system font. */
  fontFamily: FontName | '';
  authorFontFamily: FontName | '';
  typeface: Typeface;
  align: 'center' | 'left';
  link: string;
};

/** `startsAt` is the instant of the date's local midnight. */
export type TimelineEntry = { date: string; startsAt: number; face: WidgetFace };

/** One entry per day from today. The last is the invitation, for any date that has no quote. */
export type Timeline = TimelineEntry[];

export function faceOn(date: string, timeline: Timeline): WidgetFace | undefined {
  return (timeline.find((entry) => entry.date === date) ?? timeline.at(-1))?.face;
}

/** What each system's host file exports. */
export type WidgetHost = {
  /** False in a browser and in Expo Go, which lack the native module. */
  isAvailable: boolean;
  /** Whether the widget runs the app's refresh by itself: when placed, removed, and each day. */
  runsAppCode: boolean;
  isPlaced: () => Promise<boolean>;
  publish: (timeline: Timeline) => Promise<void>;
};
