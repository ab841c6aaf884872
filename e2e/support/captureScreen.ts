import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { runWithFontScale } from './fontScale';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const RENDER_DELAY_MS = 300;
const LARGE_FONT_SCALE = 1.5;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  narrow: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
};

/** Waits until the viewport has no skeleton, busy button or loading image. */
export function waitForContent(page: Page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[role="progressbar"][aria-label="Loading"], [aria-busy="true"]',
      ),
      ...[...document.images].filter((image) => !image.complete),
    ]
      .map((element) => element.getBoundingClientRect())
      .every(({ top, bottom }) => bottom <= 0 || top >= window.innerHeight),
  );
}

export async function takeScreenshot(page: Page, filePath?: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot({ path: filePath });
}

async function saveScreenshot(page: Page, fileName: string) {
  await takeScreenshot(page, path.join(OUTPUT_DIRECTORY, `${fileName}.png`));
}

async function scanAccessibility(page: Page, name: string) {
  // A phone scrolls by touch, so the rule about keyboard focus on scroll views does not apply.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves the screen in both themes and scans it. A main screen is also saved with large text and at
 * the other sizes.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isMainScreen = false, isLoading = false } = {},
) {
  if (!isLoading) await waitForContent(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
  await scanAccessibility(page, name);
  if (!isMainScreen) return;

  await runWithFontScale(page, LARGE_FONT_SCALE, () => saveScreenshot(page, `${name}.large-text`));
  for (const [sizeName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${sizeName}`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
