import { expect, type Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** A point of the map that no control covers. */
const GESTURE_ORIGIN = { x: 8, y: 380 };
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

export function getSummary(page: Page) {
  return page.getByRole('heading', { name: /crash areas? in view$/ });
}

export async function openHazardMap(page: Page) {
  await pressButton(page, 'Open hazard map');
  await expect(getSummary(page)).toBeVisible();
}

export async function zoomMap(page: Page, zoomChange: number) {
  await page.getByRole('img', { name: 'Map' }).dispatchEvent('wheel', {
    bubbles: true,
    clientX: 195,
    clientY: GESTURE_ORIGIN.y,
    deltaY: -zoomChange * WHEEL_PIXELS_PER_ZOOM_LEVEL,
  });
}

export async function dragMap(page: Page, offsetX: number, offsetY: number) {
  const { x, y } = GESTURE_ORIGIN;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 8 });
  await page.mouse.up();
}
