import { pathOf } from '@sunpatch/rules/sync/kinds';
import { randomBytes } from 'node:crypto';

import { requireSuccess, scoresOf } from './callers';
import { sharePet } from './circle';
import { createReport, writeComment, writePost } from './community';
import { uploadPhoto } from './photos';
import { buildSampleContent, buildSampleKey, SAMPLE_DAY, WRITABLE_KINDS } from './sampleRecords';
import { connectSocket } from './sockets';

/** `createText(label)` returns text that starts with the random `prefix`, and appends it to `texts`. */
function createTextFactory() {
  const prefix = `text${randomBytes(6).toString('hex')}`;
  const texts = [];
  function createText(label) {
    texts.push(`${prefix} ${label}`);
    return texts.at(-1);
  }
  return { prefix, texts, createText };
}

async function sendMessage(backend, sender, recipient, body) {
  const request = sender.post('/conversations', { memberId: recipient.id });
  const conversation = await requireSuccess(request);
  const socket = await connectSocket(backend.url, sender);
  const { data } = await socket.say(conversation, body);
  socket.close();
  return data;
}

async function addPrivateRecords({ member, friend, photoKeys }, createText) {
  const key = await buildSampleKey(member);
  for (const kind of WRITABLE_KINDS) {
    await member.write(pathOf(kind, key), buildSampleContent(kind, { createText, photoKeys }));
  }
  const sharedPet = { id: key.petId };
  const unsharedPet = await member.addPet({ name: createText('unshared pet') });
  const friendPet = await friend.addPet({ name: 'Juniper' });
  await sharePet(member, sharedPet, friend);
  await sharePet(friend, friendPet, member);
  await requireSuccess(member.post(`/pets/${unsharedPet.id}/invites`, {}));
  await member.logDay(friendPet, SAMPLE_DAY, scoresOf(6), 'Sat with Juniper');
  await friend.logDay(friendPet, '2024-03-06', scoresOf(5), 'Written by Marta: note');
  await requireSuccess(member.post('/check-ins', {}));
  return { sharedPet, unsharedPet, friendPet };
}

async function addPublicRecords(backend, account, createText) {
  const { member, friend, stranger, photoKeys, sharedPet } = account;
  const post = await writePost(member, {
    title: createText('post title'),
    body: createText('post body'),
    photoKeys: [photoKeys.post],
    petId: sharedPet.id,
  });
  const friendPost = await writePost(friend, {
    title: 'Written by Marta: post',
    body: 'Written by Marta: post body',
  });
  const comment = await writeComment(member, friendPost, createText('comment'));
  await requireSuccess(member.put(`/posts/${friendPost.id}/reactions/thank_you`));
  await requireSuccess(stranger.put(`/posts/${friendPost.id}/reactions/thank_you`));
  const message = await sendMessage(backend, member, friend, createText('message'));
  const friendMessage = await sendMessage(backend, friend, member, 'Written by Marta: message');
  return { post, friendPost, comment, message, friendMessage };
}

async function addModerationRecords({ member, friend, stranger, post, friendMessage }, createText) {
  await createReport(member, 'message', friendMessage, { reason: createText('report') });
  await createReport(stranger, 'post', post, { reason: 'Written by Tom: report' });
  const profileReport = await createReport(stranger, 'profile', member, {
    reason: 'Written by Tom: report',
  });
  await requireSuccess(friend.post(`/moderation/reports/${profileReport.id}/dismiss`));
  await requireSuccess(stranger.put(`/blocks/${member.id}`));
  await requireSuccess(member.put(`/blocks/${stranger.id}`));
}

/**
 * Creates `member`, with a row in every table that can reference a member. `member` and `friend`
 * are carers of each other's pets.
 *
 * - `writtenTexts`: every free-text value that `member` saved.
 * - `privateValues`: substrings that no deletion may leave in storage.
 * - `publicPrefix`: the prefix of their post, comment and message.
 */
export async function createFullAccount(backend) {
  const privateText = createTextFactory();
  const publicText = createTextFactory();
  const member = await backend.member({
    displayName: privateText.createText('name'),
    bio: privateText.createText('bio'),
  });
  await requireSuccess(member.post('/devices', { token: privateText.prefix, platform: 'ios' }));
  const unattachedPhotoKey = await uploadPhoto(member);

  const account = {
    member,
    friend: await backend.member({ displayName: 'Marta', is_moderator: true }),
    stranger: await backend.member({ displayName: 'Tom' }),
    photoKeys: {
      pet: await uploadPhoto(member),
      memory: await uploadPhoto(member),
      tribute: await uploadPhoto(member),
      post: await uploadPhoto(member),
    },
  };
  Object.assign(account, await addPrivateRecords(account, privateText.createText));
  Object.assign(account, await addPublicRecords(backend, account, publicText.createText));
  await addModerationRecords(account, privateText.createText);

  return {
    ...account,
    writtenTexts: [...privateText.texts, ...publicText.texts],
    publicPrefix: publicText.prefix,
    privateValues: [
      member.email,
      privateText.prefix,
      account.unsharedPet.id,
      unattachedPhotoKey,
      ...Object.values(account.photoKeys),
    ],
  };
}
