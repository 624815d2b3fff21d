// Renders the app icons and launch images of both platforms from assets/logo-mark.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const BRAND_COLOR = '#7DD3FC';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Lemma/Images.xcassets';
const LAUNCH_LOGO_DP = 96;

const mark = await readFile('assets/logo-mark.svg', 'utf8');

// The mark is 56 units wide. An adaptive icon shows the central 72 of its 108 dp.
const SQUARE = { viewBox: '0 0 56 56', background: `<rect width="56" height="56"/>` };
const ROUNDED = { viewBox: '0 0 56 56', background: `<rect width="56" height="56" rx="16"/>` };
const ADAPTIVE_FOREGROUND = { viewBox: '-17 -17 90 90', background: '' };

function renderIcon({ viewBox, background }, size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${size}"
    height="${size}" fill="${BRAND_COLOR}">${background}${mark}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writeImage(file, image) {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const images = {
    [`mipmap-${density}/ic_launcher.png`]: renderIcon(ROUNDED, 48 * scale),
    [`mipmap-${density}/ic_launcher_foreground.png`]: renderIcon(ADAPTIVE_FOREGROUND, 108 * scale),
    [`drawable-${density}/launch_logo.png`]: renderIcon(ROUNDED, LAUNCH_LOGO_DP * scale),
  };
  for (const [file, image] of Object.entries(images)) {
    await writeImage(`${ANDROID_RESOURCES}/${file}`, image);
  }
}

// Xcode derives every other size from this one. The App Store rejects an alpha channel.
await writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  renderIcon(SQUARE, 1024).removeAlpha()
);
for (const scale of [2, 3]) {
  const file = `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`;
  await writeImage(file, renderIcon(ROUNDED, LAUNCH_LOGO_DP * scale));
}
