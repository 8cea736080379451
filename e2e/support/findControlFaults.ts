import type { Page } from '@playwright/test';
import { TOUCH_TARGET } from '../../src/styles/theme';

const CONTROL_SELECTOR = [
  'input:not([type=file])',
  'textarea',
  '[tabindex="0"]',
  ...['button', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'link'].map(
    role => `[role=${role}]`,
  ),
].join(',');

/** Lists each rendered control that lacks a role or a label, or is smaller than a touch target. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements, minSize) => {
    return elements.flatMap(element => {
      const { offsetWidth: width, offsetHeight: height } = element as HTMLElement;
      if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) {
        return [];
      }
      const label = element.getAttribute('aria-label');
      const name = label ?? element.textContent;
      const hasRole = element.matches('[role], button, input, textarea');
      return [
        ...(label ? [] : [`"${name}" has no label`]),
        ...(hasRole ? [] : [`"${name}" has no role`]),
        ...(Math.min(width, height) >= minSize ? [] : [`"${name}" is ${width}×${height}`]),
      ];
    });
  }, TOUCH_TARGET.regular);
}
