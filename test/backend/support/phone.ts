// A phone for the real queue to run on: storage that outlasts the app, and a network to upset.
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import * as limits from '@/constants/limits';
import { familyOf } from '@/dev/backend/people';
import { PHOTO_SIZES, unsentName } from '@/lib/articles/photo-names';

const FOR_EVER = new Promise(() => {});

const asyncStorageOn = (rows, step) => ({
  getItem: (key) => step('read', () => rows.get(key) ?? null),
  getAllKeys: () => step('read', () => [...rows.keys()]),
  multiGet: (keys) => step('read', () => keys.map((key) => [key, rows.get(key) ?? null])),
  setItem: (key, value) => step('write', () => void rows.set(key, value)),
  removeItem: (key) => step('write', () => void rows.delete(key)),
});

const shelfOn = (files, step) => ({
  read: (name) => step('read', () => files.get(name) ?? null),
  remove: (name) => step('write', () => void files.delete(name)),
  list: () => step('read', () => [...files.keys()].map((name) => ({ name, savedAt: 0 }))),
});

const loadApp = async (mocks) => {
  vi.resetModules();
  for (const [path, exports] of Object.entries(mocks)) vi.doMock(path, () => exports);
  return {
    ...(await import('@/lib/articles/courier')),
    ...(await import('@/lib/articles/article-form')),
    ...(await import('@/lib/articles/draft-queue')),
    ...(await import('@/lib/articles/drafts')),
    ...(await import('@/lib/articles/unsent-rows')),
    ...(await import('@/lib/articles/unsent-stores')),
    ...(await import('@/lib/account/session')),
    ...(await import('@/lib/connection')),
    ...(await import('@/lib/supabase')),
  };
};

export const createPhone = (backend) => {
  const inFlight = new Set();
  let endRun = () => {};

  const phone = {
    rows: new Map(),
    files: new Map(),
    /** Replace these to upset a request, or a read or write of the phone's storage. */
    onRequest: (request, send) => send(),
    onStorage: (kind) => {},

    /** Stops the app dead: nothing that it has begun goes any further. */
    kill: () => endRun(),

    launch: async (person, { online = true } = {}) => {
      phone.kill();
      await Promise.allSettled(inFlight);
      let state = 'starting';

      const step = async (kind, act) => {
        if (state === 'running') phone.onStorage(kind);
        return state === 'dead' ? FOR_EVER : act();
      };
      const timedFetch = async (url, init) => {
        if (state === 'dead') return FOR_EVER;
        const request = new Request(url, init);
        const send = () => {
          const reply = fetch(request);
          inFlight.add(reply);
          return reply.finally(() => inFlight.delete(reply));
        };
        const reply = request.url.includes('/auth/') ? send() : phone.onRequest(request, send);
        return reply.finally(() => state === 'dead' && FOR_EVER);
      };
      const app = await loadApp({
        '@react-native-async-storage/async-storage': { default: asyncStorageOn(phone.rows, step) },
        '@react-native-community/netinfo': { default: {} },
        'react-native-get-random-values': {},
        '@/constants/limits': { ...limits, FIRST_PAUSE_MS: 1 },
        '@/lib/articles/shelf': { openShelf: () => shelfOn(phone.files, step) },
        '@/lib/settings': { backendSettings: { url: backend.url, key: backend.anonKey } },
        '@/lib/timed-fetch': { timedFetch, TIMED_OUT: 'timed out' },
      });

      const { auth } = app.supabase();
      const signedInAs = (await auth.getSession()).data.session?.user.id;
      if (signedInAs !== person.id) await auth.signInWithPassword(person);
      app.setAccount({ id: person.id, email: person.email });
      app.connectionStore.setState({ online });
      const family = await familyOf(person);
      await app.loadUnsentWork(person.id);
      const stop = app.startCourier({
        accountId: person.id,
        familyId: family.id,
        timeZone: family.timeZone,
        onArrival: async () => {},
        onFailure: () => {},
      });

      const killed = Promise.withResolvers();
      endRun = () => {
        state = 'dead';
        stop();
        void auth.dispose();
        killed.resolve('killed');
      };
      state = 'running';
      const me = family.members.find(({ id }) => id === person.id);
      Object.assign(phone, { app, writer: { family, me }, killed: killed.promise });
    },

    setOnline: (online) => phone.app.connectionStore.setState({ online }),

    drafts: () =>
      phone.app.draftsFor(phone.writer.family.id, phone.app.draftStore.getState().items.values()),

    /** Shelves a photo as the composer does. */
    takePhoto: (postId) => {
      const key = `${phone.writer.family.id}/${postId}/${randomUUID()}.jpg`;
      for (const size of PHOTO_SIZES) phone.files.set(unsentName(key, size), new ArrayBuffer(64));
      return { key, width: 40, height: 30 };
    },

    write: (body, { withPhoto = false } = {}) => {
      const id = randomUUID();
      const photo = withPhoto ? phone.takePhoto(id) : null;
      return { ...phone.app.bylineOf(phone.writer), id, headline: null, body, photo, event: null };
    },
  };
  return phone;
};

export const dropRequest = () => Promise.reject(new TypeError('Network request failed'));

export const loseReply = (_request, send) => send().then(dropRequest);

/** The server turns the token down, as it does one that has expired. */
export const spoilToken = (request, send) => {
  request.headers.set('authorization', `${request.headers.get('authorization')}x`);
  return send();
};
