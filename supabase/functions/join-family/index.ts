import { callDatabase } from '../_shared/database.ts';
import { z } from '../_shared/deps.ts';
import { text } from '../_shared/input.ts';
import { serveUser } from '../_shared/serve.ts';

serveUser(z.object({ code: text, displayName: text }), (userId, { code, displayName }) =>
  callDatabase('join_family', { p_user_id: userId, p_code: code, p_display_name: displayName }),
);
