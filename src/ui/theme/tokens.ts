/** The values of LOOK.md. */
import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#eef2ec',
  surface: '#fafcf8',
  surfaceMuted: '#e0e8de',
  canvas: '#d3dcd1',
  text: '#14211a',
  textMuted: '#4c5d53',
  accent: '#14523c',
  onAccent: '#ffffff',
  accentSoft: '#cde3d3',
  danger: '#b3261e',
  dangerSoft: '#f9dedb',
  paper: '#ffffff',
  highlight: '#ffe27a',
  notebookSpine: '#14523c',
  backdrop: 'rgba(12, 24, 18, 0.4)',
};

export type Colors = Readonly<typeof lightColors>;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#111815',
  surface: '#1b2520',
  surfaceMuted: '#27342d',
  canvas: '#0a0f0d',
  text: '#e7efe7',
  textMuted: '#a1b3a7',
  accent: '#8fd5b2',
  onAccent: '#06281b',
  accentSoft: '#22463a',
  danger: '#ff9c92',
  dangerSoft: '#4a1d19',
  paper: '#ffffff',
  highlight: '#ffe27a',
  notebookSpine: '#2c7a5b',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** Frames and handles on a page. It has a contrast above 3 on white, cream and dark paper. */
export const PAGE_ACCENT_COLOR = '#1f8a62';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { page: 4, control: 14, sheet: 22 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  page: '0 1px 4px rgba(10, 30, 20, 0.22)',
  // The second shadow separates a floating layer from a dark surface beneath it.
  floating: '0 6px 24px rgba(4, 14, 9, 0.26), 0 0 0 1px rgba(255, 255, 255, 0.12)',
} as const;

export const TOUCH_TARGET_SIZE_DP = 44;
/** A square touch target that centres its content. */
export const TOUCH_TARGET_STYLE = {
  width: TOUCH_TARGET_SIZE_DP,
  height: TOUCH_TARGET_SIZE_DP,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
export const TABLET_MIN_WIDTH_DP = 700;
export const MOTION_DURATION_MS = 180;
export const TITLE_FONT_FAMILY = 'ZillaSlab_600SemiBold';

export const typography = {
  display: { fontFamily: TITLE_FONT_FAMILY, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 22, lineHeight: 28 },
  barTitle: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits of the system's text size. As on both platforms, text that is already large grows less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.3,
  title: 1.5,
  barTitle: 1.6,
  body: 2,
  label: 1.8,
  caption: 2,
};
/** The limit in a bar, whose height is taken from the page. */
export const MAX_BAR_FONT_SCALE = 1.3;
