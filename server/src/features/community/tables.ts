import { POST_TYPES, REACTIONS } from '@sunpatch/rules/community/posts';
import { CONDITIONS } from '@sunpatch/rules/conditions';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { profiles } from '../accounts/tables';
import { plainWords } from './words';

export const postTypeEnum = pgEnum('post_type', POST_TYPES);
export const reactionEnum = pgEnum('reaction_kind', REACTIONS);

const lexemes = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Triggers keep the three counts, and drop the photos and the pet when the author is deleted. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    type: postTypeEnum().notNull(),
    condition: text({ enum: CONDITIONS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    photoKeys: uuid().array().notNull().default([]),
    petId: uuid(),
    hidden: boolean().notNull().default(false),
    thankCount: integer().notNull().default(0),
    metooCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    createdAt: instant().notNull().default(NOW),
    editedAt: instant(),
    words: lexemes().generatedAlwaysAs(
      sql`to_tsvector('english', ${plainWords(sql`title || ' ' || body`)})`,
    ),
  },
  (t) => [
    index('posts_newest').on(t.createdAt, t.id),
    index('posts_condition').on(t.condition, t.createdAt, t.id),
    index('posts_type').on(t.type, t.createdAt, t.id),
    index('posts_condition_type').on(t.condition, t.type, t.createdAt, t.id),
    index('posts_author').on(t.authorId, t.createdAt, t.id),
    index('posts_pet')
      .on(t.petId)
      .where(sql`pet_id is not null`),
    index('posts_photos').using('gin', t.photoKeys),
    index('posts_words').using('gin', t.words),
  ],
);

const postColumn = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const reactions = pgTable(
  'reactions',
  {
    postId: postColumn(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: reactionEnum().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.postId, t.userId, t.kind] }),
    index('reactions_user').on(t.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    postId: postColumn(),
    authorId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    body: text().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull().default(NOW),
  },
  (t) => [
    index('comments_post').on(t.postId, t.createdAt, t.id),
    index('comments_author').on(t.authorId),
  ],
);
