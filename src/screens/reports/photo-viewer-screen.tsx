import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import type { RootScreenProps } from '@/navigation/route-types';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  return <PhotoViewer {...route.params} onClose={() => navigation.goBack()} />;
}
