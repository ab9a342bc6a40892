export type ImageShape = 'story' | 'square';

/** In pixels. */
export const IMAGE_SIZES: Record<ImageShape, { width: number; height: number }> = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
};
