export const LIGHT_COLORS = {
  background: '#FBFAF7',
  surface: '#F0EEE9',
  divider: '#DDDAD3',
  text: '#191B1A',
  textMuted: '#5F6360',
  border: '#8A8D88',
  accent: '#00754F',
  onAccent: '#FFFFFF',
  accentSoft: '#DCEEE4',
  warning: '#8A5200',
  warningSoft: '#FCEBC8',
  danger: '#BE2A2F',
  dangerSoft: '#FBE3E1',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111312',
  surface: '#1F2220',
  divider: '#363A37',
  text: '#ECEEEC',
  textMuted: '#A3A8A4',
  border: '#70756F',
  accent: '#3DCB94',
  onAccent: '#06251A',
  accentSoft: '#16382B',
  warning: '#FFC04D',
  warningSoft: '#3B2D10',
  danger: '#FF7B76',
  dangerSoft: '#43201F',
};

/** Road signs look the same in both themes. */
export const SIGN_COLORS = {
  low: '#F5DD6B',
  med: '#FFB020',
  high: '#FF6B4A',
  glyph: '#16181A',
  guide: LIGHT_COLORS.accent,
  onGuide: LIGHT_COLORS.onAccent,
};

/** What is drawn over a video or thumbnail looks the same in both themes. */
export const MEDIA_COLORS = { letterbox: '#000000', scrim: '#000000B3', onScrim: '#FFFFFF' };

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

/** The color pair of a badge, banner or icon tile. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'divider' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
