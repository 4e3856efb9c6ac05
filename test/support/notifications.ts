// Looks into the browser's stand-in for a phone's notifications, in dev/app/push/browserGateway.ts.
const SYSTEM_KEY = 'sunpatch-dev/notifications';

/** `{ permission, scheduled, delivered }`, where each reminder is `{ id, at, title, body, link }`. */
export async function notifications(page) {
  const saved = await page.evaluate((key) => localStorage.getItem(key), SYSTEM_KEY);
  return { permission: 'unasked', scheduled: [], delivered: [], ...JSON.parse(saved) };
}

/** For `expect.poll`: the scheduled reminders, or one field of each. */
export const scheduled = (page, field) => async () =>
  (await notifications(page)).scheduled.map((reminder) => (field ? reminder[field] : reminder));

/** For `openApp`'s `prepare`: how the phone starts, such as `{ permission: 'granted' }` or `{ answer: 'refused' }`. */
export const withNotifications = (system) => (page) =>
  page.addInitScript(
    ([key, json]) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
    [SYSTEM_KEY, JSON.stringify(system)],
  );

export const allowNotifications = withNotifications({ permission: 'granted' });

/** Changes the phone behind the app's back, as its system settings would. */
export function changeNotifications(page, some) {
  return page.evaluate(
    ([key, change]) =>
      localStorage.setItem(
        key,
        JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...change }),
      ),
    [SYSTEM_KEY, some],
  );
}

/** The notification on the screen. Clicking it is a tap. */
export const banner = (page) => page.getByTestId('notification');
