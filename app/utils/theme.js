export const colors = {
  accent: '#4F46E5',
  accentWash: '#EEF2FF',
  accentStrip: '#F0F0FE',
  accentSoft: '#D9D7FF',
  page: '#FAFAFA',
  surface: '#FFFFFF',
  text: '#111111',
  muted: '#696969',
  onAccent: '#FFFFFF',
  line: '#E5E5EC',
  outline: '#9292B0',
  track: '#F1F1F5',
  idleIcon: '#727187',
  tag: '#EFEAE5',
  periwinkle: '#ADB3DD',
  lilac: '#C4A8E2',
  lavender: '#B3A4F7',
  banner: '#CECCF5',
  onBanner: '#505050',
  gold: '#8B6800',
  goldWash: '#FFF1A8',
  danger: '#DC2626',
  scrim: 'rgba(17, 17, 17, 0.5)',
};

export const gradients = { splash: ['#1D4ED8', '#6D28D9'] };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { control: 12, sheet: 16, card: 20, pill: 999 };

export const sizes = { target: 44, button: 54, header: 56, row: 74, tabBar: 70, column: 440 };

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  script: 'KaushanScript_400Regular',
};

export const type = {
  display: { fontFamily: fonts.medium, fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  smallLabel: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  script: { fontFamily: fonts.script, fontSize: 24, lineHeight: 36 },
};

/** How far a text follows the large text setting. `tight` is for one in a box that cannot grow. */
export const textGrowth = { full: 2, headline: 1.5, tight: 1.35, none: 1 };

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.12)' },
};

/** The white outlined card of a row or a block of text. */
export const panel = {
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.surface,
  ...shadows.card,
};

export const panelRow = {
  ...panel,
  minHeight: sizes.row,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
};

export const headerRow = { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center' };

export const opacity = { pressed: 0.7, disabled: 0.4 };
