import { eq } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import { reports } from '../moderation/tables';
import { comments, posts } from './tables';

/** Erases a member's posts and comments, and the copies that reports hold of anything they wrote. */
export async function eraseCommunityWriting(tx: Queries, memberId: string): Promise<void> {
  await tx.delete(posts).where(eq(posts.authorId, memberId));
  await tx.delete(comments).where(eq(comments.authorId, memberId));
  await tx.delete(reports).where(eq(reports.subjectId, memberId));
}
