import { pathOf } from '@sunpatch/rules/sync/kinds';
import { randomBytes } from 'node:crypto';

import { scoresOf } from './callers';
import { uploadPhoto } from './photos';
import { buildSampleContent, buildSampleKey, SAMPLE_DAY, WRITABLE_KINDS } from './sampleRecords';
import { connectSocket } from './sockets';

/** Resolves to the response body, and throws unless the status is 2xx. */
export async function requireSuccess(request) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Makes the existing member `carer` a carer of `pet`. */
export async function sharePet(owner, pet, carer) {
  const { code } = await requireSuccess(owner.post(`/pets/${pet.id}/invites`, {}));
  await requireSuccess(carer.post('/invites/accept', { code }));
}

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

export function createPost(author, title, fields) {
  const post = { type: 'experience', condition: 'arthritis', title, body: title.repeat(3) };
  return requireSuccess(author.post('/posts', { ...post, ...fields }));
}

function createReport(reporter, targetType, target, reason) {
  return requireSuccess(reporter.post('/reports', { targetType, targetId: target.id, reason }));
}

async function sendMessage(backend, sender, recipient, body) {
  const request = sender.post('/conversations', { memberId: recipient.id });
  const conversation = await requireSuccess(request);
  const socket = await connectSocket(backend.url, sender);
  const { data } = await socket.emitWithAck('message:send', {
    conversationId: conversation.id,
    body,
  });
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
  const post = await createPost(member, createText('post'), {
    photoKeys: [photoKeys.post],
    petId: sharedPet.id,
  });
  const friendPost = await createPost(friend, 'Written by Marta: post');
  const comment = await requireSuccess(
    member.post(`/posts/${friendPost.id}/comments`, { body: createText('comment') }),
  );
  await requireSuccess(member.put(`/posts/${friendPost.id}/reactions/thank_you`));
  await requireSuccess(stranger.put(`/posts/${friendPost.id}/reactions/thank_you`));
  const message = await sendMessage(backend, member, friend, createText('message'));
  const friendMessage = await sendMessage(backend, friend, member, 'Written by Marta: message');
  return { post, friendPost, comment, message, friendMessage };
}

async function addModerationRecords({ member, friend, stranger, post, friendMessage }, createText) {
  await createReport(member, 'message', friendMessage, createText('report'));
  await createReport(stranger, 'post', post, 'Written by Tom: report');
  const profileReport = await createReport(stranger, 'profile', member, 'Written by Tom: report');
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
