export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Text that is already large grows less with the phone's text size, so that words stay whole. */
export const TEXT_STYLES = {
  display: { size: 32, weight: 'bold', tracking: -0.6, mostScale: 1.2 },
  title: { size: 24, weight: 'bold', tracking: -0.3, mostScale: 1.4 },
  figure: { size: 20, weight: 'bold', mostScale: 1.6 },
  heading: { size: 17, weight: 'semibold', mostScale: 1.8 },
  body: { size: 15, weight: 'regular' },
  detail: { size: 13, weight: 'regular' },
  small: { size: 12, weight: 'medium' },
  overline: { size: 12, weight: 'semibold', tracking: 0.9, capitals: true },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const CORNER = { control: 12, card: 16, sheet: 24, pill: 999 };

/** The least that a thumb can hit. */
export const TOUCH = 44;

/** A column wider than this is hard to read across, as on a phone lying on its side. */
export const READING_WIDTH = 640;

// `accent`, `danger`, `gap` and `goal` are for shapes and icons. Each `…Text` shade reaches 4.5:1
// on the canvas, on a card and on its own `…Tint`. White text reaches it on each `…Fill`.
export const PALETTES = {
  light: {
    dark: false,
    canvas: '#F2F2F7',
    card: '#FFFFFF',
    raised: '#F2F2F7',
    line: '#E0E0E6',
    text: '#000000',
    quiet: '#6C6C70',
    onFill: '#FFFFFF',
    accent: '#007AFF',
    accentText: '#0064D2',
    accentFill: '#0064D2',
    accentTint: '#E0ECFC',
    danger: '#FF3B30',
    dangerText: '#C4221A',
    dangerFill: '#D70015',
    dangerTint: '#FCE6E5',
    gap: '#FF9500',
    gapText: '#955000',
    gapTint: '#FFF0DB',
    goal: '#34C759',
    goalText: '#19752F',
    goalTint: '#E2F6E7',
    scrim: 'rgba(0, 0, 0, 0.4)',
    cardShadow: '0 2px 8px rgba(0, 0, 0, 0.05)',
    floatShadow: '0 6px 20px rgba(0, 0, 0, 0.14)',
  },
  dark: {
    dark: true,
    canvas: '#1C1C1E',
    card: '#2C2C2E',
    raised: '#3A3A3C',
    line: '#444447',
    text: '#FFFFFF',
    quiet: '#AEAEB4',
    onFill: '#FFFFFF',
    accent: '#0A84FF',
    accentText: '#409CFF',
    accentFill: '#0974DE',
    accentTint: '#1A2F4A',
    danger: '#FF453A',
    dangerText: '#FF8078',
    dangerFill: '#D70015',
    dangerTint: '#452523',
    gap: '#FF9F0A',
    gapText: '#FFB340',
    gapTint: '#40311A',
    goal: '#30D158',
    goalText: '#4CDB70',
    goalTint: '#1E3B27',
    scrim: 'rgba(0, 0, 0, 0.65)',
    cardShadow: '0 2px 8px rgba(0, 0, 0, 0.16)',
    floatShadow: '0 0 0 1px #444447, 0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

/** True black leaves an OLED screen's pixels off. The greys are the faintest that stay readable. */
PALETTES.dim = {
  ...PALETTES.dark,
  canvas: '#000000',
  card: '#000000',
  raised: '#0E0E0F',
  line: '#1C1C1E',
  text: '#8E8E93',
  quiet: '#7E7E84',
  onFill: '#8E8E93',
  accent: '#7E7E84',
  accentText: '#8E8E93',
  accentFill: '#0E0E0F',
  accentTint: '#0E0E0F',
  danger: '#A8322B',
  dangerText: '#8E8E93',
  dangerTint: '#0E0E0F',
  gap: '#A8741F',
  gapText: '#A8741F',
  gapTint: '#0E0E0F',
  dangerFill: '#2A0C0A',
  cardShadow: '0 0 0 1px #1C1C1E',
  floatShadow: '0 0 0 1px #1C1C1E',
};
