const LIGHT_COLORS = {
  background: '#F5F7FA',
  card: '#FFFFFF',
  controlFill: '#EAEEF3',
  selectedSegment: '#FFFFFF',
  border: '#E1E6ED',
  controlOutline: '#87929E',
  text: '#11181C',
  textMuted: '#5B6570',
  primary: '#1668C7',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F1FD',
  accent: '#FF9800',
  onAccent: '#11181C',
  accentText: '#A14E00',
  accentTint: '#FFF2DF',
  success: '#1E7B3C',
  successTint: '#E4F5E9',
  error: '#C62828',
  errorTint: '#FDECEC',
  gradientStart: '#0F4FA8',
  gradientEnd: '#1976D2',
  /** Content on the gradient and on speaker colours, which both themes share. */
  onSaturated: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0F1316',
  card: '#1B2126',
  controlFill: '#283038',
  selectedSegment: '#46525E',
  border: '#2C353D',
  controlOutline: '#6C7884',
  text: '#ECEDEE',
  textMuted: '#A0AAB4',
  primary: '#64B5F6',
  onPrimary: '#08233D',
  primaryTint: '#152C43',
  accent: '#FFB74D',
  accentText: '#FFB74D',
  accentTint: '#382913',
  success: '#74CF86',
  successTint: '#173021',
  error: '#FF8A80',
  errorTint: '#3B1E1E',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPEAKER_COLORS = ['#7048C9', '#0B7F75', '#B8386B', '#566B1F'];

export const TOPIC_HUES = {
  amber: '#FF9800',
  blue: '#2196F3',
  brown: '#8D6E63',
  green: '#43A047',
  pink: '#E91E63',
  purple: '#7E57C2',
  slate: '#78909C',
  teal: '#26A69A',
};

// Android selects a weight only by font family.
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TYPOGRAPHY = {
  screenTitle: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  sentence: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 19, lineHeight: 27 },
  cardTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  translation: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
};

/** Text in controls and fixed bars grows only this far, which leaves room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, button: 14, card: 16, sheet: 24, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 180;

export const SHADOWS = {
  card: '0 1px 4px rgba(17, 24, 28, 0.06)',
  raised: '0 1px 3px rgba(17, 24, 28, 0.18)',
  floating: '0 6px 18px rgba(15, 50, 110, 0.22)',
  bottomBar: '0 -3px 14px rgba(0, 0, 0, 0.10)',
};

/** `hexColor` must have the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
