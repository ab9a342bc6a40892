import type { AdBanner } from './types';

/** Whether Today keeps room for a banner. */
export const hasAdNetwork = false;

/** No ad network is chosen, so there is never a banner. docs/ads.md shows how to plug one in. */
export const adBanner: AdBanner = async () => null;
