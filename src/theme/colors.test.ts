import { calculateContrastRatio } from '@/domain/color-contrast';

import { FILL_COLORS, THEME_COLORS } from './colors';

const TEXT_TOKENS = ['text', 'secondaryText', 'primaryText', 'destructiveText', 'warningText'];
const SURFACE_TOKENS = ['background', 'card', 'input', 'muted', 'primaryTint'];

describe.each(Object.entries(THEME_COLORS))('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_TOKENS)('gives %s a contrast of 4.5:1 on every surface', (textToken) => {
    const ratios = SURFACE_TOKENS.map((surfaceToken) =>
      calculateContrastRatio(colors[textToken], colors[surfaceToken]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(FILL_COLORS))(
  'gives white text a contrast of 4.5:1 on the %s fill',
  (_tone, fill) => {
    expect(calculateContrastRatio('#ffffff', fill)).toBeGreaterThanOrEqual(4.5);
  },
);
