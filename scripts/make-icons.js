// Redraws every app icon from assets/icon.svg: node scripts/make-icons.js
import { copyFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const root = path.dirname(import.meta.dirname);
const source = path.join(root, 'assets/icon.svg');
const androidFolder = path.join(root, 'android/app/src/main/res');
const iosFolder = path.join(
  root,
  'ios/MedicineHistoryTracker/Images.xcassets/AppIcon.appiconset',
);

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const GROUND = '#F7941E';
const CLEAR = '#00000000';
const NO_GROUND = '#ground { display: none }';
// Android keeps only the outline of a one-colour icon, so white becomes a hole.
const ONE_COLOUR = `${NO_GROUND} #light-half { fill: none }`;

const draw = (size, stylesheet) =>
  sharp(source, { svg: { stylesheet } }).resize(size, size, {
    fit: 'contain',
    background: CLEAR,
  });

const save = async (image, ...parts) => {
  const file = path.join(...parts);
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
};

// A launcher shows the middle 72 dp of a 108 dp layer.
const adaptiveLayer = (scale, stylesheet) => {
  const edge = 18 * scale;
  return draw(72 * scale, stylesheet).extend({
    top: edge,
    bottom: edge,
    left: edge,
    right: edge,
    background: CLEAR,
  });
};

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `mipmap-${density}/ic_launcher`;
  const icons = {
    [launcher]: draw(48 * scale),
    [`${launcher}_foreground`]: adaptiveLayer(scale, NO_GROUND),
    [`${launcher}_monochrome`]: adaptiveLayer(scale, ONE_COLOUR),
    // A status bar icon is white and has no margin.
    [`drawable-${density}/ic_notification`]: draw(24 * scale, ONE_COLOUR)
      .trim()
      .linear(0, 255),
  };
  for (const [name, image] of Object.entries(icons)) {
    await save(image, androidFolder, `${name}.png`);
  }
}

// iOS rounds the corners itself, and the App Store refuses transparency.
const catalogue = await readFile(path.join(iosFolder, 'Contents.json'));
for (const { size, scale, filename } of JSON.parse(catalogue).images) {
  const image = draw(parseFloat(size) * parseFloat(scale));
  await save(image.flatten({ background: GROUND }), iosFolder, filename);
}

await copyFile(source, path.join(root, 'web/public/icon.svg'));
