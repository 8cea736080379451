import type { Page } from '@playwright/test';

/**
 * Imitates the phone's text size setting, which react-native-web does not implement. It is the
 * worst case: `maxFontSizeMultiplier` and `adjustsFontSizeToFit` have no effect in a browser.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir=auto], [dir=auto] span').evaluateAll((elements, scale) => {
    const computedSizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach(({ style }, index) => {
      style.fontSize = `${computedSizes[index].fontSize * scale}px`;
      style.lineHeight = `${computedSizes[index].lineHeight * scale}px`;
    });
  }, fontScale);
}
