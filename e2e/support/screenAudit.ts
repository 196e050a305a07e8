import type { Page } from '@playwright/test';

const LIMITS = { minTargetSize: 44, minContrast: 4.5 };

/**
 * Lists the visible controls that are unnamed or too small, the texts of low contrast, and either
 * kind where it crosses the window's sides. A control is measured by its own box: the browser
 * ignores hitSlop, and a device clips it to the parent.
 */
export function auditScreen(page: Page): Promise<string[]> {
  return page.evaluate(({ minTargetSize, minContrast }) => {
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

    function calculateLuminance(color: string): number {
      const [red, green, blue] = color.match(/[\d.]+/g).map(text => {
        const channel = Number(text) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
      });
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    }

    function findBackgroundColor(element: HTMLElement): string {
      const color = getComputedStyle(element).backgroundColor;
      return color === 'rgba(0, 0, 0, 0)' && element.parentElement
        ? findBackgroundColor(element.parentElement)
        : color;
    }

    /** Returns null on a translucent background, whose color depends on what is under it. */
    function calculateContrast(element: HTMLElement): number | null {
      const colors = [getComputedStyle(element).color, findBackgroundColor(element)];
      const luminances = colors.map(color => calculateLuminance(color) + 0.05);
      return colors[1].startsWith('rgba')
        ? null
        : Math.max(...luminances) / Math.min(...luminances);
    }

    function findFaults(element: HTMLElement): string[] {
      const { left, top, right, width, height } = element.getBoundingClientRect();
      const isControl = element.matches(CONTROL_SELECTOR);
      const name = getName(element);
      const description = `${element.role ?? element.localName} ${JSON.stringify(name.slice(0, 40))}`;
      const faults = [];
      if (isControl && name === '') {
        faults.push(`at ${Math.round(left)}, ${Math.round(top)} has no name`);
      }
      if (isControl && Math.round(Math.min(width, height)) < minTargetSize) {
        faults.push(`is ${Math.round(width)} x ${Math.round(height)}`);
      }
      const contrast = element.dir === 'auto' ? calculateContrast(element) : null;
      if (contrast !== null && contrast < minContrast) {
        faults.push(`has a contrast of ${contrast.toFixed(2)}`);
      }
      if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) {
        faults.push(`spans ${Math.round(left)} to ${Math.round(right)} of ${innerWidth}`);
      }
      return faults.map(fault => `${description} ${fault}`);
    }

    // react-native-web renders a Text as an element with a dir attribute.
    const elements = document.querySelectorAll<HTMLElement>(`${CONTROL_SELECTOR}, [dir="auto"]`);
    return [...new Set([...elements].filter(isExposed).flatMap(findFaults))];
  }, LIMITS);
}
