import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconPhotoOff from '@tabler/icons-react-native/IconPhotoOff';
import IconX from '@tabler/icons-react-native/IconX';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomOut from '@tabler/icons-react-native/IconZoomOut';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ActionFooter } from '@/components/layouts/action-footer';
import { Screen } from '@/components/layouts/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { getPhotoPath } from '@/domain/file-paths';
import { ColorSchemeContext } from '@/theme/use-theme';

import { usePhotoZoom } from './use-photo-zoom';

export interface PhotoSelection {
  photos: { id: string; caption: string }[];
  initialIndex: number;
}

interface PhotoViewerProps extends PhotoSelection {
  onClose(): void;
}

/** Covers its parent. Zooming and paging have buttons as well as gestures, because a pinch fails in gloves. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  const zoom = usePhotoZoom(moveIndex);
  const photo = photos[index];

  function moveIndex(indexOffset: number): void {
    if (photos[index + indexOffset]) setIndex(index + indexOffset);
  }

  function showAdjacentPhoto(indexOffset: number): void {
    zoom.resetZoom();
    moveIndex(indexOffset);
  }

  return (
    <ColorSchemeContext value="dark">
      <View aria-modal style={StyleSheet.absoluteFill}>
        <Screen
          title={`Photo ${index + 1} of ${photos.length}`}
          headerLeading={<IconButton icon={IconX} label="Close photo" size="large" onPress={onClose} />}
        >
          <GestureDetector gesture={zoom.gesture}>
            <View
              style={styles.viewport}
              onLayout={({ nativeEvent: { layout } }) =>
                zoom.setViewportSize({ width: layout.width, height: layout.height })
              }
            >
              {photo && photo.id !== failedPhotoId ? (
                <Animated.View style={[styles.photo, zoom.animatedStyle]}>
                  <StoredImage
                    accessible
                    accessibilityLabel={photo.caption}
                    path={getPhotoPath(photo.id)}
                    contentFit="contain"
                    allowDownscaling={false}
                    onLoad={({ source }) => zoom.setPhotoSize({ width: source.width, height: source.height })}
                    onError={() => setFailedPhotoId(photo.id)}
                    style={styles.photo}
                  />
                </Animated.View>
              ) : (
                <EmptyState icon={IconPhotoOff} title="This photo isn’t on this device" />
              )}
            </View>
          </GestureDetector>
          <ActionFooter>
            <Text
              weight="semibold"
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              aria-live="polite"
            >
              {photo?.caption}
            </Text>
            <Row>
              <IconButton
                icon={IconChevronLeft}
                label="Previous photo"
                size="large"
                disabled={index === 0}
                onPress={() => showAdjacentPhoto(-1)}
              />
              <Button
                fill
                variant="outline"
                size="large"
                icon={zoom.isZoomed ? IconZoomOut : IconZoomIn}
                label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
                onPress={zoom.toggleZoom}
              />
              <IconButton
                icon={IconChevronRight}
                label="Next photo"
                size="large"
                disabled={index >= photos.length - 1}
                onPress={() => showAdjacentPhoto(1)}
              />
            </Row>
          </ActionFooter>
        </Screen>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  photo: { flex: 1 },
});
