import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../brand.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets');

// Android masks an adaptive icon to a circle of 61% of its width, and uses only the alpha of a notification icon.
const ICONS = [
  { fileName: 'icon.png', size: 1024, symbolScale: 0.58, cornerScale: 0 },
  { fileName: 'logo.png', size: 512, symbolScale: 0.58, cornerScale: 0.28 },
  { fileName: 'adaptive-icon.png', size: 1024, symbolScale: 0.42 },
  { fileName: 'notification-icon.png', size: 96, symbolScale: 0.92 },
];

const symbolSource = await readFile(path.join(ASSET_DIRECTORY, 'symbol.svg'), 'utf8');
const symbolSvg = Buffer.from(symbolSource.replaceAll('currentColor', BRAND.light.onPrimary));

for (const { fileName, size, symbolScale, cornerScale } of ICONS) {
  const fill = cornerScale === undefined ? 'none' : BRAND.light.primary;
  const backgroundSvg = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * (cornerScale ?? 0)}" fill="${fill}" /></svg>`;
  const symbolSize = Math.round(size * symbolScale);
  const symbol = await sharp(symbolSvg).resize(symbolSize, symbolSize, { fit: 'inside' }).toBuffer();
  const icon = sharp(Buffer.from(backgroundSvg)).composite([{ input: symbol }]);
  // The App Store refuses an icon that has an alpha channel.
  await (cornerScale === 0 ? icon.removeAlpha() : icon).toFile(path.join(ASSET_DIRECTORY, fileName));
}
