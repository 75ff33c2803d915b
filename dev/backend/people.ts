// Accounts, families and articles, made through the same public API that the app uses.
import { createClient, type Session, type SupabaseClient } from '@supabase/supabase-js';
import { randomUUID } from 'node:crypto';

import { MemberLimit } from '@/constants/limits';
import type { Database, TablesInsert } from '@/types/database.generated';
import type { Family } from '@/types/family';

import type { Backend } from './instance';
import type { PhotoPair } from './photos';

const PLAN_TERM_MS = 30 * 24 * 60 * 60_000;

export type Person = {
  id: string;
  email: string;
  password: string;
  client: SupabaseClient<Database>;
  session: Session;
};

export type TestFamily = {
  id: string;
  inviteCode: string;
  editor: Person;
  /** Everyone but the editor, in the order that they joined. */
  members: Person[];
};

/** Columns of a post. Left out, they make a short status. */
export type PostFields = Partial<TablesInsert<'posts'>>;

export const connect = (backend: Backend, key = backend.anonKey) =>
  createClient<Database>(backend.url, key, {
    auth: { persistSession: false, autoRefreshToken: false, storageKey: randomUUID() },
  });

/** Calls an Edge Function. A refusal is thrown as an error whose message is its code. */
export const callFunction = async (
  { client }: Pick<Person, 'client'>,
  name: string,
  body: object = {},
) => {
  const { data, error, response } = await client.functions.invoke(name, { body });
  if (!error) return data;
  const answer = await response?.json().catch(() => null);
  throw new Error(answer?.refusal ?? `${name}: ${error.message}`);
};

/** A signed-in account with no family. */
export const createPerson = async (
  backend: Backend,
  { email, password } = { email: `${randomUUID()}@example.com`, password: `pw-${randomUUID()}` },
): Promise<Person> => {
  const client = connect(backend);
  const { data, error } = await client.auth.signUp({ email, password });
  if (!data.session) throw error ?? new Error('A local backend must not ask to confirm e-mail.');
  return { id: data.session.user.id, email, password, client, session: data.session };
};

/** Buys a product from the fake store, and returns the receipt. */
export const grantProduct = async (
  person: Pick<Person, 'client'>,
  productId: 'style_pack' | 'family_plan',
) => {
  const expiry = productId === 'family_plan' ? Date.now() + PLAN_TERM_MS : '';
  const receipt = `fake:${productId}:${randomUUID()}:${expiry}`;
  await callFunction(person, 'check-entitlements', { receipts: [receipt] });
  return receipt;
};

export const familyOf = async ({ client }: Person) =>
  (await client.rpc('my_family', undefined, { get: true }).throwOnError()).data as Family | null;

type FamilyOptions = {
  paperName?: string;
  timeZone?: string;
  /** Everyone's display name, the editor's first. More than six come with the plan. */
  names?: readonly string[];
  /** Makes the account for a name, in place of a throw-away one. */
  signUp?: (name: string) => Promise<Person>;
};

export const createFamily = async (
  backend: Backend,
  {
    paperName = 'Tanaka Times',
    timeZone = 'UTC',
    names: [editorName = 'Yuki', ...memberNames] = [],
    signUp = () => createPerson(backend),
  }: FamilyOptions = {},
): Promise<TestFamily> => {
  const editor = await signUp(editorName);
  await callFunction(editor, 'create-family', { paperName, displayName: editorName, timeZone });
  const family = await familyOf(editor);
  if (!family?.invite) throw new Error('The editor of a new family has no invite.');
  if (memberNames.length >= MemberLimit.free) await grantProduct(editor, 'family_plan');

  const members: Person[] = [];
  for (const displayName of memberNames) {
    const member = await signUp(displayName);
    await callFunction(member, 'join-family', { code: family.invite.code, displayName });
    members.push(member);
  }
  return { id: family.id, inviteCode: family.invite.code, editor, members };
};

/** Uploads both sizes of a photo under a new version, and returns the post's photo columns. */
export const uploadPhoto = async (
  { client }: Pick<Person, 'client'>,
  familyId: string,
  postId: string,
  photo: PhotoPair,
) => {
  const stem = `${familyId}/${postId}/${randomUUID()}`;
  const upload = async (name: string, bytes: Uint8Array) => {
    const { error } = await client.storage
      .from('photos')
      .upload(name, bytes, { contentType: 'image/jpeg' });
    if (error) throw error;
  };
  await Promise.all([upload(`${stem}.jpg`, photo.full), upload(`${stem}-small.jpg`, photo.small)]);
  return { photo_key: `${stem}.jpg`, photo_w: photo.width, photo_h: photo.height };
};

/** Posts as the app does, and returns the row. An event's recorder is its author unless given. */
export const postArticle = async (
  person: Person,
  familyId: string,
  { id = randomUUID(), type = 'status', body = 'News from home.', ...fields }: PostFields = {},
  photo?: PhotoPair,
) => {
  const { data } = await person.client
    .from('posts')
    .insert({
      id,
      family_id: familyId,
      type,
      body,
      recorder_id: type === 'event' ? person.id : null,
      ...(photo && (await uploadPhoto(person, familyId, id, photo))),
      ...fields,
    })
    .select()
    .single()
    .throwOnError();
  return data;
};
