import { callDatabase } from '../_shared/database.ts';
import { z } from '../_shared/deps.ts';
import { serveUser } from '../_shared/serve.ts';

serveUser(z.object({ userId: z.guid() }), async (editorId, { userId }) => {
  await callDatabase('remove_member', { p_user_id: editorId, p_member_id: userId });
});
