import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Images } from '@/platform/images';

export const nativeImages: Images = {
  async resizeImage(sourceUri, { maxLongEdge, quality, format }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // Decoded bitmaps are large, so they are released without waiting for garbage collection.
    const nativeObjects: { release(): void }[] = [context];

    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);

      if (Math.max(image.width, image.height) > maxLongEdge) {
        // Giving one dimension preserves the aspect ratio.
        context.resize(image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }

      const { uri, width, height } = await image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
