import { useWindowDimensions } from 'react-native';

const MIN_TABLET_HEIGHT = 600;

/** Returns whether the window is too short to stack large controls below the content. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();

  return width > height && height < MIN_TABLET_HEIGHT;
}
