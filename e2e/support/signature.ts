import type { Page } from '@playwright/test';

const POINT_COUNT = 48;
const LOOP_COUNT = 4;

/** Draws a looped stroke on the `SignatureField`, or on the one at `padIndex` if there are several. */
export async function drawSignature(page: Page, padIndex = 0) {
  const pad = page.getByRole('group', { name: 'Signature pad' }).nth(padIndex);
  await pad.hover();
  const box = (await pad.boundingBox())!;

  for (let index = 0; index <= POINT_COUNT; index += 1) {
    const progress = index / POINT_COUNT;
    const angle = progress * LOOP_COUNT * 2 * Math.PI;
    const loopHeight = box.height * (0.22 - 0.16 * progress);
    await page.mouse.move(
      box.x + box.width * (0.22 + 0.52 * progress) + Math.sin(angle) * 16,
      box.y + box.height * 0.68 - (1 - Math.cos(angle)) * loopHeight,
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}
