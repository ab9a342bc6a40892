import type { AdBanner } from './types';

/** No ad network is chosen, so there is never a banner. docs/ads.md shows how to plug one in. */
export const adBanner: AdBanner = async () => null;
