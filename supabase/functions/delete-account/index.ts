import { callDatabase, service } from '../_shared/database.ts';
import { noInput } from '../_shared/input.ts';
import { removeDiscardedPhotos } from '../_shared/photos.ts';
import { serveUser } from '../_shared/serve.ts';

// The sign-in goes last, so that an interrupted deletion can be asked for again. Auth also refuses
// to delete someone who still owns files.
serveUser(noInput, async (userId) => {
  await callDatabase('erase_account', { p_user_id: userId });
  await removeDiscardedPhotos(userId);
  const { error } = await service.auth.admin.deleteUser(userId);
  if (error) throw error;
});
