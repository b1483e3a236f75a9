import type { Material } from '@/domain/diagram/body-drawing';
import type { DamageType } from '@/domain/report';
import { FILL_COLORS } from '@/theme/colors';

// The diagram looks the same in both color schemes and on paper. Sizes are in the diagram's user units.

export const MATERIAL_COLORS: Record<Material, string> = {
  paint: '#ffffff',
  glass: '#c3d3e4',
  trim: '#cfcfcf',
  tire: '#3a3a3a',
  rim: '#ececec',
  headlight: '#fdf0bf',
  taillight: '#f3b4b4',
  line: 'none',
};

export const OUTLINE_STYLE = { color: '#595959', width: 1.2 } as const;

export const MARK_STYLE = {
  radius: 15,
  borderWidth: 2,
  fontSize: 17,
  baselineOffset: 6,
  textColor: '#ffffff',
} as const;

export const DAMAGE_TYPE_COLORS: Record<DamageType, string> = {
  scratch: FILL_COLORS.danger,
  chip: FILL_COLORS.warning,
  dent: '#7e22ce',
  curbRash: FILL_COLORS.active,
  swirl: '#0f766e',
  stain: '#713f12',
  crack: '#be185d',
  other: FILL_COLORS.neutral,
};

/** Between the hood and each side view. */
export const SIDE_LABELS = [
  { text: 'Left', x: 126, y: 44 },
  { text: 'Right', x: 334, y: 44 },
] as const;
export const SIDE_LABEL_FONT_SIZE = 16;
