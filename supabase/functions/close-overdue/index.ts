import { callDatabase } from '../_shared/database.ts';
import { noInput } from '../_shared/input.ts';
import { serveUser } from '../_shared/serve.ts';

serveUser(noInput, (userId) => callDatabase('close_overdue_issues', { p_user_id: userId }));
