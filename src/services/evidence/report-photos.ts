import { ANGLE_LABELS } from '@/constants/labels';
import { PHOTO_PHASE_LABELS } from '@/constants/report-text';
import type { SignedAnglePhoto, SignedPhoto } from '@/schemas/report-snapshot';
import { describeMark } from '@/utils/describe-mark';
import { formatDateTimeAtOffset, formatTimeAtOffset } from '@/utils/format-signed-time';
import { joinDetails } from '@/utils/format-text';

import type { ReportContent, UnsignedCheckIn, UnsignedHandBack } from './unsigned-report';

export interface CaptionedPhoto {
  id: string;
  caption: string;
}

export interface LabelledAnglePhoto extends SignedAnglePhoto {
  /** `Front left · Before` */
  label: string;
  timeText: string;
  dateTimeText: string;
}

function labelAnglePhotos({
  phase,
  photos,
  utcOffsetMinutes,
}: UnsignedCheckIn | UnsignedHandBack): LabelledAnglePhoto[] {
  return photos.map((photo) => ({
    ...photo,
    label: joinDetails([ANGLE_LABELS[photo.angle], PHOTO_PHASE_LABELS[phase]]),
    timeText: formatTimeAtOffset(photo.takenAt, utcOffsetMinutes),
    dateTimeText: formatDateTimeAtOffset(photo.takenAt, utcOffsetMinutes),
  }));
}

/** Returns the photos in angle order, each check-in photo followed by its hand-back photo if there is one. */
export function listAnglePhotos({ checkIn, handBack }: ReportContent): LabelledAnglePhoto[] {
  const handBackPhotos = handBack ? labelAnglePhotos(handBack) : [];

  return labelAnglePhotos(checkIn).flatMap((photo) => [
    photo,
    ...handBackPhotos.filter(({ angle }) => angle === photo.angle),
  ]);
}

export function isMostlyPortrait(photos: readonly SignedPhoto[]): boolean {
  return photos.filter(({ width, height }) => height > width).length > photos.length / 2;
}

export function listCloseups({ marks, utcOffsetMinutes }: UnsignedCheckIn): CaptionedPhoto[] {
  return marks.flatMap((mark) => {
    if (!mark.closeup) return [];

    const dateTimeText = formatDateTimeAtOffset(mark.closeup.takenAt, utcOffsetMinutes);
    return { id: mark.closeup.id, caption: `${describeMark(mark)}\n${dateTimeText}` };
  });
}
