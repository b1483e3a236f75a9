import { useWindowDimensions } from 'react-native';

/** Phones are locked to portrait, so this is true only on a tablet. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();

  return width > height;
}
