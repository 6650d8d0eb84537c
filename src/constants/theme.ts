import type { Tint } from '../types/ui';

export type Scheme = 'light' | 'dark';

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  field: string;
  line: string;
  text: string;
  quiet: string;
  primary: string;
  onPrimary: string;
  danger: string;
  tints: Record<Tint, { ink: string; wash: string }>;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    scheme: 'light',
    page: '#F8FAFC',
    card: '#FFFFFF',
    field: '#F1F5F9',
    line: '#E2E8F0',
    text: '#0F172A',
    quiet: '#5B6B80',
    primary: '#0B4D64',
    onPrimary: '#FFFFFF',
    danger: '#B91C1C',
    tints: {
      teal: { ink: '#0B4D64', wash: '#E0ECF0' },
      blue: { ink: '#1D4ED8', wash: '#DBEAFE' },
      violet: { ink: '#6D28D9', wash: '#EDE9FE' },
      amber: { ink: '#92400E', wash: '#FEF3C7' },
      green: { ink: '#047857', wash: '#D1FAE5' },
      red: { ink: '#B91C1C', wash: '#FEE2E2' },
      grey: { ink: '#374151', wash: '#E5E7EB' },
    },
  },
  dark: {
    scheme: 'dark',
    page: '#0F0F1A',
    card: '#1E1E2E',
    field: '#2A2A3C',
    line: '#3A3A4C',
    text: '#E2E8F0',
    quiet: '#A3B0C2',
    primary: '#5CC3E6',
    onPrimary: '#06222D',
    danger: '#FCA5A5',
    tints: {
      teal: { ink: '#5CC3E6', wash: '#1B3242' },
      blue: { ink: '#BFDBFE', wash: '#1E3A5F' },
      violet: { ink: '#DDD6FE', wash: '#3B1F7E' },
      amber: { ink: '#FDE68A', wash: '#78350F' },
      green: { ink: '#A7F3D0', wash: '#064E3B' },
      red: { ink: '#FECACA', wash: '#7F1D1D' },
      grey: { ink: '#CBD5E1', wash: '#2A2A3C' },
    },
  },
};

/** The same in both schemes. */
export const BRAND = {
  gradient: ['#0B4D64', '#002873'],
  teal: '#0B4D64',
  white: '#FFFFFF',
  accent: '#F59E0B',
  onAccent: '#0F172A',
  badge: '#DC2626',
  scrim: 'rgba(6, 12, 24, 0.6)',
} as const;

/** What stands on the teal or on the gradient is drawn with this palette, in either scheme. */
export const ON_BRAND: Palette = {
  ...PALETTES.dark,
  tints: PALETTES.light.tints,
  card: 'rgba(255, 255, 255, 0.12)',
  field: 'rgba(255, 255, 255, 0.16)',
  line: 'rgba(255, 255, 255, 0.32)',
  text: BRAND.white,
  quiet: '#D5E3EA',
  primary: BRAND.white,
  onPrimary: BRAND.teal,
};

export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 } as const;

export const CORNER = { chip: 10, field: 14, card: 20, hero: 28, round: 999 } as const;

export const LIFT = {
  card: '0 1px 6px rgba(15, 23, 42, 0.09)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.22)',
} as const;

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17 },
} as const;
