// The `test` of fixtures.js, in a Chromium whose camera shows what the test chooses.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { test as base } from './fixtures.js';

export { expect } from './fixtures.js';

const WIDTH = 1280;
const HEIGHT = 960;
const MARGIN = 24;

const VIDEO_HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

/** Lays pictures out in a grid on white, shrinking any that is too large for its cell. */
const sceneOf = async pictures => {
  const columns = Math.ceil(Math.sqrt(pictures.length));
  const width = Math.floor(WIDTH / columns);
  const height = Math.floor(HEIGHT / Math.ceil(pictures.length / columns));
  const place = async (picture, index) => {
    const { data, info } = await sharp(await picture)
      .resize(width - 2 * MARGIN, height - 2 * MARGIN, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .png()
      .toBuffer({ resolveWithObject: true });
    const row = Math.floor(index / columns);
    return {
      input: data,
      left: (index % columns) * width + Math.floor((width - info.width) / 2),
      top: row * height + Math.floor((height - info.height) / 2),
    };
  };
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite(await Promise.all(pictures.map(place)))
    .removeAlpha()
    .toColourspace('b-w')
    .raw()
    .toBuffer();
};

const videoOf = async pictures =>
  Buffer.concat([
    Buffer.from(VIDEO_HEADER),
    await sceneOf(pictures),
    NO_COLOUR,
  ]);

export const test = base.extend({
  videoFile: [
    async ({ browserName: _ }, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'camera-'));
      const file = path.join(folder, 'camera.y4m');
      await writeFile(file, await videoOf([]));
      await provide(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, videoFile }, provide) =>
      provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--deny-permission-prompts',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** After `context.clearPermissions()` the user refuses the camera. */
  permissions: ({ browserName: _ }, provide) => provide(['camera']),

  /**
   * `await camera.show(...pictures)` holds them before every page's camera from
   * then on. A picture is an image's buffer or path, or a promise of one.
   */
  camera: async ({ videoFile }, provide) => {
    // Chromium reads the open file again for each frame, so it is changed in place.
    const show = async (...pictures) =>
      writeFile(videoFile, await videoOf(pictures), { flag: 'r+' });
    await provide({ show });
    await show();
  },
});
