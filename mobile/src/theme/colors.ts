/** success, warning and danger mean status and nothing else. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

type Gradient = readonly [string, string];

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  /** The background on which each tone's color is legible. */
  tints: Record<Tone, string>;
  gradients: { header: Gradient; button: Gradient };
  /** cardBottom falls only below a view, for the last row of a card that is drawn row by row. */
  shadows: { card: string; cardBottom: string; floating: string };
}

export type ColorName = keyof Theme['colors'];

const lightColors = {
  background: '#F4F7FB',
  surface: '#FFFFFF',
  divider: '#E3E9F1',
  text: '#111827',
  secondaryText: '#556172',
  inputBorder: '#8592A6',
  primary: '#2563A8',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  neutral: '#475569',
  /** The fills of charts, in both themes. */
  chartPrimary: '#60A5FA',
  chartSuccess: '#16A34A',
  chartWarning: '#F59E0B',
  chartDanger: '#DC2626',
  /** A filled control, with onBrand content, in both themes. */
  brand: '#2563A8',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#E2EFFF',
  onBrandSurface: 'rgba(255, 255, 255, 0.13)',
  onBrandDecoration: 'rgba(255, 255, 255, 0.07)',
  /** Pages and QR codes are dark on white in both themes. */
  paper: '#FFFFFF',
  onPaper: '#173558',
  scrim: 'rgba(11, 20, 34, 0.55)',
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: { primary: '#E2EFFF', success: '#DCFCE7', warning: '#FEF3C7', danger: '#FEE2E2', neutral: '#EAEEF4' },
  gradients: { header: ['#2563A8', '#173558'], button: ['#2563A8', '#1F4F86'] },
  shadows: {
    card: '0 4px 16px rgba(37, 99, 168, 0.07)',
    cardBottom: '0 9px 12px -5px rgba(37, 99, 168, 0.08)',
    floating: '0 6px 18px rgba(11, 20, 34, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0B1422',
    surface: '#152236',
    divider: '#24354F',
    text: '#F1F5F9',
    secondaryText: '#A3B1C6',
    primary: '#93C5FF',
    success: '#86EFAC',
    warning: '#FCD34D',
    danger: '#FCA5A5',
    neutral: '#CBD5E1',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tints: { primary: '#1B3556', success: '#12351F', warning: '#3D2C0A', danger: '#451A1A', neutral: '#24354F' },
  gradients: { ...lightTheme.gradients, header: ['#1F4F86', '#12263F'] },
  shadows: {
    card: '0 4px 16px rgba(0, 0, 0, 0.12)',
    cardBottom: '0 9px 12px -5px rgba(0, 0, 0, 0.12)',
    floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
  },
};
