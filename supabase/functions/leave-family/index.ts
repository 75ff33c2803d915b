import { callDatabase } from '../_shared/database.ts';
import { noInput } from '../_shared/input.ts';
import { removeDiscardedPhotos } from '../_shared/photos.ts';
import { serveUser } from '../_shared/serve.ts';

serveUser(noInput, async (userId) => {
  await callDatabase('leave_family', { p_user_id: userId });
  await removeDiscardedPhotos(userId);
});
