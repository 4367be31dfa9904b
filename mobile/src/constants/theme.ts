import type { TextStyle } from 'react-native';

const sharedColors = {
  onHero: '#FFFFFF',
  heroBar: '#0D47A1',
  heroControl: 'rgba(255, 255, 255, 0.18)',
  heroLine: 'rgba(255, 255, 255, 0.08)',
  gold: '#FBBF24',
  onGold: '#0F172A',
  ball: '#D9F24A',
  viewerAvatar: '#1565C0',
  formerAvatar: '#64748B',
};

export const lightColors = {
  ...sharedColors,
  page: '#F5F7FA',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  line: '#E2E8F0',
  text: '#0F172A',
  muted: '#556377',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryTint: '#DBEAFE',
  win: '#047857',
  winTint: '#D1FAE5',
  loss: '#B91C1C',
  lossTint: '#FEE2E2',
  notice: '#92400E',
  noticeTint: '#FEF3C7',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
  leaderRow: '#FFFBEB',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...sharedColors,
  page: '#0F1115',
  card: '#181A20',
  fill: '#20232B',
  line: '#2F3339',
  text: '#F8FAFC',
  muted: '#94A3B8',
  primary: '#7CC0FF',
  onPrimary: '#0B1B2E',
  primaryTint: '#16304D',
  win: '#34D399',
  winTint: '#0E3327',
  loss: '#F87171',
  lossTint: '#3B1719',
  notice: '#FBBF24',
  noticeTint: '#3A2C0C',
  violet: '#C4B5FD',
  violetTint: '#2B2150',
  leaderRow: '#262012',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'muted', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  win: { foreground: 'win', background: 'winTint' },
  loss: { foreground: 'loss', background: 'lossTint' },
  notice: { foreground: 'notice', background: 'noticeTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const heroGradient = ['#0D47A1', '#1565C0', '#0F766E'] as const;

export const avatarColors = [
  '#A16207',
  '#0E7490',
  '#4338CA',
  '#047857',
  '#BE185D',
  '#A21CAF',
  '#7C3AED',
  '#C2410C',
];

export const spacing = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };
export const radii = { badge: 8, field: 12, button: 14, card: 20, sheet: 28, round: 999 };
export const sizes = { touchTarget: 44, control: 52, scoringTarget: 56, maxColumnWidth: 520 };

export const fontFamilies = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  score: { fontFamily: fontFamilies.extraBold, fontSize: 52, lineHeight: 60, ...tabularFigures },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, ...tabularFigures },
  result: { fontFamily: fontFamilies.extraBold, fontSize: 19, lineHeight: 24, ...tabularFigures },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  cell: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21, ...tabularFigures },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  help: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system font scale: `dense` is for tables, bars and text that is already large. */
export const maxFontScales = { standard: 2, dense: 1.3 };
