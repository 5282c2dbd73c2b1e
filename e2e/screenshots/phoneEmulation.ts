import type {Page} from '@playwright/test';

/**
 * Applies the text properties that react-native-web ignores: `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. They are read from React's fibers.
 */
export function emulateTextSizing(page: Page, fontScale: number) {
  return page
    .locator('#root, [aria-modal]')
    .locator('[dir="auto"], span, input')
    .evaluateAll((elements, systemScale) => {
      /** The nearest value, since nested text inherits these properties. */
      function findProp(element: Element, name: string) {
        const fiberKey = Object.keys(element).find(key =>
          key.startsWith('__reactFiber$'),
        );
        let fiber = Reflect.get(element, fiberKey!);
        while (fiber && fiber.memoizedProps?.[name] === undefined) {
          fiber = fiber.return;
        }
        return fiber?.memoizedProps[name];
      }

      // Every size is read before any is written, so that inherited sizes scale only once.
      const texts = elements.map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        const maxScale =
          findProp(element, 'allowFontScaling') === false
            ? 1
            : (findProp(element, 'maxFontSizeMultiplier') ?? Infinity);
        const scale = Math.min(systemScale, maxScale);
        return {
          element,
          fontSize: parseFloat(fontSize) * scale,
          lineHeight: parseFloat(lineHeight) * scale,
        };
      });
      for (const {element, fontSize, lineHeight} of texts) {
        element.style.fontSize = `${fontSize}px`;
        element.style.lineHeight = lineHeight ? `${lineHeight}px` : 'normal';
      }

      const minFontSize = 4;
      for (const {element, fontSize} of texts) {
        if (findProp(element, 'adjustsFontSizeToFit')) {
          for (
            let size = fontSize;
            size >= minFontSize && element.scrollWidth > element.clientWidth;
            size -= 0.5
          ) {
            element.style.fontSize = `${size}px`;
          }
          element.style.textOverflow = 'clip';
        }
      }
    }, fontScale);
}

/** A grey area covers the tab bar, and pages and sheets end above it, as with `KeyboardAvoidingView`. */
export async function emulateKeyboard(page: Page, height: number) {
  await page.addStyleTag({
    content: `
      html {background: #d1d3d9}
      [role="tablist"] {display: none}
      body {height: calc(100% - ${height}px); contain: strict}`,
  });
  await page.locator('input:focus').scrollIntoViewIfNeeded();
}
