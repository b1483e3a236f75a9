import { ImageManipulator } from 'expo-image-manipulator';

import { nativeImages } from './native-images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS = { maxLongEdge: 2048, quality: 0.8, format: 'jpeg' };

/** As in the library, one dimension keeps the aspect ratio, two stretch, and a small image is upscaled. */
function mockSourceImage(sourceSize) {
  const unreleasedObjects = new Set();
  const saveImage = jest.fn(async () => 'file:///cache/output');
  let size = sourceSize;

  function trackObject(fields) {
    const nativeObject = { ...fields, release: () => unreleasedObjects.delete(nativeObject) };
    unreleasedObjects.add(nativeObject);
    return nativeObject;
  }

  ImageManipulator.manipulate.mockImplementation(() =>
    trackObject({
      resize({ width, height }) {
        size = {
          width: width ?? (size.width * height) / size.height,
          height: height ?? (size.height * width) / size.width,
        };
      },
      async renderAsync() {
        const renderedSize = size;
        return trackObject({
          ...renderedSize,
          saveAsync: async (options) => ({ ...renderedSize, uri: await saveImage(options) }),
        });
      },
    }),
  );

  return { unreleasedObjects, saveImage };
}

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 2048, height: 1536 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('resizes %o to %o', async (sourceSize, expected) => {
  mockSourceImage(sourceSize);

  expect(await nativeImages.resizeImage('file:///source', OPTIONS)).toEqual({
    ...expected,
    uri: 'file:///cache/output',
  });
});

test.each(['jpeg', 'png'])('saves as %s with the requested quality', async (format) => {
  const { saveImage } = mockSourceImage({ width: 4032, height: 3024 });

  await nativeImages.resizeImage('file:///source', { ...OPTIONS, format });

  expect(saveImage).toHaveBeenCalledWith({ format, compress: 0.8 });
});

test('releases every native object when the write fails', async () => {
  const { saveImage, unreleasedObjects } = mockSourceImage({ width: 4032, height: 3024 });
  saveImage.mockRejectedValue(new Error('write failed'));

  await expect(nativeImages.resizeImage('file:///source', OPTIONS)).rejects.toThrow('write failed');
  expect(unreleasedObjects.size).toBe(0);
});
