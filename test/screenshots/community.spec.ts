import { SAMPLE_POSTS } from '../../dev/samples/communityPosts';
import { startChat } from '../support/chat';
import { report, writePost } from '../support/community';
import { card, openQueue, reported } from '../support/communityScreens';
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

const { warmFood, fluids } = SAMPLE_POSTS;

test('reading the community', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await tab(page, 'Community').click();
  await card(page, fluids.title).waitFor();
  await capture(page, 'community');
  await press(page, 'All post types, choose post type');
  await capture(page, 'community-types');
  await press(dialog(page), 'Close');

  await card(page, warmFood.title).click();
  await shown(page, 'Trying this with Biscuit').waitFor();
  await capture(page, 'community-post');
  await shown(page, 'The flat plate helped').scrollIntoViewIfNeeded();
  await capture(page, 'community-comments');
  await press(page, 'Post options', 'Report');
  await radio(page, 'Someone may be in danger').click();
  await capture(page, 'community-report');
  await press(dialog(page), 'Close');
  await page.getByRole('button', { name: /^Marta/ }).click();
  await heading(page, 'Posts').waitFor();
  await card(page, warmFood.title).waitFor();
  await capture(page, 'community-profile');

  await press(page, 'Back', 'Back', 'Search posts');
  await capture(page, 'community-search-start');
  await field(page, 'Words to look for').fill('vet');
  await press(page, 'Search');
  await card(page, fluids.title).waitFor();
  await capture(page, 'community-search');
  await press(page, 'Back');
  await radio(page, 'Diabetes').click();
  await heading(page, 'No posts here yet').waitFor();
  await capture(page, 'community-empty');

  await goOffline(page);
  await radio(page, 'Other').click();
  await button(page, 'Try again').waitFor();
  await capture(page, 'community-not-saved');
  await radio(page, 'All').click();
  await card(page, fluids.title).click();
  await button(page, 'Post options').waitFor();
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

test('moderating', async ({ openApp, backend, samples }) => {
  const { sam, marta: lee } = await startChat(backend, { displayName: 'Lee' });
  await sam.say('How are you holding up this week?');
  await lee.say('I don’t see the point of anything without her.');
  const reason = 'I’m worried about Lee.';
  await report(sam, 'message', (await sam.history())[1], { category: 'safety', reason });

  const page = await openQueue(await openApp(samples.moderator));
  await reported(page, 'Message from Lee').waitFor();
  await capture(page, 'moderation-queue');
  const advert = reported(page, 'Post by Jo');
  await press(advert, 'Hide');
  await button(advert, 'Undo hiding').waitFor();
  await button(advert, 'Suspend user').scrollIntoViewIfNeeded();
  await capture(page, 'moderation-hidden');
  await press(advert, 'Suspend user');
  await press(dialog(page), 'Suspend user');
  await button(advert, 'Undo suspension').waitFor();
  await tab(page, 'History').click();
  await button(page, 'Undo suspension').waitFor();
  await capture(page, 'moderation-history');

  const jo = await openApp({ email: 'jo@example.com' });
  await tab(jo, 'Community').click();
  await radio(jo, 'Heart disease').click();
  await shown(jo, 'hidden by moderators').waitFor();
  await capture(jo, 'community-suspended');
  await card(jo, 'Leftover').click();
  await shown(jo, 'No comments yet').waitFor();
  await capture(jo, 'community-post-hidden');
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
