import type { ReactElement } from 'react';

export type AdPlacement = 'today';

export const AD_SIZE = { width: 320, height: 50 };

/** The caption above a banner, and the space that keeps the two clear of any control. */
export const AD_CAPTION_HEIGHT = 16;
export const AD_CLEARANCE = 16;

/** Yields a banner of `AD_SIZE`, or nothing. The placement is all that it is ever told. */
export type AdBanner = (placement: AdPlacement) => Promise<ReactElement | null>;
