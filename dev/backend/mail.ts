// A local backend sends no mail. The Supabase CLI keeps it in an inbox, and the stand-in in a log.
import { readFile } from 'node:fs/promises';

import { readStatus, supabaseCommand } from './cli';
import { portOf, type Backend } from './instance';
import { waitFor } from './wait';

const CODE = /(?<=\s)\d{6,10}(?=\s)/;
const DELIVERY_MS = 15_000;

/** The inbox's address, or the log's path. */
export const findMailbox = async (backend: Backend) => {
  const { MAILPIT_URL, INBUCKET_URL } = await readStatus(portOf(backend));
  const mailbox =
    MAILPIT_URL ??
    INBUCKET_URL ??
    /^Log.*: (.+)$/m.exec(await supabaseCommand(portOf(backend), 'status'))?.[1];
  if (!mailbox) throw new Error('`supabase status` names neither an inbox nor a log.');
  return mailbox;
};

const latestInInbox = async (inbox: string, email: string): Promise<string | undefined> => {
  const get = async (route: string) => (await fetch(`${inbox}/api/v1/${route}`)).json();
  const { messages } = await get(`search?limit=1&query=${encodeURIComponent(`to:${email}`)}`);
  return messages[0] && (await get(`message/${messages[0].ID}`)).Text;
};

const latestInLog = async (log: string, email: string) => {
  const [, ...mails] = (await readFile(log, 'utf8')).split(`To: ${email}\n`);
  return mails.at(-1);
};

/** The code in the newest mail to an address. It waits if there is none yet. */
export const latestCode = async (backend: Backend, email: string) => {
  const mailbox = await findMailbox(backend);
  const readLatest = mailbox.startsWith('http') ? latestInInbox : latestInLog;
  const findCode = async () => (await readLatest(mailbox, email.toLowerCase()))?.match(CODE)?.[0];
  return waitFor(`a code sent to ${email}`, findCode, DELIVERY_MS);
};
