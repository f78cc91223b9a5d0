import { defineConfig } from '@playwright/test';

import { VARIANTS, type Variant } from './variants';
import baseConfig from '../../playwright.config';

export default defineConfig<{ variant: Variant }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  fullyParallel: true,
  workers: '75%',
  projects: Object.entries(VARIANTS).map(([name, variant]) => ({
    name,
    use: { variant, viewport: variant.viewport, locale: variant.locale, colorScheme: 'dark' },
  })),
});
