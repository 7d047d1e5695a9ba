export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'sky' | 'gray';

export interface ToneColors {
  text: string;
  tint: string;
}

export interface Palette {
  page: string;
  card: string;
  inset: string;
  input: string;
  border: string;
  /** The outline of inputs and unticked controls. */
  outline: string;
  text: string;
  muted: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#f3f4f6',
  card: '#ffffff',
  inset: '#f3f4f6',
  input: '#f9fafb',
  border: '#e5e7eb',
  outline: '#c5cbd5',
  text: '#111827',
  muted: '#5b6472',
  tones: {
    blue: { text: '#1d4ed8', tint: '#eff6ff' },
    green: { text: '#047857', tint: '#d1fae5' },
    amber: { text: '#92400e', tint: '#fef3c7' },
    red: { text: '#b91c1c', tint: '#fee2e2' },
    violet: { text: '#6d28d9', tint: '#ede9fe' },
    sky: { text: '#0369a1', tint: '#e0f2fe' },
    gray: { text: '#5b6472', tint: '#f3f4f6' },
  },
};

export const DARK_PALETTE: Palette = {
  page: '#0b1220',
  card: '#172033',
  inset: '#222d44',
  input: '#111a2c',
  border: '#2b3750',
  outline: '#465574',
  text: '#f3f4f6',
  muted: '#a3adbf',
  tones: {
    blue: { text: '#93c5fd', tint: '#172c55' },
    green: { text: '#6ee7b7', tint: '#0c3a30' },
    amber: { text: '#fcd34d', tint: '#43330f' },
    red: { text: '#fca5a5', tint: '#4c1b20' },
    violet: { text: '#c4b5fd', tint: '#2f2559' },
    sky: { text: '#7dd3fc', tint: '#10344b' },
    gray: { text: '#a3adbf', tint: '#222d44' },
  },
};

/** The same in both themes. */
export const BRAND = {
  primary: '#2563eb',
  confirm: '#058560',
  onPrimary: '#ffffff',
  onPrimaryDivider: 'rgba(255, 255, 255, 0.25)',
  onPrimaryShade: 'rgba(0, 0, 0, 0.22)',
  pennants: ['#fbbf24', '#ffffff', '#34d399', '#fb7185', '#bfdbfe'],
  pennantsOnCard: ['#fbbf24', '#2563eb', '#34d399', '#fb7185', '#93c5fd'],
} as const;

export const GRADIENTS = {
  primary: ['#2f6fee', '#1d4ed8'],
  confirm: ['#058560', '#046c4e'],
  danger: ['#dc2626', '#b91c1c'],
} as const;

/** Bars of charts, in both themes and in print. */
export const CHART_COLORS: Record<Tone, string> = {
  blue: '#2f6fee',
  green: '#10b981',
  amber: '#f59e0b',
  red: '#ef4444',
  violet: '#8b5cf6',
  sky: '#0ea5e9',
  gray: '#8b95a7',
};

export const SHADOWS = {
  card: '0 1px 3px rgba(17, 24, 39, 0.08)',
  bar: '0 -2px 8px rgba(17, 24, 39, 0.08)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.25)',
} as const;

export const RADIUS = { input: 8, button: 12, card: 16, sheet: 20, pill: 999 } as const;
export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, section: 24 } as const;
export const TOUCH_TARGET = 48;
/** Lists and forms stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  size: number;
  weight: FontWeight;
  /** Text that is already large grows less, as on both platforms. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  badge: { size: 12, weight: 'semibold', maxScale: 1.6 },
  caption: { size: 13, weight: 'regular', maxScale: 2 },
  label: { size: 14, weight: 'medium', maxScale: 2 },
  body: { size: 15, weight: 'regular', maxScale: 2 },
  strong: { size: 15, weight: 'semibold', maxScale: 2 },
  button: { size: 16, weight: 'semibold', maxScale: 1.6 },
  heading: { size: 16, weight: 'semibold', maxScale: 1.9 },
  title: { size: 18, weight: 'bold', maxScale: 1.7 },
  amount: { size: 22, weight: 'bold', maxScale: 1.5 },
  amountLarge: { size: 30, weight: 'bold', maxScale: 1.2 },
  display: { size: 46, weight: 'bold', maxScale: 1 },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For text in bars that do not scroll, which would otherwise fill a small screen. */
export const BAR_MAX_SCALE = 1.3;
