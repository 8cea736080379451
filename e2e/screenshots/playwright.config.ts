import { defineConfig } from '@playwright/test';
import { MAX_FONT_SCALE } from '../../src/styles/theme';
import { baseConfig } from '../support/baseConfig';
import type { PreviewOptions } from '../support/fixtures';

const APPEARANCES: Record<string, PreviewOptions['defaultSettings']> = {
  light: { theme: 'light' },
  dark: { theme: 'dark' },
  contrast: { theme: 'dark', highContrast: true },
};

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

export default defineConfig<PreviewOptions>({
  ...baseConfig,
  fullyParallel: true,
  workers: '50%',
  projects: [
    ...Object.entries(APPEARANCES).flatMap(([appearance, defaultSettings]) =>
      VIEWPORTS.map(viewport => ({
        name: `${appearance}-${viewport.width}`,
        use: { viewport, deviceScaleFactor: 2, defaultSettings },
      })),
    ),
    {
      name: 'large-text',
      metadata: { fontScale: MAX_FONT_SCALE },
      use: { viewport: VIEWPORTS[0], deviceScaleFactor: 2, defaultSettings: APPEARANCES.dark },
    },
  ],
});
