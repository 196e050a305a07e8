import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/**
 * Lists the visible controls that have no accessible name or are smaller than MIN_TARGET_SIZE,
 * and the controls and texts that cross the window's sides. A control is measured by its own box:
 * the browser ignores hitSlop, and a device clips it to the parent.
 */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate(minTargetSize => {
    const ROLES = ['button', 'checkbox', 'combobox', 'link', 'radio', 'switch', 'tab'];
    // react-native-web gives every enabled Pressable a tabindex of 0, also one without a role.
    const CONTROL_SELECTOR = [
      ...ROLES.map(role => `[role="${role}"]`),
      'button, input, textarea, select, [tabindex="0"]:not([role="none"], [role="dialog"])',
    ].join();

    function isExposed(element: HTMLElement): boolean {
      const { width, height } = element.getBoundingClientRect();
      return (
        width * height > 0 &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]')
      );
    }

    function getName(element: HTMLElement): string {
      const label = element.ariaLabel ?? (element as HTMLInputElement).labels?.[0]?.innerText;
      return (label ?? element.innerText).trim();
    }

    function isInHorizontalScroller({ parentElement }: HTMLElement): boolean {
      return (
        parentElement !== null &&
        (/auto|scroll/.test(getComputedStyle(parentElement).overflowX) ||
          isInHorizontalScroller(parentElement))
      );
    }

    function findFaults(element: HTMLElement): string[] {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isControl = element.matches(CONTROL_SELECTOR);
      const name = getName(element);
      const description = `${element.role ?? element.localName} ${JSON.stringify(name.slice(0, 40))}`;
      const faults = [];
      if (isControl && name === '') {
        faults.push(
          `at ${Math.round(left)}, ${Math.round(element.getBoundingClientRect().top)} has no name`,
        );
      }
      if (isControl && Math.round(Math.min(width, height)) < minTargetSize) {
        faults.push(`is ${Math.round(width)} x ${Math.round(height)}`);
      }
      if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
        faults.push(`spans ${Math.round(left)} to ${Math.round(right)} of ${innerWidth}`);
      }
      return faults.map(fault => `${description} ${fault}`);
    }

    // react-native-web renders a Text as an element with a dir attribute.
    const elements = document.querySelectorAll<HTMLElement>(`${CONTROL_SELECTOR}, [dir="auto"]`);
    return [...new Set([...elements].filter(isExposed).flatMap(findFaults))];
  }, MIN_TARGET_SIZE);
}
