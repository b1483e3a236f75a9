import { Asset } from 'expo-asset';

import { ANGLE_LABELS } from '@/constants/labels';
import { type Angle, ANGLES } from '@/domain/report';

import after1 from './photos/after-1.jpg';
import after2 from './photos/after-2.jpg';
import after3 from './photos/after-3.jpg';
import after4 from './photos/after-4.jpg';
import after5 from './photos/after-5.jpg';
import after6 from './photos/after-6.jpg';
import after7 from './photos/after-7.jpg';
import after8 from './photos/after-8.jpg';
import before1 from './photos/before-1.jpg';
import before2 from './photos/before-2.jpg';
import before3 from './photos/before-3.jpg';
import before4 from './photos/before-4.jpg';
import before5 from './photos/before-5.jpg';
import before6 from './photos/before-6.jpg';
import before7 from './photos/before-7.jpg';
import before8 from './photos/before-8.jpg';
import closeupDoor from './photos/closeup-door.jpg';
import closeupHood from './photos/closeup-hood.jpg';
import closeupWheel from './photos/closeup-wheel.jpg';

// `npm run demo-photos` renders these images.
export const BEFORE_ASSET_IDS: Record<Angle, number> = {
  1: before1,
  2: before2,
  3: before3,
  4: before4,
  5: before5,
  6: before6,
  7: before7,
  8: before8,
};
export const AFTER_ASSET_IDS: Record<Angle, number> = {
  1: after1,
  2: after2,
  3: after3,
  4: after4,
  5: after5,
  6: after6,
  7: after7,
  8: after8,
};
export const CLOSEUP_ASSET_IDS = { door: closeupDoor, hood: closeupHood, wheel: closeupWheel } as const;

/** Returns the photo of the angle that `subjectLabel` names, or a close-up for any other subject. */
export function getDemoAssetId(subjectLabel: string): number {
  const angle = ANGLES.find((candidate) => ANGLE_LABELS[candidate] === subjectLabel);

  return angle ? BEFORE_ASSET_IDS[angle] : CLOSEUP_ASSET_IDS.door;
}

/** Loads an asset from the development server. */
export async function readAssetBytes(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);

  return new Uint8Array(await response.arrayBuffer());
}
