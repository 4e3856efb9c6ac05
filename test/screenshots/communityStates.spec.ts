import { SAMPLE_POSTS } from '../../dev/samples/communityPosts';
import { writePost } from '../support/community';
import { card, openHub, openPost, openQueue } from '../support/communityScreens';
import { capture, test } from '../support/gallery';
import { button, field, goOffline, heading, press, shown, tab } from '../support/screen';

const FEED_URL = /\/posts\?/;

test('the feed while loading', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await page.route(FEED_URL, () => {});
  await openHub(page);
  await page.getByRole('progressbar').first().waitFor();
  await capture(page, 'community-loading');
});

test('the feed after a failed request', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await page.route(FEED_URL, (route) => route.abort());
  await button(await openHub(page), 'Try again').waitFor();
  await capture(page, 'community-error');
});

test('the feed and a draft offline', async ({ openApp, backend, samples: _samples }) => {
  const page = await openHub(await openApp(await backend.member()));
  await card(page).first().waitFor();
  await goOffline(page);
  await shown(page, 'You’re offline').waitFor();
  await capture(page, 'community-offline');

  await press(page, 'Write a post', 'I understand');
  await field(page, 'Title').fill(SAMPLE_POSTS.mats.title);
  await press(page, 'Back', 'Write a post');
  await button(page, 'Discard').waitFor();
  await capture(page, 'community-compose-offline');
});

test('the edit form', async ({ openApp, backend }) => {
  const author = await backend.member();
  const post = await writePost(author);
  const page = await openPost(await openApp(author), post);
  await press(page, 'Post options');
  await capture(page, 'community-post-menu');
  await press(page, 'Edit');
  await capture(page, 'community-edit');
  await author.delete(`/posts/${post.id}`);
});

test('a post that is unavailable', async ({ openApp, backend, samples }) => {
  const author = await backend.member();
  const post = await writePost(author);
  const page = await openHub(await openApp(samples.sam));
  await card(page, post.title).waitFor();
  await author.delete(`/posts/${post.id}`);
  await card(page, post.title).click();
  await button(page, 'Go back').waitFor();
  await capture(page, 'community-post-unavailable');
});

test('a new member’s profile and block list', async ({ openApp, backend }) => {
  const page = await openApp(await backend.member());
  await press(page, 'Settings', 'Your posts and public profile');
  await shown(page, 'No posts yet.').waitFor();
  await capture(page, 'community-own-profile');
  await press(page, 'Back', 'Blocked members');
  await heading(page, 'You haven’t blocked anyone').waitFor();
  await capture(page, 'community-blocked-empty');
});

test('the empty moderation lists', async ({ openApp, samples }) => {
  const page = await openApp(samples.moderator);
  await page.route(/\/moderation\//, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await heading(await openQueue(page), 'Nothing is waiting').waitFor();
  await capture(page, 'moderation-empty');
  await tab(page, 'History').click();
  await heading(page, 'No actions yet').waitFor();
  await capture(page, 'moderation-history-empty');
});
