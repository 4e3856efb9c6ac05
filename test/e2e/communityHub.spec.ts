import { clearCommunity, fillPosts, writeComment, writePost } from '../support/community';
import { card, openHub, openPost, scrollUntilVisible } from '../support/communityScreens';
import { expect, test } from '../support/fixtures';
import {
  button,
  checkbox,
  field,
  goOffline,
  goOnline,
  heading,
  press,
  radio,
  shown,
  storedKeys,
} from '../support/screen';

const OFFLINE_BANNER = 'You’re offline. This is what was saved on this phone.';

let author;
let reader;

test.beforeEach(async ({ backend }) => {
  await clearCommunity(backend);
  author = await backend.member({ displayName: 'Marta', is_expert: true });
  reader = await backend.member();
});

async function waitForStoredKey(page, substring) {
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining(substring));
}

/** Waits until no copy saved for offline use contains `text`. */
async function waitForRemovalFromCopies(page, text) {
  const readCopies = () =>
    page.evaluate(async () => {
      const awaitResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await awaitResult(indexedDB.open('keyval-store'));
      const values = await awaitResult(
        database.transaction('keyval').objectStore('keyval').getAll(),
      );
      return values.join();
    });
  await expect.poll(readCopies).not.toContain(text);
}

test('the cancer filter lists only cancer posts', async ({ openApp }) => {
  await writePost(author, { condition: 'cancer', title: 'After the scan' });
  await writePost(author, { condition: 'arthritis', title: 'A ramp for the car' });
  const page = await openHub(await openApp(reader));
  await expect(card(page)).toHaveCount(2);

  await radio(page, 'Cancer').click();

  await expect(card(page)).toHaveText([/After the scan/]);
});

test('the type filter combines with the condition filter', async ({ openApp }) => {
  await writePost(author, { type: 'helping', condition: 'cancer', title: 'Warm food' });
  await writePost(author, { type: 'helping', condition: 'arthritis' });
  await writePost(author, { type: 'experience', condition: 'cancer' });
  const page = await openHub(await openApp(reader));

  await radio(page, 'Cancer').click();
  await press(page, 'All post types, choose post type');
  await radio(page, 'What’s helping').click();

  await expect(card(page)).toHaveText([/Warm food/]);
});

test('muting removes memorial posts from the feed', async ({ openApp }) => {
  await writePost(author, { type: 'memorial' });
  await writePost(author, { title: 'After the scan' });
  const page = await openHub(await openApp(reader));
  await expect(card(page)).toHaveCount(2);

  await press(page, 'All post types, choose post type');
  await page.getByRole('button', { name: /^Mute memorial posts/ }).click();

  await expect(card(page)).toHaveText([/After the scan/]);
});

test('search lists only the posts that contain the query', async ({ openApp }) => {
  await writePost(author, { title: 'A ramp for the car' });
  await writePost(author, { title: 'After the scan' });
  const page = await openHub(await openApp(reader));

  await press(page, 'Search posts');
  await field(page, 'Words to look for').fill(' RAMPS ');
  await press(page, 'Search');

  await expect(card(page)).toHaveText([/A ramp for the car/]);
});

test('an expert tip has the guidance label in the feed and in detail', async ({ openApp }) => {
  const label = 'general guidance, talk to your vet';
  const tip = await writePost(author, { type: 'expert_tip' });
  const page = await openHub(await openApp(reader));
  await expect(card(page)).toContainText(label);

  await card(page).click();
  await heading(page, tip.title).waitFor();

  await expect(shown(page, label)).toBeVisible();
});

test('scrolling loads every page of the feed', async ({ openApp, backend }) => {
  await fillPosts(backend, author, 45);
  const page = await openHub(await openApp(reader));

  await scrollUntilVisible(page, card(page, 'Note 45'));

  await expect(card(page, 'Note 45')).toHaveCount(1);
});

test('Try again loads the page whose request failed', async ({ openApp, backend }) => {
  await fillPosts(backend, author, 21);
  const page = await openApp(reader);
  await page.route(/\/posts\?cursor=./, (route) => route.abort());
  await scrollUntilVisible(await openHub(page), card(page, 'Note 20'));
  await button(page, 'Try again').waitFor();
  await page.unrouteAll();

  await press(page, 'Try again');

  await expect(card(page, 'Note 21')).toBeAttached();
});

test.describe('offline', () => {
  test('the saved feed shows with the banner after a restart', async ({ openApp }) => {
    const post = await writePost(author);
    const page = await openHub(await openApp(reader));
    await waitForStoredKey(page, 'copy/feed/');

    await goOffline(page);
    await page.reload();
    await openHub(page);

    await expect(card(page, post.title)).toBeVisible();
    await expect(shown(page, OFFLINE_BANNER)).toBeVisible();
  });

  test('the comments of a visited post show after a restart', async ({ openApp }) => {
    const post = await writePost(author);
    const comment = await writeComment(author, post);
    const page = await openPost(await openApp(reader), post);
    await waitForStoredKey(page, `copy/comments/${post.id}`);

    await goOffline(page);
    await page.reload();
    await openPost(page, post);

    await expect(shown(page, comment.body)).toBeVisible();
  });

  test('a deleted post is absent from a feed saved before the deletion', async ({ openApp }) => {
    await writePost(author, { title: 'After the scan' });
    const ownPost = await writePost(reader);
    const page = await openHub(await openApp(reader));
    await waitForStoredKey(page, 'copy/feed/');
    await radio(page, 'Cancer').click();
    await card(page, ownPost.title).click();
    await press(page, 'Post options', 'Delete');
    await press(page.getByRole('alertdialog'), 'Delete');
    await waitForRemovalFromCopies(page, ownPost.title);

    await goOffline(page);
    await page.reload();
    await openHub(page);

    await expect(card(page)).toHaveText([/After the scan/]);
  });

  test('a post hidden after it was saved is removed on the next connection', async ({
    openApp,
    backend,
  }) => {
    await writePost(author, { title: 'After the scan' });
    const post = await writePost(author, { title: 'Leftover tablets' });
    const page = await openPost(await openApp(reader), post);
    await waitForStoredKey(page, `copy/post/${post.id}`);
    await backend.sql('update posts set hidden = true where id = $1', [post.id]);
    await page.reload();
    await waitForRemovalFromCopies(page, post.title);

    await goOffline(page);
    await page.reload();
    await openHub(page);

    await expect(card(page)).toHaveText([/After the scan/]);
  });

  test('reactions are disabled', async ({ openApp }) => {
    const page = await openPost(await openApp(reader), await writePost(author));

    await goOffline(page);

    await expect(checkbox(page, 'Thank You 0')).toBeDisabled();
  });

  test('a typed comment can be sent only after reconnecting', async ({ openApp }) => {
    const page = await openPost(await openApp(reader), await writePost(author));
    await goOffline(page);
    await field(page, 'Comment').fill('Thinking of you.');
    await expect(button(page, 'Send comment')).toBeDisabled();

    await goOnline(page);
    await press(page, 'Send comment');

    await expect(page.getByTestId('comment')).toHaveText([/Thinking of you\./]);
  });
});
