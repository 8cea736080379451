import type { Page } from '@playwright/test';

/** Android's status bar and three-button navigation bar, which leave the least height. */
export const ANDROID_INSETS = { top: 24, bottom: 48 };

/** Call it before the app launches. */
export async function setSafeAreaInsets(
  page: Page,
  insets: { top: number; bottom: number },
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
