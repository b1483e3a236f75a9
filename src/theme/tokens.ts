export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 6, card: 8, full: 999 } as const;

/** Minimum side of a touch target. `large` is for the wizard, hand-over and hand-back. */
export const TARGET_SIZE = { regular: 48, large: 72 } as const;
export type ControlSize = keyof typeof TARGET_SIZE;

/** Content is centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILY;

export const TEXT_SIZE = {
  xs: { fontSize: 12, lineHeight: 16 },
  sm: { fontSize: 14, lineHeight: 20 },
  md: { fontSize: 16, lineHeight: 22 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 24, lineHeight: 30 },
  xxl: { fontSize: 30, lineHeight: 36 },
} as const;
export type TextSize = keyof typeof TEXT_SIZE;

/** Limits the labels of controls, so that two or three still fit in one row. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

export const SHADOW = {
  card: '0 1px 3px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.28)',
} as const;

/** Centers a block and limits its width. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
