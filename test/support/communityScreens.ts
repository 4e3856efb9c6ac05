import { expect } from '@playwright/test';

import { press, tab } from './screen';

/** The cards of the list in view, or those that hold some text. */
export const card = (page, hasText = '') =>
  page.getByRole('button').and(page.getByTestId('post-card')).filter({ hasText });

export const reported = (page, hasText) => page.getByTestId('reported').filter({ hasText });

export async function openHub(page) {
  await tab(page, 'Community').click();
  return page;
}

export async function openPost(page, { title }) {
  await card(await openHub(page), title).click();
  return page;
}

export async function openQueue(page) {
  await press(page, 'Settings', 'Moderation queue');
  return page;
}

/** Scrolls a virtualized list down until it renders `locator`. */
export async function scrollUntilVisible(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height);
    expect(await locator.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50], timeout: 40_000 });
  await locator.scrollIntoViewIfNeeded();
}
