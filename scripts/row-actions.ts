import type { Locator, Page } from 'playwright-core';

const SWIPE_DISTANCE = 180;
const SWIPE_SETTLE_MS = 700;

/** `name` is used as a regular expression. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** Drags the row to the left, which reveals its actions. */
export async function swipeRow(page: Page, name: string, distance = SWIPE_DISTANCE): Promise<void> {
  const row = getRow(page, name).first();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row of "${name}" is not visible.`);
  const startX = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: 12 });
  await page.mouse.up();
  await page.waitForTimeout(SWIPE_SETTLE_MS);
}
