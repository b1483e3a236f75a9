import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

export interface FrameSize {
  width: number;
  height: number;
}

interface FittedFrameProps {
  /** Width divided by height. */
  aspectRatio: number;
  children(size: FrameSize): ReactNode;
}

/** Centers the largest frame with `aspectRatio` that fits the parent's free space. */
export function FittedFrame({ aspectRatio, children }: FittedFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [availableSize, setAvailableSize] = useState<FrameSize>(windowSize);
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
  const size = { width, height: width / aspectRatio };

  return (
    <View style={styles.container} onLayout={(event) => setAvailableSize(event.nativeEvent.layout)}>
      <View style={[styles.frame, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Out of the flow, so that the frame's size cannot affect the measured space.
  frame: { position: 'absolute' },
});
