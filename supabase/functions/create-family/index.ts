import { callDatabase } from '../_shared/database.ts';
import { z } from '../_shared/deps.ts';
import { text } from '../_shared/input.ts';
import { serveUser } from '../_shared/serve.ts';

// Postgres lists a few names, such as "localtime", that no phone could use.
const isTimeZone = (timeZone: string) => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
};

const input = z.object({ paperName: text, displayName: text, timeZone: text.refine(isTimeZone) });

serveUser(input, (userId, { paperName, displayName, timeZone }) =>
  callDatabase('create_family', {
    p_user_id: userId,
    p_paper_name: paperName,
    p_display_name: displayName,
    p_time_zone: timeZone,
  }),
);
