export interface ThemeColors {
  background: string;
  card: string;
  input: string;
  /** A recessed surface on a card, such as a segmented control's track. */
  muted: string;
  border: string;
  /** The outline of a control; at least 3:1 against `card`. */
  controlBorder: string;
  text: string;
  secondaryText: string;
  primary: string;
  primaryText: string;
  /** The surface of a selected option. */
  primaryTint: string;
  destructiveText: string;
  warningText: string;
  /** Text and icons on `primary` or on any of `FILL_COLORS`. */
  onFill: string;
  chartBar: string;
  scrim: string;
}

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'active' | 'success' | 'warning' | 'danger';

/** Solid fills for badges and marks, equal in both schemes. */
export const FILL_COLORS: Record<Tone, string> = {
  neutral: '#525252',
  active: '#1d4ed8',
  success: '#15803d',
  warning: '#b45309',
  danger: '#b91c1c',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: {
    background: '#e8e8e8',
    card: '#fafafa',
    input: '#ffffff',
    muted: '#ededed',
    border: '#d4d4d4',
    controlBorder: '#858585',
    text: '#262626',
    secondaryText: '#595959',
    primary: '#15803d',
    primaryText: '#166534',
    primaryTint: '#e2eee6',
    destructiveText: '#b91c1c',
    warningText: '#92400e',
    onFill: '#ffffff',
    chartBar: '#15803d',
    scrim: 'rgba(0, 0, 0, 0.55)',
  },
  dark: {
    background: '#1c1c1c',
    card: '#262626',
    input: '#2f2f2f',
    muted: '#333333',
    border: '#404040',
    controlBorder: '#808080',
    text: '#e5e5e5',
    secondaryText: '#a3a3a3',
    primary: '#15803d',
    primaryText: '#4ade80',
    primaryTint: '#1f3527',
    destructiveText: '#f87171',
    warningText: '#fbbf24',
    onFill: '#ffffff',
    chartBar: '#22c55e',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};
