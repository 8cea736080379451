import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig';

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: 'flows', testIgnore: 'screenshots/**' },
    {
      name: 'controls',
      testMatch: 'screenshots/*.spec.ts',
      use: { viewport: { width: 360, height: 640 } },
    },
  ],
});
