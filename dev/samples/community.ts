import { findOrCreateMember } from '@sunpatch/server/features/accounts/members';
import { profiles } from '@sunpatch/server/features/accounts/tables';
import { comments, posts, reactions } from '@sunpatch/server/features/community/tables';
import { claimPhotos } from '@sunpatch/server/features/photos/claim';
import type { Queries } from '@sunpatch/server/db/connect';
import type { ServerParts } from '@sunpatch/server/parts';
import { eq } from 'drizzle-orm';

import type { Cast } from './cast';
import { SAMPLE_POSTS, UNKIND_COMMENT } from './communityPosts';
import type { SamplePost, Writer } from './communityPosts';
import { uploadSampleImage } from './images';

const ago = (hours: number): string =>
  new Date(Date.now() - (hours + 0.1) * 3_600_000).toISOString();

async function addPost(
  tx: Queries,
  cast: Cast,
  idOf: (writer: Writer) => string,
  sample: SamplePost,
): Promise<void> {
  const { by, hoursAgo, pet, thanks = [], meToo = [], comments: said = [], ...content } = sample;
  const postId = cast.sam.idFor(content.title);
  const petId = pet && cast[by as keyof Cast].idFor(pet);
  await tx
    .insert(posts)
    .values({ ...content, id: postId, authorId: idOf(by), petId, createdAt: ago(hoursAgo) });

  for (const writer of thanks)
    await tx.insert(reactions).values({ postId, userId: idOf(writer), kind: 'thank_you' });
  for (const writer of meToo)
    await tx.insert(reactions).values({ postId, userId: idOf(writer), kind: 'me_too' });
  for (const [index, [writer, body]] of said.entries()) {
    const createdAt = ago(hoursAgo / (index + 1.5));
    await tx
      .insert(comments)
      .values({ id: cast.sam.idFor(body), postId, authorId: idOf(writer), body, createdAt });
  }
}

async function attachMemorialPhotos(db: Queries, { sam, tom }: Cast): Promise<void> {
  const photoKeys = [
    await uploadSampleImage(tom, { pet: 'bruno', scene: 'autumn' }),
    await uploadSampleImage(tom, { pet: 'bruno', scene: 'seaside' }),
  ];
  await claimPhotos(db, tom.id, photoKeys, 'photoKeys');
  const postId = sam.idFor(SAMPLE_POSTS.bruno.title);
  await db.update(posts).set({ photoKeys }).where(eq(posts.id, postId));
}

export async function seedCommunity(cast: Cast, { db }: ServerParts): Promise<void> {
  const { sam, marta, tom } = cast;
  const priya = await findOrCreateMember(db, 'priya@example.com');
  const jo = await findOrCreateMember(db, 'jo@example.com');
  // `displayName` is set in the posts' transaction, and marks them as seeded even if since deleted.
  if (priya.displayName !== null) return;

  const idOf = (writer: Writer): string => ({ ...cast, priya, jo })[writer].id;
  await db.transaction(async (tx) => {
    await tx
      .update(profiles)
      .set({ displayName: 'Priya', bio: 'Night nurse to Milo, a sixteen-year-old terrier.' })
      .where(eq(profiles.id, priya.id));
    await tx.update(profiles).set({ displayName: 'Jo' }).where(eq(profiles.id, jo.id));
    for (const sample of Object.values(SAMPLE_POSTS)) await addPost(tx, cast, idOf, sample);
  });
  await attachMemorialPhotos(db, cast);

  const medicineReport = {
    targetType: 'post',
    targetId: sam.idFor(SAMPLE_POSTS.leftovers.title),
    category: 'medicines',
  };
  await marta.call('POST', '/reports', {
    ...medicineReport,
    reason: 'Selling prescription tablets.',
  });
  await tom.call('POST', '/reports', {
    ...medicineReport,
    reason: 'These could hurt someone’s dog.',
  });
  await tom.call('POST', '/reports', {
    targetType: 'comment',
    targetId: sam.idFor(UNKIND_COMMENT),
    category: 'shaming',
    reason: 'Priya is exhausted and doesn’t need this.',
  });
}
