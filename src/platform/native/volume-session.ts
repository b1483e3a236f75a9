import { Platform } from 'react-native';
import type { VolumeManager, VolumeResult } from 'react-native-volume-manager';

// The library reports volume changes, not presses. A session holds the volume at a baseline
// away from both limits, and treats each burst of changes from that baseline as one press.

export type VolumeLibrary = typeof VolumeManager;

const MIN_BASELINE = 0.25;
const MAX_BASELINE = 0.75;
const BASELINE_TOLERANCE = 0.02;
/** Android emits for key down, each repeat and key up. A burst ends after this long without an event. */
const BURST_GAP_MS = 700;
/** On iOS, `setVolume` resolves before the change, and `getVolume` can return 0 just after loading. */
const IOS_LATENCY_MS = 300;
/** Android truncates `volume * stepCount`, so a value that it reported could select the step below. */
const ANDROID_TRUNCATION_MARGIN = 0.001;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function writeVolume(library: VolumeLibrary, volume: number): Promise<void> {
  return library.setVolume(Platform.OS === 'android' ? volume + ANDROID_TRUNCATION_MARGIN : volume);
}

async function readVolume(library: VolumeLibrary): Promise<number> {
  const { volume } = await library.getVolume();
  if (volume > 0 || Platform.OS === 'android') return volume;

  await waitForDuration(IOS_LATENCY_MS);
  return (await library.getVolume()).volume;
}

async function applyBaseline(library: VolumeLibrary, userVolume: number): Promise<number> {
  const baseline = Math.min(MAX_BASELINE, Math.max(MIN_BASELINE, userVolume));
  await writeVolume(library, baseline);

  return Platform.OS === 'android' ? readVolume(library) : baseline;
}

/** Calls `onPress` for each burst of volume changes. Returns the function that ends the session. */
export async function startVolumeSession(
  library: VolumeLibrary,
  onPress: () => Promise<void>,
): Promise<() => Promise<void>> {
  // Also resets the iOS audio session category, which dictation leaves changed.
  await library.enable(true, false);
  const userVolume = await readVolume(library);
  await library.showNativeVolumeUI({ enabled: false });
  const baseline = await applyBaseline(library, userVolume);

  let isPressPending = false;
  let burstTimer: ReturnType<typeof setTimeout> | undefined;

  function handleVolumeChange({ volume, type = 'music' }: VolumeResult): void {
    // Resetting to the baseline emits an event too.
    if (type !== 'music' || Math.abs(volume - baseline) <= BASELINE_TOLERANCE) return;

    const isNewPress = burstTimer === undefined && !isPressPending;
    clearTimeout(burstTimer);
    burstTimer = setTimeout(() => {
      burstTimer = undefined;
    }, BURST_GAP_MS);
    void writeVolume(library, baseline);
    if (!isNewPress) return;

    isPressPending = true;
    void onPress().finally(() => {
      isPressPending = false;
    });
  }

  const subscription = library.addVolumeListener(handleVolumeChange);

  return async function endSession() {
    // The button that took the last photo can still be held, and would change the restored volume.
    while (burstTimer !== undefined) await waitForDuration(BURST_GAP_MS / 4);

    subscription.remove();
    await writeVolume(library, userVolume);
    if (Platform.OS === 'ios') await waitForDuration(IOS_LATENCY_MS);
    // Last, because `setVolume` hides the system's volume indicator again on iOS.
    await library.showNativeVolumeUI({ enabled: true });
  };
}
