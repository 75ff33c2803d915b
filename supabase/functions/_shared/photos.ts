import { callDatabase, service } from './database.ts';

// Far more files than a family has. The bound keeps a faulty Storage from holding the loop.
const MOST_BATCHES = 200;

/** Removes the files that one person's requests have discarded, or with no id, anyone's. */
export const removeDiscardedPhotos = async (userId?: string) => {
  for (let batch = 0; batch < MOST_BATCHES; batch++) {
    const { names } = await callDatabase<{ names: string[] }>('next_discarded_photos', {
      p_user_id: userId,
    });
    if (names.length === 0) return;
    const { error } = await service.storage.from('photos').remove(names);
    if (error) throw error;
  }
  throw new Error('Discarded photos remain. The next call carries on with them.');
};
