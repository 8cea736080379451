import { test as baseTest, expect } from '@playwright/test';
import type { Settings } from '../../src/lib/settings';
import { Preview } from './Preview';

export interface PreviewOptions {
  /** Apply to every `preview.open` of the project, unless its seed overrides them. */
  defaultSettings: Partial<Settings>;
}

/** A test that uses `preview` fails on a console error, an uncaught error or a non-local request. */
export const test = baseTest.extend<PreviewOptions & { preview: Preview }>({
  defaultSettings: [{}, { option: true }],

  preview: async ({ page, baseURL, defaultSettings }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        errors.push(`Non-local request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(await Preview.attach(page, defaultSettings));

    expect(errors, 'browser errors').toEqual([]);
  },
});

export { expect };
