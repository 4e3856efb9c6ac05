import '@/i18n';

import { sendReaction } from '@/features/community/services/sendReaction';
import { postActions, resolvePost, selectPosts } from '@/features/community/slice';

import { createMemberStore } from '../support/memberStore';

const createPost = (second, fields) => ({
  id: 'post-1',
  thankCount: 0,
  metooCount: 0,
  myReactions: [],
  asOf: `2027-01-08T09:00:0${second}.000Z`,
  ...fields,
});

const CACHED_POST = createPost(0);
const THANKED = { thankCount: 1, myReactions: ['thank_you'] };

let store;
let request;

beforeEach(() => {
  request = jest.fn();
  store = createMemberStore({ request });
});

const getDisplayedPost = () => resolvePost(selectPosts(store.getState()), CACHED_POST);
const setThankYou = (isActive) => store.dispatch(sendReaction('post-1', 'thank_you', isActive));
const getSentMethods = () => request.mock.calls.map(([{ method }]) => method);

test('a toggle is not sent while the previous request is in flight', () => {
  request.mockReturnValue(new Promise(() => {}));

  setThankYou(true);
  setThankYou(false);

  expect(getSentMethods()).toEqual(['PUT']);
});

test('rapid toggles send only the first and the final state', async () => {
  request.mockResolvedValue({ data: CACHED_POST });

  await Promise.all([true, false, true, false].map(setThankYou));

  expect(getSentMethods()).toEqual(['PUT', 'DELETE']);
});

test('a failed request rolls back to the last confirmed state', async () => {
  request.mockResolvedValueOnce({ data: createPost(1, THANKED) });
  request.mockRejectedValueOnce(new Error('Network error'));

  await Promise.allSettled([setThankYou(true), setThankYou(false)]);

  expect(getDisplayedPost()).toMatchObject(THANKED);
});

test('a pending reaction is not added to a response that already counts it', () => {
  request.mockReturnValue(new Promise(() => {}));
  setThankYou(true);

  store.dispatch(postActions.storePost(createPost(1, THANKED)));

  expect(getDisplayedPost().thankCount).toBe(1);
});

test('an out-of-order response does not replace a newer snapshot', () => {
  store.dispatch(postActions.storePost(createPost(2, THANKED)));

  store.dispatch(postActions.storePost(createPost(1)));

  expect(getDisplayedPost()).toMatchObject(THANKED);
});
