export const palette = {
  page: '#0E0E0E',
  card: '#1A1A1A',
  inset: '#242424',
  textStrong: '#FFFFFF',
  textBody: '#E0E0E0',
  textMuted: '#B8B8B8',
  textOnBright: '#0E0E0E',
  action: '#FF3D00',
  actionText: '#FF7A4D',
  actionTint: '#4D1200',
  good: '#00E676',
  caution: '#FFC400',
  danger: '#D50027',
  dangerText: '#FF6B81',
  information: '#60A5FA',
  hairline: '#2A2A2A',
  outline: '#757575',
  scrim: 'rgba(0, 0, 0, 0.6)',
  black: '#000000',
  transparent: 'transparent',
} as const;
export type PaletteColor = keyof typeof palette;

export const mapPalette = {
  day: {
    water: '#B9D7EA',
    land: '#ECEAE3',
    border: '#B5B0A5',
    street: '#FFFFFF',
    streetEdge: '#CFCBC0',
    path: '#8FAE84',
    label: '#4A4A4A',
  },
  night: {
    water: '#0B1622',
    land: '#1C1F24',
    border: '#4A505A',
    street: '#3D434D',
    streetEdge: '#15171B',
    path: '#46604A',
    label: '#B8B8B8',
  },
} as const;

/** Bright enough for a dark casing, and distinct from the action and danger colours. */
export const runnerColors = [
  '#00E676',
  '#FFC400',
  '#40C4FF',
  '#EA80FC',
  '#C6FF00',
  '#FF80AB',
  '#1DE9B6',
  '#B388FF',
  '#FFAB40',
  '#84FFFF',
  '#F4FF81',
  '#8C9EFF',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48, gutter: 16 } as const;

export const radii = { segment: 6, standard: 12, hero: 20, sheet: 24, full: 999 } as const;

export const sizes = {
  target: 48,
  mapTarget: 56,
  icon: 22,
  smallIcon: 16,
  largeIcon: 40,
  tile: 40,
  tabBar: 72,
  stripe: 4,
  mapPreview: 200,
  column: 480,
} as const;

export const durationsMs = { short: 150, medium: 220, long: 320, toast: 5_000 } as const;

export const PRESSED_SCALE = 0.97;
export const DISABLED_OPACITY = 0.45;

export const textStyles = {
  tabTitle: { fontSize: 26, fontWeight: '800', color: palette.textStrong },
  barTitle: { fontSize: 16, fontWeight: '700', color: palette.textStrong },
  sheetTitle: { fontSize: 18, fontWeight: '800', color: palette.textStrong },
  rowTitle: { fontSize: 15, fontWeight: '800', color: palette.textStrong },
  body: { fontSize: 15, lineHeight: 21, color: palette.textBody },
  caption: { fontSize: 13, lineHeight: 18, color: palette.textMuted },
  tag: { fontSize: 12, fontWeight: '700', color: palette.textStrong },
  label: {
    fontSize: 12,
    fontWeight: '800',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: palette.textMuted,
  },
  button: {
    fontSize: 14,
    fontWeight: '800',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: palette.textStrong,
  },
  smallFigure: { fontSize: 20, fontWeight: '800', color: palette.textStrong },
  figure: { fontSize: 28, fontWeight: '800', color: palette.textStrong },
  largeFigure: { fontSize: 40, fontWeight: '800', color: palette.textStrong },
  liveFigure: { fontSize: 72, fontWeight: '800', color: palette.textStrong },
} as const;
