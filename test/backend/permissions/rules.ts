// Who may do what to one family. Each rule is [operation, who may, how it is tried].
import { randomUUID } from 'node:crypto';

import { callFunction, grantProduct, postArticle, uploadPhoto } from '@/dev/backend/people';

import { deletePost, editPost, filesOf, OUTING, photo } from '../support/server';
import { TABLES } from './grants';

const NOBODY = [];
const AUTHOR = ['author'];
const EDITOR = ['editor'];
const FAMILY = ['member', 'author', 'editor'];

const JPEG = { contentType: 'image/jpeg' };

export const readersOf = (table, column) =>
  TABLES[table].hidden?.includes(column) ? NOBODY : FAMILY;

const bucket = (person) => person.client.storage.from('photos');

const update =
  (table, changes, filter = {}) =>
  (person, world) =>
    person.client
      .from(table)
      .update(changes)
      .match({ ...TABLES[table].rows(world), ...filter });

const seenFamily = async (person, world) => {
  const { data } = await person.client.rpc('my_family');
  return data?.id === world.familyId ? data : null;
};

const anyRows = async (request) => (await request).data?.length > 0;

const canFetch = (post) => async (person, world) => {
  const attempts = filesOf(world[post]).flatMap((name) => [
    bucket(person).download(name),
    bucket(person).createSignedUrl(name, 60),
  ]);
  return (await Promise.all(attempts)).some(({ data }) => data);
};

/** A read succeeds when it gives something truthy. */
export const READS = [
  ['my_family: the family', FAMILY, seenFamily],
  [
    'my_family: the invite',
    EDITOR,
    async (person, world) => (await seenFamily(person, world))?.invite,
  ],
  [
    'posts: a deleted post',
    NOBODY,
    (person, world) => anyRows(person.client.from('posts').select().eq('id', world.deleted.id)),
  ],
  [
    'users: a former member',
    ['removed'],
    (person, world) =>
      anyRows(person.client.from('users').select().eq('id', world.people.removed.id)),
  ],
  [
    'families: a search by code',
    NOBODY,
    (person) => anyRows(person.client.from('families').select('id').neq('invite_code', '')),
  ],
  ['photos: a post’s photo', FAMILY, canFetch('post')],
  ['photos: a former member’s photo', FAMILY, canFetch('leftBehind')],
  ['photos: a photo not posted yet', AUTHOR, canFetch('unsent')],
  [
    'photos: a post’s folder',
    FAMILY,
    (person, world) => anyRows(bucket(person).list(`${world.familyId}/${world.post.id}`)),
  ],
  [
    'close-issues: without the secret',
    NOBODY,
    async (person) => (await person.client.functions.invoke('close-issues')).data,
  ],
  [
    'close-issues: with a wrong secret',
    NOBODY,
    async (person) =>
      (
        await person.client.functions.invoke('close-issues', {
          headers: { 'x-schedule-secret': 'guess' },
        })
      ).data,
  ],
];

const call = (name, body) => (person, world) => callFunction(person, name, body?.(world));

const join = (code) => call('join-family', (world) => ({ code: world[code], displayName: 'New' }));

const upload =
  (name, options = JPEG) =>
  (person, world) =>
    bucket(person).upload(name(world), photo.small, options);

const newKey = (world, postId = randomUUID()) => `${world.familyId}/${postId}/${randomUUID()}.jpg`;

const addSparePhoto = (world) =>
  uploadPhoto(world.people.author, world.familyId, world.post.id, photo);

/** A write succeeds when anything of the family's changes. A fourth item prepares for it. */
export const WRITES = [
  ['users: rename the author', AUTHOR, update('users', { display_name: 'Renamed' })],
  ['families: rename', EDITOR, update('families', { paper_name: 'Renamed' })],
  ['families: a free default design', EDITOR, update('families', { default_design: 'classroom' })],
  ['families: a paid default design', NOBODY, update('families', { default_design: 'album' })],
  ['issues: a free design', EDITOR, update('issues', { design: 'classroom' })],
  ['issues: a paid design', NOBODY, update('issues', { design: 'album' })],
  [
    'issues: restyle a closed one',
    NOBODY,
    update('issues', { design: 'classroom' }, { status: 'closed' }),
  ],

  ['posts: add one', FAMILY, (person, world) => postArticle(person, world.familyId)],
  [
    'posts: edit the text',
    AUTHOR,
    (person, world) => editPost(person, world.post, { headline: 'New', body: 'New' }),
  ],
  [
    'posts: edit the event',
    AUTHOR,
    (person, world) =>
      editPost(person, world.post, { ...OUTING, recorder_id: world.people.member.id }),
  ],
  [
    'posts: edit a former member’s',
    NOBODY,
    (person, world) => editPost(person, world.leftBehind, { body: 'New' }),
  ],
  [
    'posts: edit a deleted one',
    NOBODY,
    (person, world) => editPost(person, world.deleted, { body: 'New' }),
  ],

  ['photos: add for a new post', FAMILY, upload(newKey)],
  ['photos: add to the post', AUTHOR, upload((world) => newKey(world, world.post.id))],
  [
    'photos: add to the post in capitals',
    NOBODY,
    upload((world) => newKey(world, world.post.id.toUpperCase())),
  ],
  [
    'photos: add to a former member’s post',
    NOBODY,
    upload((world) => newKey(world, world.leftBehind.id)),
  ],
  [
    'photos: add outside any post',
    NOBODY,
    upload((world) => `${world.familyId}/${randomUUID()}.jpg`),
  ],
  [
    'photos: add under another name',
    NOBODY,
    upload((world) => newKey(world).replace('.jpg', '.html')),
  ],
  ['photos: add another type', NOBODY, upload(newKey, { contentType: 'text/html' })],
  ['photos: overwrite', NOBODY, upload((world) => world.post.photo_key, { ...JPEG, upsert: true })],
  [
    'photos: update',
    NOBODY,
    (person, world) => bucket(person).update(world.post.photo_key, photo.small, JPEG),
  ],
  [
    'photos: move',
    NOBODY,
    (person, world) => bucket(person).move(world.post.photo_key, newKey(world)),
  ],
  ['photos: remove', NOBODY, (person, world) => bucket(person).remove(filesOf(world.post))],

  ['join-family: with the old code', NOBODY, join('oldCode')],
  ['join-family: with the new code', ['removed'], join('newCode')],
  [
    'create-family: reach this one',
    NOBODY,
    call('create-family', (world) => ({
      id: world.familyId,
      paperName: 'Mine',
      displayName: 'Renamed',
      timeZone: 'UTC',
    })),
  ],
  ['regenerate-invite: ask', EDITOR, call('regenerate-invite')],
  [
    'remove-member: the member',
    EDITOR,
    call('remove-member', (world) => ({ userId: world.people.member.id })),
  ],
  [
    'remove-member: the editor',
    NOBODY,
    call('remove-member', (world) => ({ userId: world.people.editor.id })),
  ],
  [
    'leave-family: ask',
    FAMILY,
    call('leave-family', (world) => ({ userId: world.people.member.id })),
  ],
  [
    'delete-post: the post',
    ['author', 'editor'],
    (person, world) => deletePost(person, world.post),
  ],
  [
    'delete-post: a former member’s',
    EDITOR,
    (person, world) => deletePost(person, world.leftBehind),
  ],
  [
    'prune-photos: the post',
    AUTHOR,
    call('prune-photos', (world) => ({ familyId: world.familyId, postId: world.post.id })),
    addSparePhoto,
  ],
  ['close-overdue: ask', FAMILY, call('close-overdue', (world) => ({ familyId: world.familyId }))],
  // Only the editor is offered Buy, but anyone may hold a receipt from when they edited a family.
  ['check-entitlements: with a receipt', FAMILY, (person) => grantProduct(person, 'family_plan')],
  [
    'check-entitlements: on their word',
    NOBODY,
    call('check-entitlements', () => ({ receipts: [], packs: ['style_pack'], planActive: true })),
  ],
  [
    'delete-account: ask',
    ['removed', ...FAMILY],
    call('delete-account', (world) => ({ userId: world.people.member.id })),
  ],
];
