import type { Page } from '@playwright/test';

interface TextScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  type: unknown;
  memoizedProps: TextScalingProps | null;
  return: Fiber | null;
}

/** Runs in the page. Returns the function that restores the font sizes. */
function scaleFonts(fontScale: number): () => void {
  // react-native-web does not forward these props to the DOM, so they are read from the components
  // between the element and its parent element.
  function getScalingProps(element: Element): TextScalingProps {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const hostFiber: Fiber | undefined = fiberKey && Reflect.get(element, fiberKey);
    let props = {};
    for (let fiber = hostFiber?.return; fiber; fiber = fiber.return) {
      if (typeof fiber.type === 'string') break;
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')].map(
    (element) => ({
      element,
      inlineStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      lineHeight: parseFloat(getComputedStyle(element).lineHeight),
      // Nested text inherits the limit of its outer text.
      ...getScalingProps(element.closest('[dir="auto"]') ?? element),
      ...getScalingProps(element),
    }),
  );
  for (const { element, fontSize, lineHeight, ...props } of texts) {
    if (props.allowFontScaling === false) continue;
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    element.style.fontSize = `${fontSize * multiplier}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
  }
  for (const { element } of texts.filter((text) => text.adjustsFontSizeToFit)) {
    const fitRatio = element.clientWidth / element.scrollWidth;
    element.style.fontSize = `${Math.floor(parseFloat(element.style.fontSize) * fitRatio)}px`;
  }
  return () =>
    texts.forEach(({ element, inlineStyle }) => Object.assign(element.style, inlineStyle));
}

/** Runs `action` with the rendered text scaled by `fontScale`, as a phone's text size setting does. */
export async function runWithFontScale(page: Page, fontScale: number, action: () => Promise<void>) {
  const restoreHandle = await page.evaluateHandle(scaleFonts, fontScale);
  await action();
  await restoreHandle.evaluate((restoreFonts) => restoreFonts());
}
