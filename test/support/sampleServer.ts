// A forked child process that serves the sample data until its parent disconnects. Jest's React
// Native environment can't load the server itself.
import { once } from 'node:events';

import { SAMPLE_MEMBERS, seedSamples } from '../../dev/samples';
import { startBackend } from './backend';

async function findSampleIds(member) {
  const listItems = async (path) => (await member.get(path)).body.items;
  const getFirstId = async (path) => (await listItems(path))[0].id;
  const pets = await listItems('/pets');
  const posts = await listItems('/posts');
  const petId = pets.find(({ status }) => status === 'living').id;
  const photoPost = posts.find(({ photoKeys }) => photoKeys.length > 0);
  return {
    petId,
    rememberedPetId: pets.find(({ status }) => status === 'remembered').id,
    photoPostId: photoPost.id,
    ownPostId: posts.find(({ author }) => author.id === member.id).id,
    otherMemberId: photoPost.author.id,
    articleId: await getFirstId('/resources'),
    checklistItemId: await getFirstId('/checklist'),
    conversationId: await getFirstId('/conversations'),
  };
}

const disconnected = once(process, 'disconnect');
const backend = await startBackend();
try {
  await seedSamples(backend.parts);
  const { email } = SAMPLE_MEMBERS.sam;
  await backend.sql('update profiles set is_moderator = true where email = $1', [email]);
  const member = await backend.signIn(email);
  process.send({
    apiUrl: backend.url,
    session: { token: member.token, profile: member.profile },
    ids: await findSampleIds(member),
  });
  await disconnected;
} finally {
  await backend.stop();
}
