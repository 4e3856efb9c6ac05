import { SAMPLE_MEMBERS, seedSamples } from '../../dev/samples';
import { expectAccessible } from './accessibility';
import { test as base } from './fixtures';

/** Tests that walk the sample members' screens. */
export const test = base.extend({
  samples: [
    async ({ backend }, provide) => {
      await seedSamples(backend.parts);
      await provide(SAMPLE_MEMBERS);
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Checks `page` with axe, and saves a screenshot as `name` in the project's output directory. */
export async function capture(page, name) {
  const directory = test.info().project.use.largeText ? 'screenshots/large-text' : 'screenshots';
  await page.mouse.move(0, 0);
  await expectAccessible(page).finally(() =>
    page.screenshot({ path: `${directory}/${name}.png`, animations: 'disabled' }),
  );
}
