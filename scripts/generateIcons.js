// Draws the app icon, adaptive icon and splash images from the seal. Run with `npm run icons`.
import path from 'node:path';
import sharp from 'sharp';

import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from '../src/constants/theme';
import { createSealSvg } from '../src/domain/certificate/sealSvg';

const SIZE_PX = 1024;
const IMAGES = [
  {
    fileName: 'icon.png',
    color: DARK_COLORS.accent,
    margin: 14,
    background: FIXED_COLORS.heroStart,
  },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', color: DARK_COLORS.accent, margin: 38 },
  { fileName: 'splash-light.png', color: LIGHT_COLORS.accent, margin: 4 },
  { fileName: 'splash-dark.png', color: DARK_COLORS.accent, margin: 4 },
];

for (const { fileName, color, margin, background } of IMAGES) {
  const image = sharp(Buffer.from(createSealSvg(color, margin)), { density: 800 }).resize(SIZE_PX);
  if (background) image.flatten({ background });
  image.png({ palette: true }).toFile(path.join(__dirname, '../assets', fileName));
}
