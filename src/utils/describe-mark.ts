import { DAMAGE_TYPE_LABELS } from '@/constants/labels';
import type { DiagramBody, DiagramMark } from '@/domain/diagram/diagram-body';
import { getPanelName } from '@/domain/diagram/panel-name';
import type { DamageType } from '@/domain/report';

interface DescribedMark {
  type: DamageType;
  panelName: string;
  isInterior: boolean;
}

/** `Scratch on the left front door`, or `Stain inside the vehicle, near the left rear door`. */
export function describeMark({ type, panelName, isInterior }: DescribedMark): string {
  const damage = type === 'other' ? 'Damage' : DAMAGE_TYPE_LABELS[type];

  if (!isInterior) return `${damage} on the ${panelName}`;
  // In the top view the roof covers the whole cabin, so it does not locate an interior mark.
  if (panelName === 'roof') return `${damage} inside the vehicle`;

  return `${damage} inside the vehicle, near the ${panelName}`;
}

/** As `describeMark`, for an unsigned mark, whose panel name is not stored yet. */
export function describeDraftMark(body: DiagramBody, mark: DiagramMark & { isInterior: boolean }): string {
  return describeMark({ ...mark, panelName: getPanelName(body, mark.x, mark.y) });
}
