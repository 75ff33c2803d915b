import { FunctionsHttpError, isAuthError } from '@supabase/supabase-js';

import { sessionStore } from '@/lib/account/session';
import { isOnline } from '@/lib/connection';
import { Failure, reasonOf } from '@/lib/failure';
import { renewToken, signedInClient, type Client } from '@/lib/supabase';
import { TIMED_OUT } from '@/lib/timed-fetch';
import type { FailureReason } from '@/types/failures';
import { REFUSALS } from '@/types/refusals';

/** What the errors of the database, storage and function clients have between them. */
type SdkError = {
  message: string;
  code?: string;
  status?: number;
  statusCode?: string;
  context?: { status?: number; message?: string };
};

type Reply = { data: unknown; error: SdkError | null; status?: number };
type DataOf<R extends Reply> = Extract<R, { error: null }>['data'];

const REASON_BY_SQL_STATE: Record<string, FailureReason> = {
  '23505': 'duplicate',
  '23514': 'invalid_input',
};

const REASON_BY_STATUS: Record<number, FailureReason> = {
  401: 'not_signed_in',
  403: 'not_allowed',
};

const refusalIn = async (error: SdkError) => {
  const said =
    error instanceof FunctionsHttpError
      ? (await error.context.json().catch(() => ({}))).refusal
      : error.message;
  return REFUSALS.find((refusal) => refusal === said);
};

const reasonFor = async (error: SdkError, replyStatus?: number): Promise<FailureReason> => {
  // Storage answers 400 and puts the real status in the body.
  const status = Number(error.statusCode) || replyStatus || error.status || error.context?.status;
  if (!status) {
    return (error.context?.message ?? error.message).includes(TIMED_OUT)
      ? 'timeout'
      : 'unreachable';
  }
  if (error.statusCode === '409') return 'duplicate';
  if (/\bjwt\b|"exp" claim/i.test(error.message)) return 'not_signed_in';
  return (
    (await refusalIn(error)) ??
    REASON_BY_SQL_STATE[error.code ?? ''] ??
    REASON_BY_STATUS[status] ??
    'unexpected'
  );
};

const dataOf = async <R extends Reply>(reply: R) => {
  if (reply.error) throw new Failure(await reasonFor(reply.error, reply.status), reply.error);
  return reply.data as DataOf<R>;
};

/**
 * Makes one SDK call as the signed-in person. Returns its data, or throws a `Failure`. Work that
 * can outlast a sign-out names its account, so that it never goes out as the next person's.
 */
export const request = async <R extends Reply>(
  call: (client: Client) => PromiseLike<R>,
  accountId?: string,
) => {
  if (!isOnline()) throw new Failure('unreachable');
  const client = await signedInClient();
  const send = async () => {
    if (accountId && accountId !== sessionStore.getState().account?.id)
      throw new Failure('not_signed_in');
    return dataOf(await call(client));
  };
  try {
    return await send();
  } catch (failure) {
    if (reasonOf(failure) !== 'not_signed_in') throw failure;
    // The server may see a token as expired before this device's clock does.
    if (!(await renewToken(client))) throw failure;
    return send();
  }
};

export const callFunction = <Result = unknown>(
  name: string,
  body: Record<string, unknown> = {},
  accountId?: string,
) => request((client) => client.functions.invoke(name, { body }), accountId) as Promise<Result>;

/** Whether a request failed for want of a valid token, be it refused or impossible to renew. */
export const lackedSignIn = (error: unknown) =>
  error instanceof Failure && (error.reason === 'not_signed_in' || isAuthError(error.cause));
