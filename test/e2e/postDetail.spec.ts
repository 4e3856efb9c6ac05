import { clearCommunity, fillComments, writeComment, writePost } from '../support/community';
import { card, openPost, scrollUntilVisible } from '../support/communityScreens';
import { expect, test } from '../support/fixtures';
import { button, checkbox, field, heading, press, radio, shown, tab } from '../support/screen';

let author;
let reader;
let post;

test.beforeEach(async ({ backend }) => {
  await clearCommunity(backend);
  author = await backend.member({ displayName: 'Marta', bio: 'Olive is seventeen.' });
  reader = await backend.member();
  post = await writePost(author);
});

const getComments = (page) => page.getByTestId('comment');

async function chooseAndConfirm(page, menuName, actionName) {
  await press(page, menuName, actionName);
  await press(page.getByRole('alertdialog'), actionName);
}

test('tapping Thank You twice sets the count to 1, then 0', async ({ openApp }) => {
  const getStoredCount = async () => (await author.get(`/posts/${post.id}`)).body.thankCount;
  const page = await openPost(await openApp(reader), post);

  await checkbox(page, 'Thank You 0').click();
  await expect(checkbox(page, 'Thank You 1')).toBeChecked();
  await expect.poll(getStoredCount).toBe(1);

  await checkbox(page, 'Thank You 1').click();
  await expect(checkbox(page, 'Thank You 0')).not.toBeChecked();
  await expect.poll(getStoredCount).toBe(0);
});

test('a reaction shows in the feed while its request is pending', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);
  await page.route('**/reactions/*', () => {});

  await checkbox(page, 'Me Too 0').click();
  await press(page, 'Back');

  await expect(card(page, post.title)).toContainText('Me Too 1');
});

test('a rejected reaction rolls back and shows the error', async ({ openApp, backend }) => {
  const page = await openPost(await openApp(reader), post);
  await shown(page, 'No comments yet').waitFor();
  await page.route(`${backend.url}/posts/*/reactions/*`, (route) => route.abort());

  await checkbox(page, 'Thank You 0').click();

  await expect(shown(page, 'We can’t reach Sunpatch')).toBeVisible();
  await expect(checkbox(page, 'Thank You 0')).not.toBeChecked();
});

test('sending a comment moves its text from the input to the list', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);

  await field(page, 'Comment').fill('We tried <b>this</b> too 🐾');
  await press(page, 'Send comment');

  await expect(getComments(page)).toContainText(['We tried <b>this</b> too 🐾']);
  await expect(field(page, 'Comment')).toHaveValue('');
});

test('resending a comment after a lost response stores it once', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Comment').fill('Thinking of you.');
  await press(page, 'Send comment');
  await shown(page, 'We can’t reach Sunpatch').waitFor();

  await press(page, 'Send comment');
  await expect(field(page, 'Comment')).toHaveValue('');

  expect((await author.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(1);
});

test('a member deletes their own comment', async ({ openApp }) => {
  await writeComment(reader, post);
  const page = await openPost(await openApp(reader), post);

  await chooseAndConfirm(page, 'Options for the comment by Sam', 'Delete');

  await expect(shown(page, 'No comments yet')).toBeVisible();
});

test('scrolling loads every page of comments', async ({ openApp, backend }) => {
  await fillComments(backend, author, post, 45);
  const page = await openPost(await openApp(reader), post);

  await scrollUntilVisible(page, shown(page, 'Reply 45'));

  await expect(shown(page, 'Reply 45')).toHaveCount(1);
});

test('a new comment scrolls into view on a post with unloaded pages', async ({
  openApp,
  backend,
}) => {
  await fillComments(backend, author, post, 70);
  const page = await openPost(await openApp(reader), post);
  await scrollUntilVisible(page, shown(page, 'Reply 18'));

  await field(page, 'Comment').fill('Thinking of you.');
  await press(page, 'Send comment');

  await expect(getComments(page).filter({ hasText: 'Thinking of you.' })).toBeInViewport();
});

test('the author row opens the public profile', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);

  await page.getByRole('button', { name: /^Marta/ }).click();

  await expect(shown(page, 'Olive is seventeen.')).toBeVisible();
});

test('a safety report links to the crisis lines', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);
  await press(page, 'Post options', 'Report');
  await radio(page, 'Someone may be in danger').click();

  await press(page, 'Get help now');

  await expect(heading(page, 'If you don’t feel safe')).toBeVisible();
});

test('blocking an author removes their posts from the feed', async ({ openApp }) => {
  const page = await openPost(await openApp(reader), post);

  await chooseAndConfirm(page, 'Post options', 'Block');

  await expect(heading(page, 'No posts here yet')).toBeVisible();
});

test('blocking a commenter removes only their comments', async ({ openApp, backend }) => {
  await writeComment(await backend.member({ displayName: 'Jo' }), post, 'You waited too long.');
  await writeComment(author, post, 'Thank you all.');
  const page = await openPost(await openApp(reader), post);

  await chooseAndConfirm(page, 'Options for the comment by Jo', 'Block');

  await expect(getComments(page)).toHaveText([/Thank you all\./]);
});

test('unblocking in Settings restores the author’s posts', async ({ openApp }) => {
  await reader.put(`/blocks/${author.id}`);
  const page = await openApp(reader);

  await press(page, 'Settings', 'Blocked members', 'Unblock Marta');
  await button(page, 'Unblock Marta').waitFor({ state: 'detached' });
  await press(page, 'Back', 'Back');
  await tab(page, 'Community').click();

  await expect(card(page, post.title)).toBeVisible();
});

test.describe('a pinned post', () => {
  const getPin = (page) => page.getByRole('button', { name: new RegExp(`^${post.title}`) });

  test('opens from Today', async ({ openApp }) => {
    const page = await openPost(await openApp(reader), post);
    await press(page, 'Pin to Today', 'Back');

    await tab(page, 'Today').click();
    await getPin(page).click();

    await expect(heading(page, post.title)).toBeVisible();
  });

  test('is removed from Today once hidden', async ({ openApp, backend }) => {
    const page = await openPost(await openApp(reader), post);
    await press(page, 'Pin to Today', 'Back');
    await tab(page, 'Today').click();
    await getPin(page).waitFor();

    await backend.sql('update posts set hidden = true');
    await tab(page, 'Pets').click();
    await tab(page, 'Today').click();

    await expect(getPin(page)).toHaveCount(0);
  });
});
