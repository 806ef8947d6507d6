const lightColors = {
  background: '#EEEEF2',
  surface: '#FFFFFF',
  border: '#D9D9E0',
  text: '#17171C',
  textMuted: '#5E5E6B',
  primary: '#8324E0',
  primaryTint: '#F1E5FF',
  onPrimary: '#FFFFFF',
  success: '#11733A',
  successTint: '#DDF5E4',
  danger: '#BB1144',
  dangerTint: '#FDE4EA',
  warning: '#8A5600',
  warningTint: '#FFF0D1',
  ripple: '#17171C1F',
  scrim: '#00000080',
  selection: '#8324E040',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#09090B',
  surface: '#1A1A1F',
  border: '#303035',
  text: '#E8E8EE',
  textMuted: '#A2A2B0',
  primary: '#C38BFF',
  primaryTint: '#2C1B42',
  onPrimary: '#17171C',
  success: '#5FD98A',
  successTint: '#12301E',
  danger: '#FF8099',
  dangerTint: '#3B1520',
  warning: '#F5BC4D',
  warningTint: '#35280C',
  ripple: '#E8E8EE29',
  scrim: '#000000B3',
  selection: '#C38BFF59',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'background' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { md: 8, lg: 16, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const FADE_DURATION_MS = 120;

export const fontFamilies = { regular: 'Hind-Regular', bold: 'Hind-SemiBold' } as const;

// Android clips a text to its line box. Hind's candrabindu (ँ) needs a lineHeight of 1.56 × fontSize.
export const textVariants = {
  caption: { fontSize: 12, lineHeight: 19 },
  small: { fontSize: 14, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 25 },
  large: { fontSize: 18, lineHeight: 29 },
  title: { fontSize: 22, lineHeight: 35 },
  display: { fontSize: 32, lineHeight: 50 },
} as const;

export type TextVariant = keyof typeof textVariants;
