// Joins five of the screenshots into one image for the README. Run with `npm run readme:image`.
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SCREEN_NAMES = [
  'learn-in-progress',
  'lesson-diagram',
  'timer-v60-running',
  'lab-ideal',
  'certificate-earned',
];
const SCREEN = { width: 390, height: 844 };
const GAP_PX = 24;

const cornerMask = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="24"/></svg>`
);

async function createLayer(name, index) {
  const input = await sharp(path.join(ROOT_DIRECTORY, `screenshots/light/${name}.png`))
    .resize(SCREEN)
    .composite([{ input: cornerMask, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: GAP_PX + index * (SCREEN.width + GAP_PX), top: GAP_PX };
}

async function writeImage() {
  const width = GAP_PX + SCREEN_NAMES.length * (SCREEN.width + GAP_PX);
  await sharp({
    create: { width, height: SCREEN.height + 2 * GAP_PX, channels: 3, background: '#d8cdc0' },
  })
    .composite(await Promise.all(SCREEN_NAMES.map(createLayer)))
    .webp({ quality: 88 })
    .toFile(path.join(ROOT_DIRECTORY, 'docs/screenshots.webp'));
}

writeImage();
