import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import type { HandOverScreenProps } from '@/navigation/hand-over-route-types';

export function HandOverPhotosScreen({
  route,
  navigation,
}: HandOverScreenProps<'HandOverPhotos'>): ReactElement {
  return <PhotoViewer {...route.params} onClose={() => navigation.goBack()} />;
}
