import { SAMPLE_POSTS } from '../../dev/samples/communityPosts';
import { startChat } from '../support/chat';
import { createReport, writePost } from '../support/community';
import {
  card,
  openHub,
  openPost,
  openQueue,
  reported,
  scrollUntilVisible,
} from '../support/communityScreens';
import { capture, test } from '../support/gallery';
import { choosePhotos, drawPhoto } from '../support/photos';
import {
  button,
  dialog,
  field,
  goOffline,
  heading,
  press,
  radio,
  shown,
  tab,
} from '../support/screen';

const { warmFood, fluids, bruno } = SAMPLE_POSTS;

test('the hub and its filters', async ({ openApp, samples }) => {
  const page = await openHub(await openApp(samples.sam));
  await card(page, warmFood.title).waitFor();
  await capture(page, 'community');
  await scrollUntilVisible(page, card(page, bruno.title));
  await capture(page, 'community-memorial');
  await press(page, 'All post types, choose post type');
  await capture(page, 'community-types');
  await press(dialog(page), 'Close');
  await radio(page, 'Diabetes').click();
  await heading(page, 'No posts here yet').waitFor();
  await capture(page, 'community-empty');
});

test('post detail and the screens that it opens', async ({ openApp, samples }) => {
  const page = await openPost(await openApp(samples.sam), warmFood);
  await heading(page, '3 comments').waitFor();
  await capture(page, 'community-post');
  await scrollUntilVisible(page, shown(page, 'The flat plate helped'));
  await capture(page, 'community-comments');
  await press(page, 'Post options', 'Report');
  await radio(page, 'Someone may be in danger').click();
  await capture(page, 'community-report');
  await press(dialog(page), 'Close');
  await page.getByRole('button', { name: /^Marta/ }).click();
  await heading(page, 'Posts').waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  await capture(page, 'community-profile');
});

test('search', async ({ openApp, samples }) => {
  const page = await openHub(await openApp(samples.sam));
  await press(page, 'Search posts');
  await capture(page, 'community-search-start');
  await field(page, 'Words to look for').fill('vet');
  await press(page, 'Search');
  await card(page, fluids.title).waitFor();
  await capture(page, 'community-search');
  await radio(page, 'Diabetes').click();
  await heading(page, 'No posts have those words').waitFor();
  await capture(page, 'community-search-empty');
});

test('unsaved content while offline', async ({ openApp, samples }) => {
  const page = await openHub(await openApp(samples.sam));
  await card(page, warmFood.title).waitFor();
  await goOffline(page);
  await radio(page, 'Other').click();
  await button(page, 'Try again').waitFor();
  await capture(page, 'community-not-saved');
  await radio(page, 'All').click();
  await card(page, warmFood.title).click();
  await shown(page, 'Comments will show here').waitFor();
  await capture(page, 'community-post-offline');
});

test('writing a post', async ({ openApp, samples }) => {
  const page = await openApp(samples.marta);
  await tab(page, 'Community').click();
  await press(page, 'Write a post');
  await capture(page, 'community-guidelines');
  await press(page, 'I understand', 'Post');
  await capture(page, 'community-compose-errors');
  await radio(page, 'Kidney disease').click();
  await field(page, 'Title').fill('A water bowl in every room');
  await field(page, 'Your post').fill('Olive drinks far more now that she never has far to walk.');
  const photos = await Promise.all(
    ['#d9a066', '#8ca9ff', '#9cc5a1'].map((colour) => drawPhoto({ colour })),
  );
  await choosePhotos(page, 'Add photos', photos);
  await radio(page, 'Olive').click();
  await shown(page, '3 of 4').waitFor();
  await capture(page, 'community-compose');
  await press(page, 'Post');
  await button(page, 'Open photo 1 of 3').waitFor();
  await capture(page, 'community-post-own');
  await press(page, 'Back');
  await card(page, 'A water bowl').waitFor();
  await capture(page, 'community-photos');
  await card(page, 'A water bowl').click();
  await press(page, 'Post options', 'Delete');
  await press(page.getByRole('alertdialog'), 'Delete');
  await shown(page, 'Your post is deleted.').waitFor();
});

test('the moderation queue and its effects on an author', async ({ openApp, backend, samples }) => {
  const { sam, marta: lee } = await startChat(backend, { displayName: 'Lee' });
  await sam.say('How are you holding up this week?');
  await lee.say('I don’t see the point of anything without her.');
  const reason = 'I’m worried about Lee.';
  await createReport(sam, 'message', (await sam.history())[1], { category: 'safety', reason });

  const page = await openQueue(await openApp(samples.moderator));
  await reported(page, 'Message from Lee').waitFor();
  await capture(page, 'moderation-queue');
  const reportCard = reported(page, 'Post by Jo');
  await scrollUntilVisible(page, reportCard);
  await press(reportCard, 'Hide');
  await button(reportCard, 'Undo hiding').waitFor();
  await button(reportCard, 'Suspend user').scrollIntoViewIfNeeded();
  await capture(page, 'moderation-hidden');
  await press(reportCard, 'Suspend user');
  await press(dialog(page), 'Suspend user');
  await button(reportCard, 'Undo suspension').waitFor();
  await tab(page, 'History').click();
  await button(page, 'Undo suspension').waitFor();
  await capture(page, 'moderation-history');

  const authorPage = await openApp({ email: 'jo@example.com' });
  await tab(authorPage, 'Community').click();
  await radio(authorPage, 'Heart disease').click();
  await shown(authorPage, 'hidden by moderators').waitFor();
  await capture(authorPage, 'community-suspended');
  await card(authorPage, 'Leftover').click();
  await shown(authorPage, 'No comments yet').waitFor();
  await capture(authorPage, 'community-post-hidden');
});

test('long words on a narrow phone', async ({ openApp, backend }) => {
  const writer = await backend.member({
    displayName: 'Wilhelmina Featherstonehaugh-M',
    is_expert: true,
  });
  const title = `Hydrotherapy${'y'.repeat(40)} and everything else that we tried this winter`;
  const post = await writePost(writer, { type: 'expert_tip', condition: 'kidney_disease', title });
  const page = await openApp(await backend.member(), { viewport: { width: 320, height: 640 } });
  await tab(page, 'Community').click();
  await card(page, title).waitFor();
  await capture(page, 'community-narrow');
  await card(page, title).click();
  await button(page, 'Post options').waitFor();
  await capture(page, 'community-narrow-post');
  await press(page, 'Post options', 'Block');
  await press(page.getByRole('alertdialog'), 'Block');
  await tab(page, 'Today').click();
  await press(page, 'Settings', 'Blocked members');
  await shown(page, 'Unblock').waitFor();
  await capture(page, 'community-narrow-blocked');
  await writer.delete(`/posts/${post.id}`);
});
