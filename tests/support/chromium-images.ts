import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import type { Images } from '@/platform/images';
import type { FakeFiles } from '@dev/fakes/fake-files';

// These run in the page. They are strings because Babel would add references to its helpers.
const RESIZE_SCRIPT = `async ({ base64, maxLongEdge, quality, format }) => {
  const bitmap = await createImageBitmap(await (await fetch('data:;base64,' + base64)).blob());
  const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
  const size = { width: Math.round(bitmap.width * scale), height: Math.round(bitmap.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);

  return { ...size, base64: canvas.toDataURL('image/' + format, quality).split(',')[1] };
}`;

const PHOTO_SCRIPT = `async ({ base64, width, height, noiseOpacity, seed }) => {
  const bitmap = await createImageBitmap(await (await fetch('data:;base64,' + base64)).blob());
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d');
  const drawnWidth = (bitmap.width * height) / bitmap.height;
  drawing.drawImage(bitmap, (width - drawnWidth) / 2, 0, drawnWidth, height);

  const noise = new ImageData(width / 4, height / 4);
  let state = seed;
  for (let index = 0; index < noise.data.length; index += 1) {
    state = (state * 48271) % 2147483647;
    noise.data[index] = index % 4 === 3 ? 255 : state % 256;
  }
  drawing.globalAlpha = noiseOpacity;
  drawing.drawImage(await createImageBitmap(noise), 0, 0, width, height);

  return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
}`;

function runScript(page: Page, script: string, argument: object) {
  return page.evaluate(`(${script})(${JSON.stringify(argument)})`);
}

/** Resizes real JPEG and PNG files with Chromium's codecs. */
export function createChromiumImages(page: Page, files: FakeFiles): Images {
  return {
    async resizeImage(sourceUri, options) {
      const sourceBase64 = Buffer.from(await files.readBytes(sourceUri)).toString('base64');
      const { base64, width, height } = await runScript(page, RESIZE_SCRIPT, {
        ...options,
        base64: sourceBase64,
      });

      return {
        width,
        height,
        uri: await files.writeCacheFile(options.format, Buffer.from(base64, 'base64')),
      };
    },
  };
}

/** Returns a demo photo as JPEG bytes. Seeded noise makes it distinct, and as hard to compress as gravel or grass. */
export async function renderNoisyPhoto(page: Page, photoName: string, { width, height, noiseOpacity, seed }) {
  const base64 = readFileSync(`dev/demo/photos/${photoName}.jpg`, 'base64');

  return Buffer.from(
    await runScript(page, PHOTO_SCRIPT, { base64, width, height, noiseOpacity, seed }),
    'base64',
  );
}
