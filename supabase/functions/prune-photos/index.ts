import { callDatabase } from '../_shared/database.ts';
import { postAddress } from '../_shared/input.ts';
import { removeDiscardedPhotos } from '../_shared/photos.ts';
import { serveUser } from '../_shared/serve.ts';

serveUser(postAddress, async (userId, { familyId, postId }) => {
  await callDatabase('prune_photos', {
    p_user_id: userId,
    p_family_id: familyId,
    p_post_id: postId,
  });
  await removeDiscardedPhotos(userId);
});
