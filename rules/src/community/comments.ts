import { object } from 'yup';
import type { InferType } from 'yup';

import { text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import type { Byline } from './members';

export type PostComment = {
  id: string;
  postId: string;
  author: Byline;
  body: string;
  hidden: boolean;
  createdAt: string;
};

export const newCommentSchema = object({
  id: uuid().optional(),
  body: text({ most: MOST_CHARACTERS.comment, missing: 'Please write your comment.' }),
});

export type NewComment = InferType<typeof newCommentSchema>;
