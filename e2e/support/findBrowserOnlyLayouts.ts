import type { Page } from '@playwright/test';

/**
 * Lists each view that has `flexGrow` inside a content-sized parent. A browser keeps that parent at
 * the size of its content, but React Native's Yoga stretches it to all the available space.
 */
export function findBrowserOnlyLayouts(page: Page): Promise<string[]> {
  return page.locator('div').evaluateAll(elements => {
    function isContentSized(parent: HTMLElement): boolean {
      const isRow = getComputedStyle(parent).flexDirection.startsWith('row');
      const getMainSize = () => (isRow ? parent.offsetWidth : parent.offsetHeight);
      const sizeBefore = getMainSize();
      const probe = parent.appendChild(document.createElement('div'));
      probe.style.cssText = 'flex: none; width: 2px; height: 2px';
      const sizeAfter = getMainSize();
      probe.remove();
      return sizeAfter !== sizeBefore;
    }

    /** Scrolling content has no available space to fill. */
    function isScrollContent(element: HTMLElement): boolean {
      return (
        element.parentElement !== null &&
        /auto|scroll/.test(getComputedStyle(element.parentElement).overflow)
      );
    }

    return elements
      .filter(element => {
        const parent = element.parentElement as HTMLElement;
        const { flexGrow, position } = getComputedStyle(element);
        const isGrowing = Number(flexGrow) > 0 && position !== 'absolute';
        return (
          isGrowing &&
          element.checkVisibility() &&
          !isScrollContent(parent) &&
          isContentSized(parent)
        );
      })
      .map(element => `"${element.textContent?.slice(0, 60)}" grows in a content-sized parent`);
  });
}
