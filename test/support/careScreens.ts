import { press } from './screen';

/** The accessible names of the two daily doses in `createMedicineFixture`. */
export const MORNING_DOSE = 'Tablet, 8:00 AM';
export const EVENING_DOSE = 'Tablet, 8:00 PM';

export const getDoseList = (page) => page.getByTestId('todays-doses');

/** Navigates from Today to the editor of the pet's only medicine. */
export async function openMedicineEditor(page) {
  await press(page, 'Medicines');
  await page.getByTestId('medicine').click();
}
