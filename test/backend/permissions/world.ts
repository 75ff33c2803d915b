import { randomUUID } from 'node:crypto';

import { moveFamilyOn } from '@/dev/backend/clock';
import {
  callFunction,
  connect,
  createFamily,
  createPerson,
  familyOf,
  postArticle,
  uploadPhoto,
} from '@/dev/backend/people';

import { backend, deletePost, photo, sql } from '../support/server';

export const ROLES = ['signed out', 'outsider', 'removed', 'member', 'author', 'editor'];

const accounts = new Map();

/** The role's account, wiped of its past. Signing up is slow, so a living account is reused. */
const signUp = async (role) => {
  const id = accounts.get(role)?.id;
  const living = await sql(
    'with wiped as (delete from public.users where id = $1) select from auth.users where id = $1',
    id,
  );
  if (living.length === 0) accounts.set(role, await createPerson(backend));
  return accounts.get(role);
};

/**
 * A family with a closed issue, an overdue one and this week's, and someone in every role. The
 * outsider edits another family, and the removed member left a post behind.
 */
export const createWorld = async () => {
  const [family, elsewhere] = await Promise.all([
    createFamily(backend, { signUp, names: ['editor', 'author', 'member', 'removed'] }),
    createFamily(backend, { signUp, names: ['outsider'] }),
  ]);
  const {
    id: familyId,
    editor,
    members: [author, member, removed],
  } = family;

  const leftBehind = await postArticle(removed, familyId, {}, photo);
  await moveFamilyOn(backend, familyId, 1);
  await callFunction(editor, 'close-overdue');
  await postArticle(editor, familyId);
  await moveFamilyOn(backend, familyId, 1);
  const [post, deleted, unsent] = await Promise.all([
    postArticle(author, familyId, {}, photo),
    postArticle(author, familyId),
    uploadPhoto(author, familyId, randomUUID(), photo),
    callFunction(editor, 'remove-member', { userId: removed.id }),
  ]);
  await deletePost(author, deleted);

  const newCode = (await familyOf(editor)).invite.code;
  const signedOut = { id: randomUUID(), client: connect(backend) };
  const people = {
    'signed out': signedOut,
    outsider: elsewhere.editor,
    removed,
    member,
    author,
    editor,
  };
  return {
    familyId,
    oldCode: family.inviteCode,
    newCode,
    post,
    deleted,
    leftBehind,
    unsent,
    people,
  };
};

/** Everything that the family has, as text. `checked_at` moves without anything being granted. */
export const snapshot = async ({ familyId }) => {
  const [{ state }] = await sql(
    `select string_agg(line, ' ' order by line) as state from (
       select t::text from families t where id = $1
       union all select t::text from memberships t where family_id = $1
       union all select t::text from users t join memberships on user_id = id where family_id = $1
       union all select t::text from posts t where family_id = $1
       union all select t::text from issues t where family_id = $1
       union all select (to_jsonb(t) - 'checked_at')::text from entitlements t where family_id = $1
       union all select concat(id, name, version) from storage.objects where starts_with(name, $1::text)
     ) as everything (line)`,
    familyId,
  );
  return state;
};
