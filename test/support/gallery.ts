import { SAMPLE_MEMBERS, seedSamples } from '../../dev/samples';
import { test as base } from './fixtures';
import { expectAccessible } from './screen';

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

/** Checks the screen with axe, and saves it under screenshots/. */
export async function capture(page, name) {
  await page.mouse.move(0, 0);
  await expectAccessible(page).finally(() =>
    page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' }),
  );
}
