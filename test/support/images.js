import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image, to be finished with a format and `toBuffer()`. */
export function createImage(width, height, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}
