/** Design tokens. Tailwind classes and `useTheme().colors` are both derived from this file. */

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  /** Cards. */
  surface: '#FAFAFA',
  /** Secondary controls and tracks. */
  fill: '#F1F1F1',
  /** An element on top of `fill`, such as the selected segment. */
  raised: '#FFFFFF',
  border: '#E4E4E4',
  text: '#0A0A0A',
  muted: '#6A6A6A',
  /** The filled action. Content on top of it uses `background`. */
  primary: '#0A0A0A',
  steps: '#12804A',
  distance: '#4F46E5',
  calories: '#C2410C',
  water: '#0B72B9',
  weight: '#9333A8',
  activeMinutes: '#985C06',
  success: '#12804A',
  warning: '#985C06',
  danger: '#C81E1E',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  background: '#0A0A0A',
  surface: '#141414',
  fill: '#222222',
  raised: '#3D3D3D',
  border: '#282828',
  text: '#FFFFFF',
  muted: '#9A9A9A',
  primary: '#FFFFFF',
  steps: '#3DDC84',
  distance: '#9BA3FF',
  calories: '#FF9255',
  water: '#4CC2FF',
  weight: '#DD9BF2',
  activeMinutes: '#FBBF24',
  success: '#3DDC84',
  warning: '#FBBF24',
  danger: '#FF6B6B',
};

export const PALETTES: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** `faint` is for a notice, `tint` for tracks and badges, and `soft` for a bar below its goal. */
export const OPACITY = { faint: 0.07, tint: 0.14, soft: 0.38 };

/** One family for each weight, because a phone does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extrabold: 'Manrope_800ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** The largest system font scale that applies to this style. */
  maxScale: number;
}

export const TYPOGRAPHY = {
  display: {
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
    weight: 'extrabold',
    maxScale: 1.2,
  },
  title: { fontSize: 28, lineHeight: 36, letterSpacing: -0.5, weight: 'extrabold', maxScale: 1.5 },
  stat: { fontSize: 24, lineHeight: 31, letterSpacing: -0.4, weight: 'extrabold', maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 23, letterSpacing: 0, weight: 'bold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'medium', maxScale: 2 },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'medium', maxScale: 2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** In points. Also available as classes: `px-gutter`, `gap-gap`, `p-card`, `min-h-touch`. */
export const SPACING = { gutter: 20, gap: 12, card: 16, touch: 44 };

/** In points. Also available as classes: `rounded-card`, `rounded-row`, `rounded-field`. */
export const RADII = { card: 24, row: 20, field: 16 };

/** `transition` moves a control; `value` animates a ring, bar or number to its value. */
export const DURATIONS_MS = { transition: 250, value: 600 };

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns a `#RRGGBB` colour as `rgba()` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseColorChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Returns the name of the CSS variable that holds the channels of `token`. */
export function getColorVariableName(token: string): `--${string}` {
  return `--color-${token.toLowerCase()}`;
}
