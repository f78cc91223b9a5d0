type ColorScheme = 'dark' | 'light';

export type Variant = {
  viewport: { width: number; height: number };
  locale: string;
  currencyCode: string;
  fontScale: number;
  /** The directory under screenshots/ of each color scheme that is captured. */
  outputDirectories: Partial<Record<ColorScheme, string>>;
  /** axe is slow, and the markup and colors that it checks are the same in every variant. */
  runsAxe: boolean;
};

export const DEFAULT_VARIANT: Variant = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  currencyCode: 'USD',
  fontScale: 1,
  outputDirectories: { dark: 'dark-390', light: 'light-390' },
  runsAxe: true,
};

const SMALL_VIEWPORT = { width: 320, height: 640 };
const BASE = { ...DEFAULT_VARIANT, runsAxe: false };

/** Keyed by Playwright project name. */
export const VARIANTS: Record<string, Variant> = {
  regular: DEFAULT_VARIANT,
  small: {
    ...BASE,
    viewport: SMALL_VIEWPORT,
    outputDirectories: { dark: 'dark-320', light: 'light-320' },
  },
  'large-text': { ...BASE, fontScale: 2, outputDirectories: { dark: 'large-text' } },
  german: {
    ...BASE,
    viewport: SMALL_VIEWPORT,
    locale: 'de-DE',
    currencyCode: 'EUR',
    outputDirectories: { light: 'german' },
  },
  japanese: {
    ...BASE,
    locale: 'ja-JP',
    currencyCode: 'JPY',
    outputDirectories: { dark: 'japanese' },
  },
};
