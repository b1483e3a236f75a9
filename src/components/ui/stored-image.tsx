import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';

interface StoredImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the document directory; see `domain/file-paths.ts`. */
  path: string;
}

export function StoredImage({ path, ...props }: StoredImageProps): ReactElement {
  const { files } = useServices().platform;

  // The file is already on disk, so the disk cache would only duplicate it.
  return <Image cachePolicy="memory" recyclingKey={path} {...props} source={files.getImageSource(path)} />;
}
