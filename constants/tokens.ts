export const colors = {
  page: '#090A0B',
  tabBar: '#050607',
  header: '#000000',
  accent: '#00FF85',
  accentTint: 'rgba(0,255,133,0.12)',
  onAccent: '#061006',
  danger: '#FF453A',
  dangerTint: 'rgba(255,69,58,0.12)',
  warning: '#FFB340',
  info: '#5AC8FA',
  card: '#0E1012',
  menu: '#141414',
  toolbar: '#16181C',
  raisedCard: '#1C1C1E',
  surface: 'rgba(255,255,255,0.06)',
  border: 'rgba(255,255,255,0.08)',
  borderEmphasis: 'rgba(255,255,255,0.16)',
  textPrimary: 'rgba(255,255,255,0.92)',
  textSecondary: 'rgba(255,255,255,0.65)',
  textTertiary: 'rgba(255,255,255,0.55)',
  /** Opaque, because overlapping strokes of a translucent icon would show. */
  inactiveIcon: '#9A9B9C',
  disabledIcon: 'rgba(255,255,255,0.35)',
  textSelection: 'rgba(0,255,133,0.55)',
  sheetScrim: 'rgba(0,0,0,0.55)',
  dialogScrim: 'rgba(0,0,0,0.75)',
  transparent: 'transparent',
} as const;

/** Colours of people and of the default theme's branches. */
export const palette = ['#5AC8FA', '#BF8CFF', '#FFB340', '#FF7EB6', '#FFE066'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;

export const radii = { small: 12, control: 14, card: 16, largeCard: 20, sheet: 22, pill: 999 } as const;

export const fontFamilies = {
  medium: 'NunitoSans_500Medium',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

export const sizes = {
  touchTarget: 44,
  control: 56,
  compactControl: 48,
  tabBarHeight: 100,
  maxContentWidth: 560,
} as const;

export const motion = { durationMs: 380, pressedScale: 0.96 } as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 40 },
  tabTitle: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
} as const;

export const effects = {
  accentGlow: '0 0 18px rgba(0,255,133,0.36)',
  floatingShadow: '0 6px 24px rgba(0,0,0,0.5)',
  tabBarFade: ['rgba(9,10,11,0)', 'rgba(5,6,7,0.86)', colors.tabBar],
  headerFade: [colors.header, 'rgba(0,0,0,0)'],
} as const;
