/** The WCAG AA minimum for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

const WHITE = '#ffffff';
const DARKENING_FACTOR = 0.95;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function calculateLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map((channel) => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#rrggbb` colors. */
export function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Darkens `hexColor`, keeping its hue, until it is legible as text on white and as a fill under white text. */
export function darkenUntilLegible(hexColor: string): string {
  let color = hexColor;

  while (calculateContrastRatio(color, WHITE) < MIN_TEXT_CONTRAST) {
    const channels = parseChannels(color).map((channel) => Math.floor(channel * DARKENING_FACTOR));
    color = `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
  }

  return color;
}
