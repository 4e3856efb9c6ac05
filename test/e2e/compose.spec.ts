import { clearCommunity, writePost } from '../support/community';
import { openHub, openPost } from '../support/communityScreens';
import { expect, test } from '../support/fixtures';
import { choosePhotos, drawPhoto } from '../support/photos';
import {
  button,
  field,
  goOffline,
  heading,
  press,
  radio,
  shown,
  storedKeys,
} from '../support/screen';

const TITLE = 'A water bowl in every room';
const BODY = 'Biscuit drinks far more now that he never has far to walk.';

let member;

test.beforeEach(async ({ backend }) => {
  await clearCommunity(backend);
  member = await backend.member();
});

async function openCompose(page) {
  await press(await openHub(page), 'Write a post', 'I understand');
  return page;
}

async function fillRequiredFields(page) {
  await radio(page, 'Kidney disease').click();
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Your post').fill(BODY);
}

test('the guidelines show only until they are accepted', async ({ openApp }) => {
  const page = await openHub(await openApp(member));
  await press(page, 'Write a post');
  await expect(shown(page, 'No selling or sharing medicines')).toBeVisible();
  await press(page, 'I understand');
  await heading(page, 'New post').waitFor();

  await press(page, 'Back', 'Write a post');

  await expect(heading(page, 'New post')).toBeVisible();
});

test('a post is published with its photos and linked pet', async ({ openApp }) => {
  await member.addPet({ name: 'Biscuit' });
  const page = await openCompose(await openApp(member));
  await fillRequiredFields(page);
  await choosePhotos(page, 'Add photos', [await drawPhoto(), await drawPhoto()]);
  await button(page, 'Remove photo 2').waitFor();
  await radio(page, 'Biscuit').click();

  await press(page, 'Post');
  await heading(page, TITLE).waitFor();

  expect((await member.get('/posts')).body.items).toMatchObject([
    {
      condition: 'kidney_disease',
      title: TITLE,
      body: BODY,
      photoKeys: [expect.any(String), expect.any(String)],
      pet: { name: 'Biscuit' },
    },
  ]);
});

for (const [isExpert, expectedTypes] of [
  [false, ['Experience', 'What’s helping', 'Memorial']],
  [true, ['Experience', 'What’s helping', 'Expert tip', 'Memorial']],
]) {
  test(`the post types offered when is_expert is ${isExpert}`, async ({ openApp, backend }) => {
    const page = await openCompose(await openApp(await backend.member({ is_expert: isExpert })));

    const types = page.getByRole('radiogroup', { name: 'Kind of post' }).getByRole('radio');

    await expect(types).toHaveText(expectedTypes);
  });
}

test('the hub’s condition filter is preselected', async ({ openApp }) => {
  const page = await openHub(await openApp(member));
  await radio(page, 'Cancer').click();

  await press(page, 'Write a post', 'I understand');
  await heading(page, 'New post').waitFor();

  await expect(radio(page, 'Cancer')).toBeChecked();
});

test('the fields ignore taps while a photo is uploading', async ({ openApp }) => {
  const page = await openCompose(await openApp(member));
  await fillRequiredFields(page);
  await choosePhotos(page, 'Add photos', [await drawPhoto()]);
  await button(page, 'Remove photo 1').waitFor();
  await page.route('**/media', () => {});

  await press(page, 'Post');

  await expect(field(page, 'Your post')).toHaveCSS('pointer-events', 'none');
});

test('a draft is restored after a restart', async ({ openApp }) => {
  const page = await openCompose(await openApp(member));
  await field(page, 'Your post').fill(BODY);
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringContaining('draft/post'));

  await page.reload();
  await press(await openHub(page), 'Write a post');

  await expect(field(page, 'Your post')).toHaveValue(BODY);
});

test('the Post button is disabled offline', async ({ openApp }) => {
  const page = await openCompose(await openApp(member));
  await fillRequiredFields(page);

  await goOffline(page);

  await expect(button(page, 'Post')).toBeDisabled();
});

test('the rate limit error states the wait and keeps the form', async ({ openApp }) => {
  await Promise.all(Array.from({ length: 10 }, () => writePost(member)));
  const page = await openCompose(await openApp(member));
  await fillRequiredFields(page);

  await press(page, 'Post');

  await expect(
    shown(page, /limit of 10 posts a day\. You can post again in .*hours/),
  ).toBeVisible();
  await expect(field(page, 'Your post')).toHaveValue(BODY);
});

test('an edited post shows the new text with the edited mark', async ({ openApp }) => {
  const page = await openPost(await openApp(member), await writePost(member));

  await press(page, 'Post options', 'Edit');
  await field(page, 'Title').fill(TITLE);
  await press(page, 'Save');

  await expect(heading(page, TITLE)).toBeVisible();
  await expect(shown(page, '· edited')).toBeVisible();
});

test('a deleted post is removed from the feed', async ({ openApp }) => {
  const page = await openPost(await openApp(member), await writePost(member));

  await press(page, 'Post options', 'Delete');
  await press(page.getByRole('alertdialog'), 'Delete');

  await expect(heading(page, 'No posts here yet')).toBeVisible();
});
