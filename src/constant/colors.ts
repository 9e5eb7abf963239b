export type Tone = 'accent' | 'success' | 'caution' | 'danger' | 'neutral';

const light = {
  page: '#FFFFFF',
  pageMuted: '#F4F6F9',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  divider: '#E5E7EB',
  outline: '#64748B',
  text: '#111827',
  secondary: '#5F6673',
  /** Navy as a fill, under `onFill` text. */
  brand: '#152D5E',
  brandText: '#152D5E',
  accentFill: '#2563EB',
  accentDeep: '#1D4ED8',
  successFill: '#047857',
  dangerFill: '#B91C1C',
  night: '#0F172A',
  nightBlue: '#1E3A8A',
  onFill: '#FFFFFF',
  /** Lines and discs on a fill. */
  onFillFaint: '#FFFFFF2E',
  scrim: '#00000099',
  /** For what must stay dark on light in both themes: a QR code, a signature. */
  paper: '#FFFFFF',
  ink: '#111827',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  success: '#047857',
  successTint: '#D1FAE5',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0B1320',
  pageMuted: '#0B1320',
  card: '#1A2438',
  inset: '#1E293B',
  divider: '#2E3B52',
  text: '#FFFFFF',
  secondary: '#A9B6CA',
  brand: '#2563EB',
  brandText: '#60A5FA',
  accent: '#60A5FA',
  accentTint: '#1C294D',
  success: '#34D399',
  successTint: '#064E3B',
  caution: '#FBBF24',
  cautionTint: '#451A03',
  danger: '#F87171',
  dangerTint: '#450A0A',
  neutral: '#CBD5E1',
  neutralTint: '#2E3B52',
};

export const palettes = {light, dark};

export const tintOf = (tone: Tone): ColorRole => `${tone}Tint`;
