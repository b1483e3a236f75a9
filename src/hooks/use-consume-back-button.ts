import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Keeps Android's back button and back gesture from reaching earlier subscribers and the system. */
export function useConsumeBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
