import type { CardColors } from '@/constants/cardStyles';
import type { Scheme } from '@/constants/colors';
import type { FontName, Typeface } from '@/constants/typography';
import type { LayOutFace } from './blocks';
import type { HomeSize } from './sizes';

export const TODAY_LINK = 'dailyquotes://today';

/**
 * All that it takes to draw the widget. iOS cannot store null or undefined, so an optional value
 * is left out. Stored faces outlive an update of the app, so a new value must be optional.
 */
export type WidgetFace = Record<Scheme, CardColors> & {
  text: string;
  /** Empty for the invitation to open the app. */
  author: string;
  /** The English line under a translation. */
  original?: string;
  work?: string;
  /** Marks an own quote: what the lock screen shows in its place. */
  lockedText?: string;
  /** What a screen reader says. */
  label: string;
  /** For where iOS takes the background away, whatever the reader's theme. */
  onBlack?: CardColors;
  /** Empty when the text needs the system font. */
  fontFamily: FontName | '';
  typeface: Typeface;
  align: 'center' | 'left';
  link: string;
};

/** `startsAt` is the instant of the date's local midnight. */
export type TimelineEntry = { date: string; startsAt: number; face: WidgetFace };

/** One entry per day, oldest first. The last is the invitation, which stays from then on. */
export type Timeline = TimelineEntry[];

export function faceOn(date: string, timeline: Timeline): WidgetFace | undefined {
  return timeline.find((entry) => entry.date === date)?.face;
}

/** What each system's host file exports. */
export type WidgetHost = {
  /** False in a browser and in Expo Go, which lack the native module. */
  isAvailable: boolean;
  /** Whether the widget runs the app's refresh by itself: when placed, removed, and each day. */
  runsAppCode: boolean;
  isPlaced: () => Promise<boolean>;
  /** `layOut` is for a host that draws the widget itself. */
  publish: (timeline: Timeline, today: TimelineEntry, layOut: LayOutFace) => Promise<void>;
  /** Opens the launcher's prompt to add a widget. False if this launcher has none. */
  requestPin?: (size: HomeSize) => Promise<boolean>;
};
