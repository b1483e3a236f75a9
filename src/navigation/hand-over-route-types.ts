import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HandOverSession } from '@/services/hand-over/hand-over-session';

import type { RootParamList } from './route-types';

export type HandOverParamList = {
  HandOverReview: { session: HandOverSession };
  HandOverPhotos: RootParamList['PhotoViewer'];
  HandOverSignature: { session: HandOverSession };
  HandOverUnlock: { session: HandOverSession };
};

export type HandOverScreenProps<Name extends keyof HandOverParamList> = NativeStackScreenProps<
  HandOverParamList,
  Name
>;
