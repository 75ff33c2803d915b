import type { AuthError } from '@supabase/supabase-js';

import {
  checkedCode,
  checkedEmail,
  checkedNewPassword,
  checkedPassword,
} from '@/lib/account/credentials';
import { problemOf, SignInFailure } from '@/lib/account/sign-in-failure';
import { detachedClient, supabase, type Client } from '@/lib/supabase';
import type { CodeMail, CodePurpose, Credentials } from '@/types/account';

type Reply = { error: AuthError | null };

const throwIfRefused = ({ error }: Reply, harmlessCode?: AuthError['code']) => {
  if (!error || (harmlessCode && error.code === harmlessCode)) return;
  throw new SignInFailure(problemOf(error));
};

const MAILERS: Record<CodePurpose, (email: string) => Promise<Reply>> = {
  signIn: (email) => supabase().auth.signInWithOtp({ email }),
  confirm: (email) => supabase().auth.resend({ type: 'signup', email }),
  reset: (email) => supabase().auth.resetPasswordForEmail(email),
};

export const sendCode = async ({ email: typed, purpose }: CodeMail): Promise<CodeMail> => {
  const email = checkedEmail(typed);
  throwIfRefused(await MAILERS[purpose](email));
  return { email, purpose };
};

/** Signs in, or returns the mail to wait for if the address has yet to be confirmed. */
export const signIn = async (typed: Credentials): Promise<CodeMail | null> => {
  const email = checkedEmail(typed.email);
  const password = checkedPassword(typed.password);
  const reply = await supabase().auth.signInWithPassword({ email, password });
  throwIfRefused(reply, 'email_not_confirmed');
  if (!reply.error) return null;
  // If it is too soon for another mail, the last one's code still works.
  throwIfRefused(await MAILERS.confirm(email), 'over_email_send_rate_limit');
  return { email, purpose: 'confirm' };
};

/** Signs in to a new account, or returns the mail to wait for if the project confirms addresses. */
export const signUp = async (typed: Credentials): Promise<CodeMail | null> => {
  const email = checkedEmail(typed.email);
  const password = checkedNewPassword(typed.password);
  const reply = await supabase().auth.signUp({ email, password });
  throwIfRefused(reply);
  if (reply.data.session) return null;
  // For an address that is taken, such a project sends no mail and makes up a user.
  if (reply.data.user?.identities?.length === 0) throw new SignInFailure('email_taken');
  return { email, purpose: 'confirm' };
};

export const signInWithCode = async (email: string, typedCode: string) => {
  const token = checkedCode(typedCode);
  throwIfRefused(await supabase().auth.verifyOtp({ email, token, type: 'email' }));
};

/**
 * Returns a function that tries a reset. A recovery code signs its holder in, so it is verified on
 * a detached client and the app signs in only with the new password. A code works once, so that
 * client is kept for the next try if the password is refused.
 */
export const passwordResetFor = (email: string) => {
  let verified: Client | undefined;

  const verify = async (token: string) => {
    const client = detachedClient();
    throwIfRefused(await client.auth.verifyOtp({ email, token, type: 'recovery' }));
    return client;
  };

  return async (typedCode: string, typedPassword: string) => {
    const token = checkedCode(typedCode);
    const password = checkedNewPassword(typedPassword);
    verified ??= await verify(token);
    throwIfRefused(await verified.auth.updateUser({ password }), 'same_password');
    await signIn({ email, password });
    void verified.auth.signOut({ scope: 'local' });
  };
};
