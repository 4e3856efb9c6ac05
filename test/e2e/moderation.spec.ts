import { clearCommunity, createReport, writeComment, writePost } from '../support/community';
import { card, openHub, openPost, openQueue, reported } from '../support/communityScreens';
import { expect, test } from '../support/fixtures';
import { button, field, heading, press, radio, shown, tab } from '../support/screen';

const SUSPENSION_NOTICE = 'Moderators have suspended your account.';

let author;
let reporter;
let moderator;
let post;

test.beforeEach(async ({ backend }) => {
  await clearCommunity(backend);
  author = await backend.member({ displayName: 'Jo' });
  reporter = await backend.member();
  moderator = await backend.member({ displayName: 'Robin', is_moderator: true });
  post = await writePost(author, { title: 'Leftover tablets, half price' });
});

async function reportAndDecide(targetType, target, action) {
  const { id } = await createReport(reporter, targetType, target);
  await moderator.post(`/moderation/reports/${id}/${action}`);
}

test('a reported post is hidden and its author suspended', async ({ openApp }) => {
  const reporterPage = await openPost(await openApp(reporter), post);
  const moderatorPage = await openApp(moderator);
  const authorPage = await openApp(author);
  const reportCard = reported(moderatorPage, 'Post by Jo');

  await test.step('the report reaches the queue', async () => {
    await press(reporterPage, 'Post options', 'Report');
    await radio(reporterPage, 'Selling or sharing medicines').click();
    await field(reporterPage, 'Anything to add (optional)').fill('These need a prescription.');
    await press(reporterPage, 'Send report');
    await shown(reporterPage, 'A moderator will look at it.').waitFor();
    await openQueue(moderatorPage);
    await expect(reportCard).toContainText('These need a prescription.');
  });

  await test.step('Hide makes the post unavailable to other members', async () => {
    await press(reportCard, 'Hide');
    await button(reportCard, 'Undo hiding').waitFor();
    await press(reporterPage, 'Back');
    await card(reporterPage, post.title).click();
    await press(reporterPage, 'Go back');
    await expect(heading(reporterPage, 'No posts here yet')).toBeVisible();
  });

  await test.step('the author sees the hidden label', async () => {
    await expect(card(await openHub(authorPage))).toContainText('hidden by moderators');
  });

  await test.step('Suspend user replaces the author’s comment input with the reason', async () => {
    await card(authorPage).click();
    await field(authorPage, 'Comment').waitFor();
    await press(reportCard, 'Suspend user');
    await press(moderatorPage.getByRole('alertdialog'), 'Suspend user');
    await expect(shown(authorPage, SUSPENSION_NOTICE)).toBeVisible();
    await expect(field(authorPage, 'Comment')).toHaveCount(0);
  });
});

test('Dismiss removes the report from the queue', async ({ openApp }) => {
  await createReport(reporter, 'post', post);
  const page = await openQueue(await openApp(moderator));

  await press(page, 'Dismiss');
  await button(page, 'Undo dismissal').waitFor();
  await press(page, 'Back', 'Moderation queue');

  await expect(heading(page, 'Nothing is waiting')).toBeVisible();
});

test('a suspension shows on the subject’s other report cards', async ({ openApp }) => {
  await createReport(reporter, 'post', post);
  await createReport(reporter, 'profile', author);
  const page = await openQueue(await openApp(moderator));

  await press(reported(page, 'Post by Jo'), 'Suspend user');
  await press(page.getByRole('alertdialog'), 'Suspend user');

  await expect(reported(page, 'Profile of Jo')).toContainText('Suspended');
});

test('Undo in History lifts a suspension', async ({ openApp }) => {
  await reportAndDecide('post', post, 'suspend');
  const page = await openQueue(await openApp(moderator));

  await tab(page, 'History').click();
  await press(page, 'Undo suspension');
  await shown(page, 'Undone by Robin').waitFor();

  expect((await author.get('/me')).body.suspended).toBe(false);
});

test('a safety report links to a conversation with its subject', async ({ openApp }) => {
  await createReport(reporter, 'post', post, { category: 'safety' });
  const page = await openQueue(await openApp(moderator));

  await press(page, 'Message Jo');

  await expect(page.getByPlaceholder('Write a message')).toBeVisible();
});

test('the author of a hidden comment sees the hidden label', async ({ openApp }) => {
  await reportAndDecide('comment', await writeComment(author, post), 'hide');

  const page = await openPost(await openApp(author), post);

  await expect(page.getByTestId('comment')).toContainText('hidden by moderators');
});

test('Settings omits the queue for a member who is not a moderator', async ({ openApp }) => {
  const page = await openApp(reporter);

  await press(page, 'Settings');
  await button(page, 'Blocked members').waitFor();

  await expect(button(page, 'Moderation queue')).toHaveCount(0);
});
