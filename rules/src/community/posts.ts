import { object } from 'yup';
import type { InferType } from 'yup';

import { CONDITIONS } from '../conditions';
import type { Condition } from '../conditions';
import { choice, list, optionalText, text, uuid } from '../input/fields';
import { isDistinct } from '../input/isDistinct';
import { MOST_CHARACTERS } from '../limits';
import type { Byline } from './members';

export const POST_TYPES = ['experience', 'helping', 'expert_tip', 'memorial'] as const;
export const REACTIONS = ['thank_you', 'me_too'] as const;

export const LEAST_CHARACTERS = { title: 5, body: 20 } as const;
export const MOST_POST_PHOTOS = 4;
export const MOST_POSTS_A_DAY = 10;
export const MOST_SEARCH_CHARACTERS = 120;
export const MOST_TITLES_ASKED = 100;

export type PostType = (typeof POST_TYPES)[number];
export type Reaction = (typeof REACTIONS)[number];

/** All that others learn of a linked pet. */
export type LinkedPet = { name: string; species: string; photoKey: string | null };

export type Post = {
  id: string;
  author: Byline;
  type: PostType;
  condition: Condition;
  title: string;
  body: string;
  photoKeys: string[];
  /** Given to the author alone. */
  petId: string | null;
  pet: LinkedPet | null;
  hidden: boolean;
  thankCount: number;
  metooCount: number;
  commentCount: number;
  myReactions: Reaction[];
  createdAt: string;
  editedAt: string | null;
  /** When the server read it, so that a late reply can't undo a newer one. */
  asOf: string;
};

export type PostTitle = Pick<Post, 'id' | 'title'>;

export const postContentSchema = object({
  type: choice(POST_TYPES, 'Please choose a kind of post.'),
  condition: choice(CONDITIONS, 'Please choose a condition, or Other.'),
  title: text({
    least: LEAST_CHARACTERS.title,
    most: MOST_CHARACTERS.title,
    missing: 'Please give your post a title.',
  }),
  body: text({
    least: LEAST_CHARACTERS.body,
    most: MOST_CHARACTERS.postBody,
    missing: 'Please write your post.',
  }),
  photoKeys: list(uuid(), MOST_POST_PHOTOS)
    .test('distinct', 'Please add each photo once.', isDistinct)
    .optional(),
  petId: uuid().notRequired(),
});

export const newPostSchema = postContentSchema.shape({ id: uuid().optional() });
export const postChangeSchema = postContentSchema.partial();

export const postFilterSchema = object({
  condition: choice(CONDITIONS).optional(),
  type: choice(POST_TYPES).optional(),
  /** A type to leave out, as when memorial posts are muted. */
  without: choice(POST_TYPES).optional(),
  author: uuid().optional(),
  /** Words that must all appear. */
  q: optionalText(MOST_SEARCH_CHARACTERS),
});

export type PostContent = InferType<typeof postContentSchema>;
export type NewPost = InferType<typeof newPostSchema>;
export type PostFilter = InferType<typeof postFilterSchema>;
