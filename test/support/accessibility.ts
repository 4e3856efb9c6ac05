import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Waits until every sheet and toast is opaque, since axe measures their contrast. */
function waitForFadeIn(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll('[data-testid=modal-surface], [role=status][style*=opacity]'),
    ].every(({ style }) => style.opacity === '1'),
  );
}

export async function expectAccessible(page) {
  await waitForFadeIn(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .exclude('iframe')
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    ),
  ).toEqual([]);
}
